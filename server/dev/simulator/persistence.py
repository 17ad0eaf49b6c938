"""Keeps the simulated accounts and their recent activity across restarts, per database."""

import pickle
import time
from contextlib import suppress
from dataclasses import replace
from pathlib import Path

from sqlalchemy import make_url

from dev.simulator.state import SimulatorState

STATE_DIRECTORY = Path(__file__).parents[2] / "var" / "simulator"
MAX_SAVED_ITEMS = 500
SAVE_INTERVAL_SECONDS = 0.5


def get_state_path(database_url: str) -> Path:
    return STATE_DIRECTORY / f"{make_url(database_url).database}.pickle"


def load_state(state: SimulatorState, path: Path) -> None:
    if path.exists():
        content = pickle.loads(path.read_bytes())
        state.accounts[:], state.messages[:], state.comments[:], state.service_data = content


def save_state(state: SimulatorState, path: Path) -> None:
    messages = [replace(message, media=None) for message in state.messages[-MAX_SAVED_ITEMS:]]
    comments = state.comments[-MAX_SAVED_ITEMS:]
    content = pickle.dumps((state.accounts, messages, comments, state.service_data))
    if path.exists() and path.read_bytes() == content:
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def save_periodically(state: SimulatorState, path: Path) -> None:
    while True:
        time.sleep(SAVE_INTERVAL_SECONDS)
        # A request can resize a dictionary during pickling. The next iteration saves it.
        with suppress(RuntimeError):
            save_state(state, path)
