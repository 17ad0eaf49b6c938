"""Checks that run the production entry points as separate processes on loopback."""
