from flask import Blueprint

from shopbell.api.channels import deactivate_channel
from shopbell.api.google import deactivate_feature
from shopbell.api.support.authentication import get_current_session
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.core.database import db
from shopbell.models.google_connection import GoogleFeature
from shopbell.schemas.account import AccountDeletionRequest, AccountResponse, PasswordChangeRequest
from shopbell.services.accounts import plans, users
from shopbell.services.accounts.account_deletion import delete_user
from shopbell.services.connections.channels import list_channels, lock_channel

blueprint = Blueprint("account", __name__, url_prefix="/api/v1/account")

limit_credential_checks = limiter.shared_limit(
    "10 per 5 minutes", scope="credential_checks", key_func=get_business_key
)


@blueprint.get("")
@define_operation(tags=["Account"])
def get_account() -> AccountResponse:
    """Return the signed-in user, with their plan and usage."""
    user = get_current_session().user
    account = AccountResponse(
        id=user.id,
        email=user.email,
        has_password=bool(user.password_hash),
        plan=plans.get_plan(user.business, get_request_locale()),
        usage=plans.compute_usage(user.business),
    )
    db.session.commit()
    return account


@blueprint.put("/password")
@define_operation(tags=["Auth"])
@limit_credential_checks
def change_password(json: PasswordChangeRequest) -> None:
    """Set a new password, and revoke every token but the request's."""
    auth_session = get_current_session()
    users.verify_password(auth_session.user, json.current_password, field="currentPassword")
    users.change_password(auth_session, json.new_password)
    db.session.commit()


@blueprint.delete("")
@define_operation(tags=["Auth"])
@limit_credential_checks
def delete_account(json: AccountDeletionRequest) -> None:
    """Disconnect the providers, and delete the account with all of its data."""
    user = get_current_session().user
    if json.id_token:
        # Verification may download Google's certificates.
        db.session.commit()
        users.verify_google_token(user, json.id_token)
    else:
        users.verify_password(user, json.password or "", field="password")
    for channel in list_channels(user.business):
        deactivate_channel(lock_channel(channel))
    for feature in GoogleFeature:
        deactivate_feature(feature)
    delete_user(user)
    db.session.commit()
