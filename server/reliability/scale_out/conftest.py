from uuid import UUID, uuid4

import pytest

from dev.s3_server import serve_bucket
from dev.simulator.state import SimulatedCustomer
from reliability.cluster import start_cluster
from reliability.scale_out.clients import Chat, Client, LoadBalancer, Visitor
from shopbell.core.database import db
from shopbell.core.events import VISITOR_NAMESPACE
from shopbell.models.business import Business
from shopbell.models.channel import Provider

SETTINGS = {"media_storage_url": "s3://media/shopbell", "reply_debounce_seconds": 0.2}
SHOP_DOMAIN = "lemontree.example.com"
CUSTOMER_NAME = "Lucía Moreno"


@pytest.fixture(scope="session")
def cluster():
    with serve_bucket("media") as variables, pytest.MonkeyPatch.context() as patch:
        for name, value in variables.items():
            patch.setenv(name, value)
        with start_cluster("scale-out", **SETTINGS) as cluster:
            yield cluster


@pytest.fixture
def simulator(cluster):
    return cluster.stack.simulator


@pytest.fixture
def load_balancer(cluster, simulator):
    load_balancer = LoadBalancer(cluster.api_urls)
    for service in simulator.services.values():
        service.send_webhook = load_balancer.send_webhook
    yield load_balancer
    load_balancer.close_sockets()


@pytest.fixture
def owner(load_balancer):
    account = {"email": f"{uuid4().hex}@example.com", "password": uuid4().hex}
    response = load_balancer.send_request("POST", "/api/v1/auth/register", json=account)
    token = response.json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    owner = Client(load_balancer, "/api/v1", headers, load_balancer.connect_socket(token))
    owner.patch_json("/business", name="Lemon Tree Bakery")
    return owner


@pytest.fixture
def business(owner):
    return db.session.get(Business, UUID(owner.send_request("GET", "/business").json()["id"]))


@pytest.fixture
def create_chat(cluster, simulator, business):
    def connect_chat(provider):
        account = cluster.stack.connect_channel(business, provider)
        return Chat(simulator.services[provider], account, SimulatedCustomer(name=CUSTOMER_NAME))

    return connect_chat


@pytest.fixture
def chat(create_chat):
    return create_chat(Provider.WHATSAPP)


@pytest.fixture
def visitor(owner, load_balancer):
    """Files are sent from the bubble: production downloads none from a provider on loopback."""
    channel = owner.post_json("/channels", kind="website", allowedDomain=SHOP_DOMAIN)
    origin = f"https://{SHOP_DOMAIN}"
    path, body = f"/widget/{channel['widgetKey']}/sessions", {"displayName": CUSTOMER_NAME}
    response = load_balancer.send_request("POST", path, json=body, headers={"Origin": origin})
    token = response.json()["token"]
    headers = {"Origin": origin, "Authorization": f"Bearer {token}"}
    events = load_balancer.connect_socket(token, VISITOR_NAMESPACE, origin=origin)
    return Visitor(load_balancer, "/widget", headers, events)


@pytest.fixture
def google_account(simulator, business):
    google = simulator.services["google_workspace"]
    account = google.connect_business(business, f"{business.id}@example.com")
    db.session.commit()
    return account


@pytest.fixture
def product(owner):
    return owner.post_json("/products", name="Lemon tart", price="28.00", currency="USD", stock=5)
