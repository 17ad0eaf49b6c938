from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText


class MissingInstructionsError(ConflictError):
    def __init__(self) -> None:
        message = OwnerText("Add your payment instructions to send this request.")
        super().__init__("payment_instructions_missing", message)
