"""Password hashes. scrypt is slow by design, so it runs off the API's event loop."""

from werkzeug.security import check_password_hash, generate_password_hash

from shopbell.core.threads import run_in_thread


def hash_password(password: str) -> str:
    return run_in_thread(lambda: generate_password_hash(password))


def is_password_correct(password_hash: str, password: str) -> bool:
    return run_in_thread(lambda: check_password_hash(password_hash, password))
