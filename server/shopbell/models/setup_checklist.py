from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord


class SetupChecklist(BusinessRecord):
    """The part of a business's set-up progress that no other table records."""

    __tablename__ = "setup_checklists"
    __table_args__ = (UniqueConstraint("business_id"),)

    # A preview was answered from the business's own data. The preview itself expires.
    has_preview_answer: Mapped[bool] = mapped_column(default=False)
    dismissed: Mapped[bool] = mapped_column(default=False)
