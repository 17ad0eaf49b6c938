"""Contacts, the blacklist and saved contacts."""
