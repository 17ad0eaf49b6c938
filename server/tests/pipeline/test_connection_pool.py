import subprocess
import sys

# gevent patches the whole interpreter, so this runs in its own process.
SCRIPT = """
from gevent import joinall, monkey, sleep, spawn

monkey.patch_all()

from unittest.mock import Mock

from shopbell.core.connection_pool import FairQueuePool

pool = FairQueuePool(Mock, pool_size=1, max_overflow=0)

def run_two_transactions(name):
    for _ in range(2):
        connection = pool.connect()
        print(name, end="")
        sleep(0.001)
        connection.close()

joinall([spawn(run_two_transactions, name) for name in "abc"], raise_error=True)
"""


def test_returned_connection_goes_to_the_greenlet_that_has_waited_longest():
    assert subprocess.check_output([sys.executable, "-c", SCRIPT], text=True) == "abcabc"
