from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from shopbell.models.base import BusinessRecord


class AlertKeyword(BusinessRecord):
    __tablename__ = "alert_keywords"
    __table_args__ = (UniqueConstraint("business_id", "folded_word"),)

    word: Mapped[str]
    # In the form that services.alerting.alert_keywords.fold_phrase returns.
    folded_word: Mapped[str]
