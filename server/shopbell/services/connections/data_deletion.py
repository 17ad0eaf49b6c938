"""Deletions that a provider requires. Media cleanup removes the files of deleted messages."""

from uuid import UUID

from sqlalchemy import delete, select

from shopbell.channels.events import AccountDeletionRequested, CustomerDeletionRequested
from shopbell.core.database import db
from shopbell.models.channel import Channel, Provider
from shopbell.models.comment import CommentReply
from shopbell.models.contact import Contact
from shopbell.models.notification import Notification
from shopbell.services.connections.channel_accounts import disconnect_channel
from shopbell.services.connections.channels import lock_channel
from shopbell.services.customers.contact_deletion import erase_contact


def delete_account_data(channel: Channel, event: AccountDeletionRequested) -> None:
    """Delete the channel, and by cascade its contacts, conversations and comments."""
    disconnect_channel(lock_channel(channel))
    delete_notifications(channel.business_id, {"channelId": str(channel.id)})
    db.session.delete(channel)


def delete_customer_data(provider: Provider, event: CustomerDeletionRequested) -> None:
    channel_ids = select(Channel.id).filter_by(provider=provider)
    contacts = (
        select(Contact)
        .where(Contact.channel_id.in_(channel_ids))
        .where(Contact.external_user_id.in_(event.external_user_ids))
        .order_by(Contact.id)
        .with_for_update(key_share=True)
    )
    for contact in db.session.scalars(contacts).all():
        erase_contact(contact)
    deleted_comments = db.session.execute(
        delete(CommentReply)
        .where(
            CommentReply.channel_id.in_(channel_ids),
            CommentReply.author_external_id.in_(event.external_user_ids),
        )
        .returning(CommentReply.business_id, CommentReply.id)
    )
    for business_id, comment_id in deleted_comments.all():
        delete_notifications(business_id, {"commentId": str(comment_id)})


def delete_notifications(business_id: UUID, parameters: dict[str, str]) -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.business_id == business_id, Notification.parameters.contains(parameters)
        )
    )
