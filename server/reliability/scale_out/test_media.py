from benchmarks.stack import wait_until
from dev.sample_media import create_pdf, create_voice_note
from shopbell.integrations.container import get_integrations

QUESTION = "How much is the lemon tart?"


def count_bucket_objects(business):
    store = get_integrations().media_storage.file_store
    prefix = f"{store.prefix}{business.id}/"
    return store.client.list_objects_v2(Bucket=store.bucket, Prefix=prefix)["KeyCount"]


def test_12_voice_note_is_transcribed_and_answered(owner, product, visitor):
    visitor.post_file("/attachments", create_voice_note(QUESTION))

    assert "$28" in visitor.wait_for_reply(1)
    assert owner.wait_for_event("message.status", transcript=QUESTION)["type"] == "audio"


def test_each_api_process_serves_a_range_of_an_upload(cluster, load_balancer, owner, visitor):
    document = create_pdf()
    visitor.post_file("/attachments", document)
    url = owner.wait_for_event("message.new", type="file")["mediaUrl"]

    for _ in cluster.api_urls:
        response = load_balancer.send_request("GET", url, headers={"Range": "bytes=10-99"})
        assert (response.status_code, response.content) == (206, document.data[10:100])


def test_worker_delivers_a_file_that_the_api_stored(owner, chat):
    chat.exchange_messages("Hello")
    [conversation] = owner.list_items("/conversations")
    document = create_pdf()

    owner.post_file("/messages/attachments", document, conversationId=conversation["id"])

    chat.wait_for_reply(2)
    assert chat.service.list_messages(chat.account, "api")[-1].media.data == document.data


def test_deleted_asset_is_removed_from_the_bucket(owner, business):
    asset = owner.post_file("/assets", create_pdf())
    assert count_bucket_objects(business) > 0

    owner.send_request("DELETE", f"/assets/{asset['id']}")

    wait_until(lambda: count_bucket_objects(business) == 0)
