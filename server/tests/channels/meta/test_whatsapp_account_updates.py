import pytest

from tests.support.meta import send_whatsapp_change


def test_partner_removal_revokes_the_channel(chat, worker):
    chat.service.revoke_access(chat.account)
    worker.run_queued_tasks()

    assert chat.channel.last_error == "access_revoked"


def test_reconnection_restores_an_offboarded_channel(chat):
    send_whatsapp_change(chat, "account_update", {"event": "ACCOUNT_OFFBOARDED"})
    offboarded_status = chat.channel.status

    send_whatsapp_change(chat, "account_update", {"event": "ACCOUNT_RECONNECTED"})

    assert (offboarded_status, chat.channel.status) == ("error", "connected")


@pytest.mark.parametrize(
    "update",
    [
        {"event": "PARTNER_REMOVED", "phone_number": "15550000000"},
        {"event": "PARTNER_REMOVED", "waba_info": {"waba_id": "1"}},
        {"event": "PARTNER_APP_UNINSTALLED", "waba_info": {"partner_app_id": "1"}},
        {"event": "DISABLED_UPDATE", "ban_info": {"waba_ban_state": "SCHEDULE_FOR_DISABLE"}},
    ],
)
def test_update_that_does_not_end_our_access_changes_nothing(chat, update):
    send_whatsapp_change(chat, "account_update", update)

    assert chat.channel.status == "connected"
