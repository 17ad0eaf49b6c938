"""What the owner teaches the bot, and how the owner checks it."""
