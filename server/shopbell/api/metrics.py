from flask import Blueprint, Response
from kombu.exceptions import OperationalError
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, generate_latest
from redis import RedisError

from shopbell.api.support.authentication import get_bearer_token
from shopbell.core.errors import NotFoundError, UnauthorizedError, UnavailableError
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import compare_secrets
from shopbell.core.settings import get_settings
from shopbell.services.metrics import DeploymentCollector

blueprint = Blueprint("metrics", __name__)


@blueprint.get("/metrics")
def get_metrics() -> Response:
    expected_token = get_settings().metrics_token
    if expected_token is None:
        raise NotFoundError
    if not compare_secrets(get_bearer_token(), expected_token.get_secret_value()):
        raise UnauthorizedError
    try:
        body = generate_latest(DeploymentCollector())
    except (OperationalError, RedisError) as error:
        raise UnavailableError("unavailable", OwnerText("Redis is not responding.")) from error
    return Response(body, content_type=CONTENT_TYPE_PLAIN_0_0_4)
