from datetime import timedelta

import pytest

from shopbell.core.database import db
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.services.training.crawl_attempts import LEASE_DURATION, MAX_ATTEMPTS, claim_crawl
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory, KnowledgeItemFactory
from tests.support.stub_internet import StubResponse, create_redirect, refuse_connection
from tests.support.websites import CRAWL_PATH, SITE_URL, build_page


def test_state_is_empty_without_a_website(website):
    state = website.get_state()

    assert (state["url"], state["status"], state["pageCount"]) == (None, None, 0)


@pytest.mark.parametrize(
    ("typed_url", "expected_url"),
    [
        (" Shop.Example.com ", "https://shop.example.com/"),
        ("HTTP://www.example.com/Menu#cakes", "http://www.example.com/Menu"),
        ("bäckerei.example", "https://xn--bckerei-5wa.example/"),
    ],
)
def test_typed_url_is_normalized(website, typed_url, expected_url):
    assert website.queue_crawl(typed_url).json["url"] == expected_url


@pytest.mark.parametrize("url", ["", "my shop", "shop", "ftp://example.com", "rosa@example.com"])
def test_invalid_url_is_refused(website, url):
    assert get_error_fields(website.queue_crawl(url)) == ["url"]


def test_socket_events_report_progress(website, worker):
    website.add_linked_pages("/menu")

    final_state = website.run_crawl()

    events = worker.get_payloads("crawl.status")
    progress = [(event["status"], event["readPageCount"]) for event in events]
    assert progress == [("queued", 0), ("crawling", 0), ("crawling", 1), ("ready", 2)]
    assert events[-1] == final_state


def test_no_transaction_is_open_during_a_request(website):
    website.add_linked_pages("/menu")
    website.set_responses({"/menu": lambda: build_page(f"Open: {db.session().in_transaction()}")})

    website.run_crawl()

    assert website.items_by_path["/menu"].body == "Open: False"


def test_refresh_updates_pages_in_place_and_removes_missing_ones(website, owner_client, worker):
    website.add_linked_pages("/menu", "/offers")
    website.run_crawl()
    menu_item = website.items_by_path["/menu"]
    website.set_responses({"/menu": build_page("Tart $30"), "/offers": StubResponse(status=404)})

    owner_client.post(f"{CRAWL_PATH}/refresh")
    worker.run_queued_tasks()

    assert set(website.items_by_path) == {"/", "/menu"}
    assert menu_item.body == "Tart $30"


@pytest.mark.parametrize(
    ("responses", "expected_reason"),
    [
        ({"/": refuse_connection}, "unreachable"),
        ({"/": StubResponse(status=503)}, "unreachable"),
        ({"/": create_redirect("/")}, "unreachable"),
        ({"/robots.txt": StubResponse(status=500)}, "unreachable"),
        ({"/": StubResponse(status=404)}, "not_found"),
        ({"/": StubResponse(status=403)}, "access_denied"),
        ({"/robots.txt": "User-agent: *\nDisallow: /"}, "blocked_by_robots"),
        ({"/": create_redirect("http://intranet.example.com/")}, "private_address"),
        ({"/": '<div id="root"></div><noscript>Enable JavaScript</noscript>'}, "no_text"),
        ({"/": lambda: 1 / 0}, "interrupted"),
    ],
)
def test_failed_refresh_keeps_the_pages(website, internet, responses, expected_reason):
    internet.addresses_by_host["intranet.example.com"] = "10.0.0.5"
    website.add_linked_pages("/menu")
    website.run_crawl()
    website.set_responses(responses)

    state = website.run_crawl()

    assert (state["status"], state["failureReason"]) == ("failed", expected_reason)
    assert set(website.items_by_path) == {"/", "/menu"}


def test_temporarily_failing_page_keeps_itself_and_its_links(website):
    website.add_linked_pages("/menu")
    website.set_responses({"/menu": build_page("Menu", ["/cakes"]), "/cakes": build_page("Cakes")})
    website.run_crawl()
    website.set_responses({"/menu": StubResponse(status=503)})

    website.run_crawl()

    assert set(website.items_by_path) == {"/", "/menu", "/cakes"}


def test_new_address_replaces_the_pages(website, internet):
    website.add_linked_pages("/menu")
    website.run_crawl()
    internet.responses["https://example.org/"] = build_page("Our new site")

    website.run_crawl("example.org")

    assert set(website.items_by_path) == {"https://example.org/"}


def test_removal_deletes_pages_and_keeps_manual_entries(website, business, owner_client):
    manual_item = KnowledgeItemFactory(business=business)
    website.add_linked_pages("/menu")
    website.run_crawl()

    owner_client.delete(CRAWL_PATH)

    assert website.get_state()["url"] is None
    assert list_rows(KnowledgeItem) == [manual_item]


def test_removal_stops_a_running_crawl(website, internet, owner_client):
    def remove_website():
        owner_client.delete(CRAWL_PATH)
        return build_page("Menu")

    website.add_linked_pages("/menu", "/offers")
    website.set_responses({"/menu": remove_website})

    website.run_crawl()

    assert website.items_by_path == {}
    assert f"{SITE_URL}/offers" not in internet.requested_urls


def test_another_business_cannot_read_or_remove_the_crawl(website):
    website.add_linked_pages()
    website.run_crawl()
    other_client = create_owner_client(BusinessFactory())

    assert other_client.get(CRAWL_PATH).json["url"] is None
    assert other_client.post(f"{CRAWL_PATH}/refresh").status_code == 404
    other_client.delete(CRAWL_PATH)
    assert website.get_state()["pageCount"] == 1


def test_duplicate_task_crawls_once(website, internet):
    website.add_linked_pages()
    website.queue_crawl()

    website.run_crawl()

    assert internet.requested_urls.count(f"{SITE_URL}/") == 1


def test_lost_task_is_requeued(website, worker, clock):
    website.add_linked_pages()
    website.queue_crawl()
    worker.queued_tasks.clear()
    clock.shift(timedelta(seconds=30))

    worker.run_periodic_task("requeue_overdue_crawls")

    assert website.get_state()["status"] == "ready"


@pytest.mark.parametrize(
    ("crash_count", "expected_status"), [(1, "ready"), (MAX_ATTEMPTS, "failed")]
)
def test_crashed_attempts_are_counted(
    website, business, worker, clock, crash_count, expected_status
):
    website.add_linked_pages()
    website.queue_crawl()
    worker.queued_tasks.clear()
    for _ in range(crash_count):
        claim_crawl(business.id)
        db.session.commit()
        clock.shift(LEASE_DURATION + timedelta(seconds=30))

    worker.run_periodic_task("requeue_overdue_crawls")

    assert website.get_state()["status"] == expected_status
