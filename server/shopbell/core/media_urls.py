"""Signed, expiring addresses of stored media."""

from enum import StrEnum, auto
from urllib.parse import quote
from uuid import UUID

from shopbell.core.clock import get_current_time
from shopbell.core.security import compute_keyed_hash
from shopbell.core.settings import get_settings

# A URL is identical throughout one period, so clients can cache by it, and expires one period
# after that one ends.
URL_PERIOD_SECONDS = 24 * 60 * 60


class MediaVariant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()
    PLAYBACK = auto()


def build_media_url(media_file_id: UUID, variant: MediaVariant, file_name: str) -> str:
    """`file_name` is not signed: players and providers only read its extension."""
    period_index = int(get_current_time().timestamp()) // URL_PERIOD_SECONDS
    expires = (period_index + 2) * URL_PERIOD_SECONDS
    signature = compute_signature(media_file_id, variant, expires)
    path = f"/media/{media_file_id}/{variant}/{quote(file_name, safe='')}"
    return f"{get_settings().public_url}{path}?expires={expires}&signature={signature}"


def compute_signature(media_file_id: UUID, variant: str, expires: int) -> str:
    return compute_keyed_hash(f"media:{media_file_id}:{variant}:{expires}")
