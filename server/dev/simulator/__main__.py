import logging

import requests
from werkzeug.serving import make_server

from dev.settings import API_PORT, SIMULATOR_ADDRESS, SIMULATOR_PORT, SMTP_PORT
from dev.simulator.app import Simulator
from dev.simulator.mail import start_smtp_server


def send_webhook(path: str, body: bytes, headers: dict[str, str]) -> int:
    url = f"http://127.0.0.1:{API_PORT}{path}"
    return requests.post(url, data=body, headers=headers, timeout=10).status_code


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    simulator = Simulator(SIMULATOR_ADDRESS, send_webhook)
    start_smtp_server(simulator.state, SMTP_PORT)
    make_server("0.0.0.0", SIMULATOR_PORT, simulator.app, threaded=True).serve_forever()
