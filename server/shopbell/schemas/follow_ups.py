from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.schemas.channels import ChannelSummary


class FollowUpChannel(Schema):
    channel: ChannelSummary
    allows_follow_ups: bool
    window_minutes: int | None = Field(
        description="With a delay of this length or more, the channel gets no follow-ups."
    )


class FollowUpOptionsResponse(Schema):
    default_text: str = Field(description="What is sent while followUpText is empty.")
    translates_custom_text: bool
    channels: list[FollowUpChannel] = Field(description="The connected channels.")
