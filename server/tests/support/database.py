from sqlalchemy import select

from shopbell.core.database import db
from shopbell.services.records import apply_changes


def list_rows(model, **filters):
    return db.session.scalars(select(model).filter_by(**filters).order_by(model.created_at)).all()


def update_row(row, **changes):
    apply_changes(row, changes)
    db.session.commit()
