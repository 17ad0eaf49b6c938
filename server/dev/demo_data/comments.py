from datetime import timedelta

from dev.demo_data.providers import DemoProviders
from dev.demo_data.scripts import Script, load_scripts
from dev.simulator.channel import SAMPLE_POSTS
from dev.simulator.state import SimulatedComment, SimulatedCustomer
from shopbell.core.clock import get_current_time
from shopbell.models.channel import Channel, Provider
from shopbell.models.comment import CommentStatus
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import MessageAuthor
from shopbell.services.commenting.comment_ingestion import find_comment, receive_comment
from shopbell.services.commenting.comments import finish_step, flag_comment


def seed_comments(channels: dict[Provider, Channel], providers: DemoProviders) -> None:
    for script in load_scripts("comments.yaml"):
        seed_comment(channels[script["provider"]], script, providers)


def seed_comment(channel: Channel, script: Script, providers: DemoProviders) -> None:
    service = providers.get_service(channel.provider)
    [account] = service.list_accounts()
    post_id = list(SAMPLE_POSTS)[script["post"]]
    customer = SimulatedCustomer(**script["customer"])
    posted_comment = service.post_comment(account, customer, script["text"], post_id)
    posted_comment.created_at = get_current_time() - timedelta(minutes=script["minutes_ago"])
    event = providers.parse_last_webhook(channel.provider)
    receive_comment(channel, event)

    comment = find_comment(channel, event.comment_id)
    comment.created_at = comment.commented_at = posted_comment.created_at
    comment.post.last_comment_at = comment.created_at
    comment.post.caption = SAMPLE_POSTS[post_id]
    if "attention_reason" in script:
        flag_comment(comment, AttentionReason(script["attention_reason"]))
    if "reply" not in script:
        finish_step(comment, CommentStatus.UNANSWERED)
        return
    reply = SimulatedComment(
        account=account,
        author="api",
        post_id=post_id,
        parent_id=posted_comment.id,
        text=script["reply"],
        created_at=comment.created_at,
    )
    service.state.comments.append(reply)
    comment.reply_text = reply.text
    comment.reply_author = MessageAuthor.BOT
    # Keeps any prefix that the provider adds to a comment's id.
    comment.reply_comment_id = event.comment_id.replace(posted_comment.id, reply.id)
    finish_step(comment, CommentStatus.SENT)
