import time

from sqlalchemy import PoolProxiedConnection, QueuePool


class FairQueuePool(QueuePool):
    """Gives a returned connection to the greenlet that has waited longest.

    In QueuePool, a greenlet that commits and continues takes its connection back before the waiter
    wakes, and the waiter moves to the end of the queue.
    """

    def connect(self) -> PoolProxiedConnection:
        time.sleep(0)
        return super().connect()
