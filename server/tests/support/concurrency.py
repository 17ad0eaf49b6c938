from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

from shopbell.core.database import db


def run_concurrently(functions):
    """Release `functions` together, each in its own thread and session. Return their results."""
    create_app_context = current_app.app_context
    barrier = Barrier(len(functions))

    def run_function(function):
        with create_app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results
