"""WhatsApp's Embedded Signup page, and Meta's deauthorization and data deletion callbacks."""

from flask import Blueprint, render_template, request, url_for
from flask.typing import ResponseReturnValue
from werkzeug import Response

from shopbell.api.connection_callbacks import render_invalid_link
from shopbell.api.support.rate_limits import limit_public_pages
from shopbell.channels.meta.owner_callbacks import OwnerCallback
from shopbell.channels.meta.whatsapp.adapter import SIGNUP_PAGE_PATH
from shopbell.core.database import db
from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Provider
from shopbell.services.connections import meta_callbacks

blueprint = Blueprint("meta", __name__)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    # Meta checks the signup page's origin, but must not receive its query.
    response.headers["Referrer-Policy"] = "strict-origin"
    response.headers["Content-Security-Policy"] = "frame-ancestors 'none'"
    return response


@blueprint.get(SIGNUP_PAGE_PATH)
@limit_public_pages
def show_whatsapp_signup() -> ResponseReturnValue:
    state = request.args.get("state")
    if not state or not get_adapter(Provider.WHATSAPP).is_configured:
        return render_invalid_link()
    settings = get_settings()
    callback_path = url_for(
        "connection_callbacks.receive_callback", provider_name=Provider.WHATSAPP, state=state
    )
    signup_options = {
        "appId": settings.meta_app_id,
        "configId": settings.whatsapp_config_id,
        "apiVersion": settings.meta_api_version,
        "sdkUrl": settings.whatsapp_sdk_url,
        "callbackUrl": settings.public_url + callback_path,
    }
    return render_template("meta/whatsapp_signup.html", options=signup_options)


@blueprint.post("/meta/deauthorization")
def receive_deauthorization() -> str:
    signed_request = request.form.get("signed_request", "")
    meta_callbacks.store_owner_callback(OwnerCallback.DEAUTHORIZATION, signed_request)
    db.session.commit()
    return ""


@blueprint.post("/meta/data-deletion")
def receive_deletion_request() -> dict[str, str]:
    signed_request = request.form.get("signed_request", "")
    user_id = meta_callbacks.store_owner_callback(OwnerCallback.DELETION, signed_request)
    db.session.commit()
    token = meta_callbacks.create_status_token(user_id)
    return {
        "url": get_settings().public_url + url_for(".show_deletion_status", token=token),
        "confirmation_code": meta_callbacks.compute_confirmation_code(token),
    }


@blueprint.get("/meta/data-deletion/status")
@limit_public_pages
def show_deletion_status() -> ResponseReturnValue:
    status = meta_callbacks.find_deletion_status(request.args.get("token", ""))
    return render_template("meta/deletion_status.html", status=status), 200 if status else 404
