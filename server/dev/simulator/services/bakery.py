"""A small business website to crawl, with robots.txt and a sitemap."""

from dataclasses import dataclass

from flask import Blueprint, Response, abort, render_template, url_for

from dev.simulator.service import SimulatedService


@dataclass(frozen=True)
class BakeryPage:
    title: str
    sections: dict[str, str]
    is_in_menu: bool = True


PAGES = {
    "": BakeryPage(
        "Home",
        {
            "Our story": "Rosa and Sam Okafor opened Lemon Tree Bakery in 2014.",
            "Our ingredients": "We bake with organic stone-ground flour and free-range eggs.",
        },
    ),
    "classes": BakeryPage(
        "Baking classes",
        {
            "Sourdough class": "Our sourdough class is on Thursdays at 6:30 pm and costs $65.",
            "Classes for children": "Children aged 7 to 12 bake cookies on Saturdays for $25.",
        },
    ),
    "catering": BakeryPage(
        "Catering",
        {
            "Office breakfasts": "An office breakfast for ten people costs $85.",
            "Weddings": "Wedding cakes start at $320 and need six weeks' notice.",
        },
    ),
    # Only the sitemap leads to this page.
    "gift-cards": BakeryPage(
        "Gift cards",
        {"Amounts": "Gift cards come in $20 and $50 and are valid for two years."},
        is_in_menu=False,
    ),
    # robots.txt disallows this page.
    "staff": BakeryPage("Staff", {"Shifts": "The early shift starts at 4 am."}, is_in_menu=False),
}


class BakeryWebsite(SimulatedService):
    name = "bakery"

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.add_url_rule("/", view_func=render_page, defaults={"slug": ""})
        blueprint.add_url_rule("/<slug>", view_func=render_page)
        blueprint.add_url_rule("/sitemap.xml", view_func=render_sitemap)
        # Crawlers read robots.txt at the root of the host, outside the blueprint's prefix.
        blueprint.record(
            lambda state: state.app.add_url_rule("/robots.txt", view_func=render_robots_rules)
        )


def render_page(slug: str) -> str:
    return render_template("bakery.html", page=PAGES.get(slug) or abort(404), pages=PAGES)


def render_sitemap() -> Response:
    urls = (url_for("bakery.render_page", slug=slug, _external=True) for slug in PAGES)
    entries = "".join(f"<url><loc>{url}</loc></url>" for url in urls)
    document = f'<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">{entries}</urlset>'
    return Response(document, mimetype="application/xml")


def render_robots_rules() -> Response:
    sitemap_url = url_for("bakery.render_sitemap", _external=True)
    rules = f"User-agent: *\nDisallow: /bakery/staff\nSitemap: {sitemap_url}\n"
    return Response(rules, mimetype="text/plain")


SERVICE_CLASSES = [BakeryWebsite]
