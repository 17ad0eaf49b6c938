"""Public comments and the replies to them."""
