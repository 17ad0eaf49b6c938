import gzip
from datetime import timedelta

import pytest

from shopbell.services.crawler import site_client, site_crawler
from tests.support.stub_internet import (
    PUBLIC_ADDRESS,
    StubResponse,
    create_redirect,
    refuse_connection,
)
from tests.support.websites import CRAWL_PATH, SITE_HOST, SITE_URL, build_page, build_sitemap


def test_bot_answers_from_the_simulated_bakery(owner_client, simulator, worker):
    owner_client.put(CRAWL_PATH, json={"url": f"{simulator.address.api_url}/bakery"})
    worker.run_queued_tasks()

    question = {"text": "How much does the sourdough class cost?"}
    assert owner_client.get(CRAWL_PATH).json["pageCount"] == 4
    assert "$65" in owner_client.post("/api/v1/bot/previews", json=question).json["text"]


def test_crawl_follows_nested_links(website):
    website.add_linked_pages("/menu/")
    website.set_responses(
        {"/menu/": build_page("Our menu", ["cakes"]), "/menu/cakes": build_page("Our cakes")}
    )

    website.run_crawl()

    assert set(website.items_by_path) == {"/", "/menu/", "/menu/cakes"}


def test_each_page_is_requested_once_and_other_links_never(website, internet):
    page_links = ["/menu", "/menu#cakes", "/menu?utm_source=home", " /x/../menu ", "/"]
    other_links = ["https://example.org/", "mailto:a@example.com", "http://[", "/cart", "/a.JPG"]
    website.set_responses({"/": build_page("Welcome", page_links + other_links)})

    website.run_crawl()

    expected_paths = ["/robots.txt", "/", "/sitemap.xml", "/menu"]
    assert internet.requested_urls == [SITE_URL + path for path in expected_paths]


def test_duplicate_content_is_stored_once(website):
    website.add_linked_pages("/menu", "/menu/")
    website.set_responses({"/menu/": build_page("Text of /menu")})

    assert website.run_crawl()["pageCount"] == 2


def test_crawl_reads_a_gzipped_sitemap_through_an_index(website):
    website.set_responses(
        {
            "/": build_page("Welcome"),
            "/robots.txt": f"Sitemap: {SITE_URL}/index.xml",
            "/index.xml": build_sitemap(["/index.xml", "/1.xml.gz"], "sitemapindex", "sitemap"),
            "/1.xml.gz": StubResponse(gzip.compress(build_sitemap(["/unlinked"]).encode())),
            "/unlinked": build_page("Gift cards"),
        }
    )

    website.run_crawl()

    assert website.items_by_path["/unlinked"].body == "Gift cards"


@pytest.mark.parametrize("body", [b"", b"<html><p>Not a sitemap", b"\x1f\x8btruncated"])
def test_malformed_sitemap_is_ignored(website, body):
    website.add_linked_pages("/menu")
    website.set_responses({"/sitemap.xml": StubResponse(body)})

    assert website.run_crawl()["pageCount"] == 2


@pytest.mark.parametrize("target_url", [f"{SITE_URL}/staff", "https://example.org/"])
def test_redirect_obeys_robots_rules_and_stays_on_the_site(website, internet, target_url):
    website.add_linked_pages("/moved", "/staff")
    website.set_responses(
        {"/robots.txt": "User-agent: *\nDisallow: /staff", "/moved": create_redirect(target_url)}
    )

    website.run_crawl()

    assert target_url not in internet.requested_urls


def test_crawl_stays_in_its_directory_on_a_shared_host(website):
    website.add_linked_pages("/bakery/menu", "/bakery-two/menu")
    website.set_responses({"/bakery": build_page("Hi", ["/", "/bakery/menu", "/bakery-two/menu"])})

    website.run_crawl(f"{SITE_HOST}/bakery")

    assert set(website.items_by_path) == {"/bakery", "/bakery/menu"}


def test_start_page_may_redirect_to_another_domain(website, internet):
    website.set_responses({"/": create_redirect("https://example.org/")})
    internet.responses["https://example.org/"] = build_page("Welcome", ["/menu"])
    internet.responses["https://example.org/menu"] = build_page("Our menu")

    assert website.run_crawl()["pageCount"] == 2


def test_site_that_needs_www_and_http_is_found(website, internet):
    internet.addresses_by_host = {f"www.{SITE_HOST}": PUBLIC_ADDRESS}
    internet.responses[f"https://www.{SITE_HOST}/robots.txt"] = refuse_connection
    internet.responses[f"http://www.{SITE_HOST}/"] = build_page("Welcome")

    assert website.run_crawl()["pageCount"] == 1


def test_crawl_waits_for_the_crawl_delay_until_its_time_limit(website, clock, monkeypatch):
    monkeypatch.setattr(site_client, "sleep", lambda seconds: clock.shift(timedelta(0, seconds)))
    website.add_linked_pages("/a", "/b", "/c")
    website.set_responses({"/robots.txt": "User-agent: ShopbellBot\nCrawl-delay: 100"})

    state = website.run_crawl()

    assert (state["pageCount"], state["limitReached"]) == (3, "time")


def test_page_limit_prefers_links_of_the_start_page(website, monkeypatch):
    monkeypatch.setattr(site_crawler, "MAX_PAGES", 2)
    website.add_linked_pages("/pages/contact")
    website.set_responses({"/sitemap.xml": build_sitemap(["/post"]), "/post": build_page("News")})

    assert website.run_crawl()["limitReached"] == "pages"
    assert set(website.items_by_path) == {"/", "/pages/contact"}


def test_byte_limit_ends_the_crawl(website, monkeypatch):
    monkeypatch.setattr(site_client, "MAX_TOTAL_BYTES", 10)
    website.add_linked_pages("/menu")

    state = website.run_crawl()

    assert (state["pageCount"], state["limitReached"]) == (1, "bytes")


def test_oversized_empty_and_non_html_responses_are_skipped(website):
    website.add_linked_pages("/large", "/empty", "/feed")
    website.set_responses(
        {
            "/large": build_page("a" * 6_000_000),
            "/empty": "",
            "/feed": StubResponse('{"id": 1}', headers={"Content-Type": "application/json"}),
        }
    )

    website.run_crawl()

    assert set(website.items_by_path) == {"/"}
