from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.api.support.uploads import define_upload_operation
from shopbell.core.database import db
from shopbell.models.asset import Asset
from shopbell.schemas.assets import (
    AssetDetailResponse,
    AssetForm,
    AssetPage,
    AssetResponse,
    AssetUpdateRequest,
)
from shopbell.schemas.common import PageQuery
from shopbell.services.records import apply_changes, get_owned_record, lock_owned_record
from shopbell.services.training import assets

blueprint = Blueprint("assets", __name__, url_prefix="/api/v1/assets")


@blueprint.get("")
@define_operation(tags=["Assets"])
def list_assets(query: PageQuery) -> AssetPage:
    """List the bot's files, newest first."""
    return AssetPage.model_validate(assets.list_assets(get_current_business(), query))


@blueprint.post("")
@define_upload_operation(tags=["Assets"])
@limiter.limit("60 per minute", key_func=get_business_key)
def upload_asset(form: AssetForm) -> AssetResponse:
    """Add a file of up to 25 MB.

    The socket event `asset.updated` follows when the bot has finished reading it.
    """
    asset = assets.create_asset(get_current_business(), form)
    db.session.commit()
    return AssetResponse.model_validate(asset)


@blueprint.get("/<uuid:asset_id>")
@define_operation(tags=["Assets"])
def get_asset(asset_id: UUID) -> AssetDetailResponse:
    """Return one file, with the text that the bot read from it."""
    asset = get_owned_record(Asset, get_current_business(), asset_id)
    return AssetDetailResponse.model_validate(asset)


@blueprint.patch("/<uuid:asset_id>")
@define_operation(tags=["Assets"])
def update_asset(asset_id: UUID, json: AssetUpdateRequest) -> AssetResponse:
    """Change a file's name or tags."""
    asset = lock_owned_record(Asset, get_current_business(), asset_id)
    apply_changes(asset, json.get_changes())
    db.session.commit()
    return AssetResponse.model_validate(asset)


@blueprint.delete("/<uuid:asset_id>")
@define_operation(tags=["Assets"])
def delete_asset(asset_id: UUID) -> None:
    """Delete a file. It stays in the chats where it was sent."""
    assets.delete_asset(lock_owned_record(Asset, get_current_business(), asset_id))
    db.session.commit()
