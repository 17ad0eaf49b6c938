import logging
from threading import Thread

import requests
from werkzeug.serving import make_server

from dev.settings import (
    API_PORT,
    DATABASE_URL,
    DEV_HOST,
    SIMULATOR_ADDRESS,
    SIMULATOR_PORT,
    SMTP_PORT,
)
from dev.simulator.app import Simulator
from dev.simulator.mail import start_smtp_server
from dev.simulator.persistence import get_state_path, load_state, save_periodically


def send_webhook(path: str, body: bytes, headers: dict[str, str]) -> int:
    url = f"http://127.0.0.1:{API_PORT}{path}"
    return requests.post(url, data=body, headers=headers, timeout=10).status_code


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    simulator = Simulator(SIMULATOR_ADDRESS, send_webhook, f"http://{DEV_HOST}:{API_PORT}")
    state_path = get_state_path(DATABASE_URL)
    load_state(simulator.state, state_path)
    Thread(target=save_periodically, args=(simulator.state, state_path), daemon=True).start()
    start_smtp_server(simulator.state, SMTP_PORT)
    make_server("0.0.0.0", SIMULATOR_PORT, simulator.app, threaded=True).serve_forever()
