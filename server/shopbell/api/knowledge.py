from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.schemas.knowledge import (
    KnowledgeItemPage,
    KnowledgeItemQuery,
    KnowledgeItemRequest,
    KnowledgeItemResponse,
    KnowledgeItemUpdateRequest,
)
from shopbell.services.records import get_owned_record
from shopbell.services.training import knowledge

blueprint = Blueprint("knowledge", __name__, url_prefix="/api/v1/knowledge-items")


@blueprint.get("")
@define_operation(tags=["Knowledge"])
def list_knowledge_items(query: KnowledgeItemQuery) -> KnowledgeItemPage:
    """List knowledge items, most recently changed first."""
    return KnowledgeItemPage.model_validate(knowledge.list_items(get_current_business(), query))


@blueprint.post("")
@define_operation(tags=["Knowledge"], status=201)
def create_knowledge_item(json: KnowledgeItemRequest) -> KnowledgeItemResponse:
    """Add a manual entry, for every channel or for one kind."""
    item = knowledge.create_item(get_current_business(), json)
    db.session.commit()
    return KnowledgeItemResponse.model_validate(item)


@blueprint.get("/<uuid:item_id>")
@define_operation(tags=["Knowledge"])
def get_knowledge_item(item_id: UUID) -> KnowledgeItemResponse:
    """Return one item."""
    item = get_owned_record(KnowledgeItem, get_current_business(), item_id)
    return KnowledgeItemResponse.model_validate(item)


@blueprint.patch("/<uuid:item_id>")
@define_operation(tags=["Knowledge"])
def update_knowledge_item(item_id: UUID, json: KnowledgeItemUpdateRequest) -> KnowledgeItemResponse:
    """Change the given fields. An edited website page becomes a manual entry."""
    item = knowledge.update_item(get_current_business(), item_id, json.get_changes())
    db.session.commit()
    return KnowledgeItemResponse.model_validate(item)


@blueprint.delete("/<uuid:item_id>")
@define_operation(tags=["Knowledge"])
def delete_knowledge_item(item_id: UUID) -> None:
    """Delete an item. A refresh does not restore a deleted website page."""
    knowledge.delete_item(get_current_business(), item_id)
    db.session.commit()
