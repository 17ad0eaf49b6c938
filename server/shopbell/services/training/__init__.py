"""The bot's knowledge sources, previews and status."""
