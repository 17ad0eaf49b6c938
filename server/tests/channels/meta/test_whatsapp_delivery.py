def test_reply_is_marked_delivered_by_its_status(chat):
    chat.send_message("Hello")

    assert chat.messages[-1].delivered_at is not None
