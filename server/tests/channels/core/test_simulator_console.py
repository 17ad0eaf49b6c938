from io import BytesIO

import pytest

from dev.simulator.persistence import load_state, save_state
from dev.simulator.service import ConsoleTable


@pytest.fixture
def console(simulator):
    return simulator.app.test_client()


def test_messages_under_one_name_form_one_chat(console, chat, worker):
    for text in ["Hello", "How much?"]:
        body = {"customerName": "Maya", "text": text}
        console.post(f"/api/accounts/{chat.account.id}/messages", json=body)
        worker.run_queued_tasks()

    texts = [message["text"] for message in console.get("/api/state").json["messages"]]
    assert texts == ["Hello", "Re: Hello", "How much?", "Re: How much?"]
    assert chat.conversation.contact.display_name == "Maya"


def test_uploaded_file_is_served_back(console, chat):
    form = {"customerName": "Maya", "file": (BytesIO(b"menu"), "menu.txt")}

    message = console.post(f"/api/accounts/{chat.account.id}/messages", data=form).json

    assert console.get(message["media"]["url"]).data == b"menu"


def test_service_contributes_a_table(console, simulator, monkeypatch):
    table = ConsoleTable("Pushes", ["Title"], [["New order"]])
    monkeypatch.setattr(simulator.services["google"], "list_tables", lambda: [table])

    assert vars(table) in console.get("/api/state").json["tables"]


def test_account_works_after_a_restart(chat, simulator, tmp_path):
    save_state(simulator.state, tmp_path / "state.pickle")
    simulator.reset_state()

    load_state(simulator.state, tmp_path / "state.pickle")
    [chat.account] = simulator.state.accounts
    chat.send_message("Hello")

    assert chat.replies == ["Re: Hello"]
