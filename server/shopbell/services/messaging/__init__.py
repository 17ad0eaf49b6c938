"""Conversations, and the path of a message in and out."""
