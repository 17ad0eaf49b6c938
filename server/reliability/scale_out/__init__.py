"""The acceptance checks, on processes that share only PostgreSQL, Redis and a bucket."""
