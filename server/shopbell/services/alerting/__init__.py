"""Owner notifications: the alert feed, keywords and push."""
