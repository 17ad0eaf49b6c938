from tests.support.chats import create_chat
from tests.support.reports import export_contact_cells


def test_export_of_three_contacts_has_three_rows(business, owner_client, simulator, worker):
    for provider in ("whatsapp", "instagram", "telegram"):
        create_chat(business, simulator.services[provider], worker).send_message("Hello")

    rows = export_contact_cells(owner_client)

    assert [(row["Name"].value, row["Channel"].value) for row in rows] == [
        ("Lucía Moreno", "WhatsApp"),
        ("Lucía Moreno", "Instagram"),
        ("Lucía Moreno", "Telegram"),
    ]
