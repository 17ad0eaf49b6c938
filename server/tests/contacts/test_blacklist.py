from tests.support.factories import ContactFactory

PATH = "/api/v1/blacklist-entries"


def test_entries_and_blocked_contacts_form_one_list(business, owner_client):
    contact = ContactFactory(business=business)
    owner_client.post(PATH, json={"channelKind": "instagram", "identifier": "@Spam"})
    owner_client.patch(f"/api/v1/contacts/{contact.id}", json={"blocked": True})

    first_page = owner_client.get(f"{PATH}?limit=1").json
    second_page = owner_client.get(PATH, query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + second_page["items"]
    assert [(item["contactId"], item["displayName"], item["identifier"]) for item in items] == [
        (str(contact.id), "Maya Singh", None),
        (None, None, "spam"),
    ]


def test_removing_a_blocked_contact_unblocks_it(business, owner_client):
    contact = ContactFactory(business=business, blocked=True)

    owner_client.delete(f"{PATH}/{contact.id}")

    assert not contact.blocked


def test_removing_an_entry_deletes_it(owner_client):
    entry = owner_client.post(PATH, json={"channelKind": "instagram", "identifier": "spam"}).json

    owner_client.delete(f"{PATH}/{entry['id']}")

    assert owner_client.get(PATH).json["items"] == []


def test_blocked_contact_of_another_business_is_inaccessible(owner_client):
    contact = ContactFactory(blocked=True)

    assert owner_client.get(PATH).json["items"] == []
    assert owner_client.delete(f"{PATH}/{contact.id}").status_code == 404
