"""Reads a website into pages of text. Nothing in this package uses the database."""
