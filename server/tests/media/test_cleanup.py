from datetime import timedelta

from sqlalchemy import delete

from dev.sample_media import create_pdf, create_voice_note
from shopbell.core.database import db
from shopbell.integrations.container import get_integrations
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.media_file import StorageEntry
from shopbell.services.media.files import store_media
from tests.support.api_client import create_owner_client
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory
from tests.support.media import list_stored_paths, upload_asset


def delete_rows(model, **filters):
    db.session.execute(delete(model).filter_by(**filters))
    db.session.commit()


def test_deleting_a_business_deletes_only_its_files(chat, business, owner_client, worker):
    business_id, other_business = business.id, BusinessFactory()
    chat.send_message(media=create_voice_note())
    upload_asset(owner_client, create_pdf())
    upload_asset(create_owner_client(other_business), create_pdf())

    delete_rows(Business, id=business_id)
    worker.run_task("purge_media_storage")

    assert list_stored_paths(business_id) == []
    assert len(list_stored_paths(other_business.id)) == len(list_rows(StorageEntry)) == 1


def test_deleting_a_contact_deletes_only_its_files(chat, business, owner_client, worker, clock):
    chat.send_message(media=create_voice_note())
    pdf = create_pdf()
    upload_asset(owner_client, pdf)

    delete_rows(Contact)
    clock.shift(timedelta(hours=2))
    worker.run_task("delete_unreferenced_media")
    worker.run_queued_tasks()

    assert [path.read_bytes() for path in list_stored_paths(business.id)] == [pdf.data]


def test_bytes_of_a_rolled_back_upload_are_deleted(business, worker, clock):
    store_media(business.id, create_pdf())
    db.session.rollback()

    clock.shift(timedelta(hours=2))
    worker.run_task("purge_media_storage")

    assert list_stored_paths(business.id) == []


def test_bytes_of_an_uncommitted_upload_are_kept(business, worker):
    store_media(business.id, create_pdf())

    worker.run_task("purge_media_storage")

    assert len(list_stored_paths(business.id)) == 1


def test_failed_purge_is_repeated(business, owner_client, worker, monkeypatch):
    def refuse_deletion(storage_key):
        raise PermissionError(storage_key)

    business_id = business.id
    upload_asset(owner_client, create_pdf())
    delete_rows(Business)
    with monkeypatch.context() as patch:
        patch.setattr(get_integrations().media_storage, "delete_directory", refuse_deletion)
        worker.run_task("purge_media_storage")

    worker.run_task("purge_media_storage")

    assert list_stored_paths(business_id) == []
