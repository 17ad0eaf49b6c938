import re
from pathlib import Path
from unittest.mock import patch

import limits
from flask_limiter import Limiter
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

LIMITS_PAGE = (Path(__file__).parents[3] / "docs" / "limits.md").read_text()
RATE_ROWS = re.findall(r"^\| (.+?) +\| (\w+) +\| (\d+ per .+?) +\|$", LIMITS_PAGE, re.MULTILINE)
CLIENT_ADDRESS = "127.0.0.1"


def list_documented_limits(*subjects):
    """Return (limit, is_per_address) for each row that names one of `subjects`."""
    return {
        (str(limit), key_name == "address")
        for row_subject, key_name, rates in RATE_ROWS
        if any(subject in row_subject for subject in subjects)
        for limit in limits.parse_many(rates)
    }


def list_enforced_limits(is_request_refused):
    """Exhaust each counter that a request increments, and return those that then refuse it."""
    strategy = FixedWindowRateLimiter(MemoryStorage())
    enforced_limits = set()
    with patch.object(Limiter, "limiter", strategy):
        with patch.object(strategy, "hit", return_value=True) as hit:
            assert not is_request_refused()
        for limit, *keys in (call.args for call in hit.call_args_list):
            strategy.hit(limit, *keys, cost=limit.amount)
            if is_request_refused():
                enforced_limits.add((str(limit), CLIENT_ADDRESS in keys))
            strategy.clear(limit, *keys)
    return enforced_limits
