"""What the owner is told: the alert feed, keywords and push."""
