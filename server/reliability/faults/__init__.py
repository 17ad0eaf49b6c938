"""Customer traffic during crashes and outages, followed by a check of the invariants."""
