def test_page_returns_to_the_servers_own_callback(client):
    query = {"state": "abc", "redirect_uri": "https://other.example.com/"}

    page = client.get("/meta/whatsapp-signup", query_string=query).text

    assert "http://localhost/connections/whatsapp/callback/?state=abc" in page
    assert "other.example.com" not in page


def test_state_stays_text(client):
    response = client.get("/meta/whatsapp-signup", query_string={"state": "</script><b>"})

    assert "<b>" not in response.text


def test_page_is_refused_while_whatsapp_is_not_configured(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "whatsapp_config_id", "")

    assert client.get("/meta/whatsapp-signup?state=abc").status_code == 400
