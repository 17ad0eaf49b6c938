"""Storage of the files that an owner uploads for customers."""

from threading import BoundedSemaphore
from typing import TYPE_CHECKING

from werkzeug.datastructures import FileStorage

from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.core.threads import run_in_thread
from shopbell.services.media.errors import MediaLimitError, UnreadableMediaError
from shopbell.services.media.files import read_upload

if TYPE_CHECKING:
    from shopbell.services.media.conversion import ConvertedFile, FilePredicate

# A decoded photo takes up to 256 MB.
conversion_semaphore = BoundedSemaphore(2)


def convert_upload(upload: FileStorage, is_accepted: "FilePredicate") -> "ConvertedFile":
    # Imported on first use: the codecs would add to every process's start time and memory.
    from shopbell.services.media.conversion import convert_file

    content = read_upload(upload)
    try:
        with conversion_semaphore:
            return run_in_thread(lambda: convert_file(content, is_accepted))
    except MediaLimitError as error:
        message = OwnerText("The resolution is too high. Choose a smaller version.")
        raise InvalidFieldError("file", message) from error
    except UnreadableMediaError as error:
        message = OwnerText("This file is damaged or in a format we can't open.")
        raise InvalidFieldError("file", message) from error
