from uuid import UUID

from shopbell.core.schema import Schema


class MediaFileResponse(Schema):
    id: UUID
    file_name: str
    mime: str
    size_bytes: int
