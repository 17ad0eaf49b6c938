"""Storage of the files that an owner uploads for customers."""

from threading import BoundedSemaphore
from typing import TYPE_CHECKING

import gevent
from gevent.util import wrap_errors
from werkzeug.datastructures import FileStorage

from shopbell.core.errors import InvalidFieldError
from shopbell.services.media.errors import MediaLimitError, UnreadableMediaError
from shopbell.services.media.files import read_upload

if TYPE_CHECKING:
    from shopbell.services.media.conversion import ConvertedFile, FilePredicate

# A decoded photo takes up to 256 MB.
conversion_semaphore = BoundedSemaphore(2)


def convert_upload(upload: FileStorage, is_accepted: "FilePredicate") -> "ConvertedFile":
    """Run convert_file on a native thread, so that the API's event loop keeps serving."""
    # Imported on first use: the codecs would add to every process's start time and memory.
    from shopbell.services.media.conversion import convert_file

    content = read_upload(upload)
    with conversion_semaphore:
        # The thread returns an expected error, since gevent would print one that it raised.
        result: ConvertedFile | UnreadableMediaError = gevent.get_hub().threadpool.apply(
            wrap_errors((UnreadableMediaError,), convert_file), (content, is_accepted)
        )
    if isinstance(result, MediaLimitError):
        raise InvalidFieldError("file", "The resolution is too high. Choose a smaller version.")
    if isinstance(result, UnreadableMediaError):
        raise InvalidFieldError("file", "This file is damaged or in a format we can't open.")
    return result
