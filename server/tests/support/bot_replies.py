from uuid import UUID

from tests.support.media import build_content, upload_asset


def preview_reply(owner_client, text, **fields):
    return owner_client.post("/api/v1/bot/previews", json={"text": text, **fields})


def get_bot_status(owner_client):
    return owner_client.get("/api/v1/bot/status").json


def create_price_list(owner_client):
    """Upload a file tagged "price list", and return the asset's id."""
    content = build_content(b"Our prices for this season.", "prices.txt", "text/plain")
    return UUID(
        upload_asset(owner_client, content, name="Price list", tags="price list").json["id"]
    )
