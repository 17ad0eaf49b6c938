import os

from flask import Blueprint, Response, send_file

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.core.database import db
from shopbell.core.owner_text import OwnerText
from shopbell.services.customers.contact_export import build_contacts_file
from shopbell.services.media.file_types import XLSX
from shopbell.services.reports.periods import get_local_date

blueprint = Blueprint("contact_export", __name__)


@blueprint.get("/api/v1/contacts/export")
@define_operation(tags=["ContactExport"])
@limiter.limit("10 per minute", key_func=get_business_key)
def export_contacts() -> Response:
    """Download every contact as an Excel workbook (.xlsx)."""
    business = get_current_business()
    # Return the connection to the pool: the export may wait for others to finish.
    db.session.commit()
    locale = get_request_locale()
    file = build_contacts_file(business, locale)
    file.seek(0)
    file_name = OwnerText("contacts-{date}.xlsx", date=get_local_date(business).isoformat())
    response = send_file(
        file, XLSX, as_attachment=True, download_name=file_name.render_text(locale)
    )
    response.content_length = os.fstat(file.fileno()).st_size
    response.cache_control.no_store = True
    return response
