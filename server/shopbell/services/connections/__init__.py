"""A business's channels: connecting them, keeping them authorized, and receiving their events."""
