from dataclasses import dataclass

from flask.testing import FlaskClient

from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from tests.support.database import list_rows
from tests.support.stub_internet import StubInternet
from tests.support.worker import InlineWorker

SITE_HOST = "shop.example.com"
SITE_URL = f"https://{SITE_HOST}"
CRAWL_PATH = "/api/v1/website-crawl"


def build_page(text, links=()):
    anchors = "".join(f'<a href="{link}">Link</a>' for link in links)
    return f"<title>Bakery</title><body><nav>{anchors}</nav><main><p>{text}</p></main></body>"


def build_sitemap(paths, root_tag="urlset", entry_tag="url"):
    entries = "".join(f"<{entry_tag}><loc>{SITE_URL}{path}</loc></{entry_tag}>" for path in paths)
    return f'<{root_tag} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">{entries}</{root_tag}>'


@dataclass
class Website:
    """An owner's website on the stubbed internet, crawled through the API and the worker."""

    internet: StubInternet
    owner_client: FlaskClient
    worker: InlineWorker

    def set_responses(self, responses_by_path):
        for path, response in responses_by_path.items():
            self.internet.responses[SITE_URL + path] = response

    def add_linked_pages(self, *paths):
        self.set_responses({path: build_page(f"Text of {path}") for path in paths})
        self.set_responses({"/": build_page("Welcome", paths)})

    def queue_crawl(self, url=SITE_HOST):
        return self.owner_client.put(CRAWL_PATH, json={"url": url})

    def run_crawl(self, url=SITE_HOST):
        self.queue_crawl(url)
        self.worker.run_queued_tasks()
        return self.get_state()

    def get_state(self):
        return self.owner_client.get(CRAWL_PATH).json

    @property
    def items_by_path(self):
        items = list_rows(KnowledgeItem, source=KnowledgeSource.WEBSITE)
        return {item.url.removeprefix(SITE_URL): item for item in items}
