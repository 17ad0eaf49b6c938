"""Users, sign-in, plans and account deletion."""
