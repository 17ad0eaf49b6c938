from unittest.mock import Mock

import pytest
import requests

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import ProviderError
from shopbell.channels.events import Customer
from shopbell.channels.http import CUSTOMER_LOOKUP_TIMEOUT, provider_session
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Provider


@pytest.mark.parametrize(
    "provider", [Provider.INSTAGRAM, Provider.MESSENGER, Provider.TIKTOK, Provider.MERCADO_LIBRE]
)
def test_customer_lookup_has_the_short_timeout(provider, monkeypatch):
    send = Mock(side_effect=requests.ReadTimeout)
    monkeypatch.setattr(provider_session, "send", send)
    account = ChannelAccount(
        external_account_id="1", display_name="", credentials={"access_token": "token"}
    )

    with pytest.raises(ProviderError):
        get_adapter(provider).fetch_customer(account, Customer(external_user_id="2"), "3")

    assert send.call_args.kwargs["timeout"] == CUSTOMER_LOOKUP_TIMEOUT
