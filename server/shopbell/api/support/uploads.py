from collections.abc import Callable, Sequence

from flask import request

from shopbell.api.support.operations import View, define_operation
from shopbell.api.support.rate_limits import authorize_owner_request
from shopbell.core.database import db
from shopbell.services.media.limits import MAX_FILE_BYTES, UploadTooLargeError

# The margin is for the multipart headers and the other form fields.
MAX_UPLOAD_REQUEST_BYTES = MAX_FILE_BYTES + 64 * 1024


def define_upload_operation(
    *,
    tags: Sequence[str],
    status: int = 201,
    authenticate: Callable[[], None] = authorize_owner_request,
) -> Callable[[View], View]:
    """define_operation for a view whose `form` has an UploadedFile.

    The view starts with no transaction open.
    """

    def prepare_upload() -> None:
        authenticate()
        if (request.content_length or 0) > MAX_UPLOAD_REQUEST_BYTES:
            raise UploadTooLargeError
        request.max_content_length = MAX_UPLOAD_REQUEST_BYTES
        # Return the connection to the pool: on a slow network the body takes minutes.
        db.session.commit()

    return define_operation(tags=tags, status=status, authenticate=prepare_upload)
