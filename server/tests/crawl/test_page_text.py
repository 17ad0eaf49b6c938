import pytest

from shopbell.schemas.knowledge import MAX_BODY_LENGTH
from shopbell.services.crawler.page_text import SiteTextExtractor, parse_html
from tests.support.stub_internet import StubResponse
from tests.support.websites import build_page

STORY = "Rosa and Sam bake sourdough bread, tarts and pastries by hand every morning. " * 7
ARTICLE = f"<article><h1>Our story</h1><p>{STORY}</p></article>"


def extract_pages(*bodies):
    extractor = SiteTextExtractor()
    return [extractor.extract_text(parse_html(f"<body>{body}</body>")) for body in bodies]


@pytest.mark.parametrize(
    "html",
    [
        '<nav><a href="/">Home</a><a href="/shop">Shop</a></nav>',
        '<ul><li><a href="/">Home</a></li><li><a href="/shop">Shop</a></li></ul>',
        '<div id="cookie-banner">We keep cookies for 30 days.</div>',
        '<div id="comments"><p>They gave me 90% off!</p></div>',
        "<script>var price = 1</script><style>p { margin: 0 }</style><!-- 2019 -->",
        "<button>Add 1 to cart</button>",
    ],
)
def test_non_content_is_dropped(html):
    assert extract_pages(html + ARTICLE) == [f"Our story\n{STORY.strip()}"]


@pytest.mark.parametrize(
    ("html", "expected_text"),
    [
        (
            "<footer><h4>Hours</h4><p>Tue-Sat 7-18<br>Monday closed</p></footer>",
            "Hours\nTue-Sat 7-18\nMonday closed",
        ),
        ("<footer><address>42 Maple\n Street</address></footer>", "42 Maple Street"),
        ('<nav><a href="tel:5550142">Call 555 0142</a></nav>', "Call 555 0142"),
        (
            '<ul><li><a href="/tart"><h3>Lemon tart</h3><span>$28</span></a></li></ul>',
            "Lemon tart\n$28",
        ),
        ("<table><tr><th>Brownie</th><td>$3</td></tr></table>", "Brownie $3"),
        ("<dl><dt>Sunday</dt><dd>8-14</dd><dt>Monday</dt><dd>Closed</dd></dl>", "Monday Closed"),
        ('<div class="cookies"><span>Oat cookie</span><span>$2</span></div>', "Oat cookie $2"),
        ("<p>Tart <del>$35</del> <ins>$28</ins></p>", "Tart $28"),
        ("<p>Tart $28<sup>50</sup></p>", "Tart $28.50"),
        ("<p><span>Box of 6</span><span>12,50 €</span></p>", "Box of 6 12,50 €"),
        ("<p>Tart <span>$</span><span>28</span><span>.50</span></p>", "Tart $28.50"),
        (
            '<div><button aria-expanded="false">Parking?</button><p hidden>For 2 cars</p></div>',
            "Parking?\nFor 2 cars",
        ),
        ("<p>Open<script></script>\x0b7 days</p>", "Open 7 days"),
        ("<details><summary>Dogs?</summary>On the patio</details>", "Dogs?\nOn the patio"),
    ],
)
def test_business_details_are_kept(html, expected_text):
    [text] = extract_pages(ARTICLE + html)

    assert expected_text in text


@pytest.mark.parametrize("tag", ["footer", "div"])
def test_repeated_footer_stays_only_on_the_first_page(tag):
    footer = f"<{tag}>42 Maple Street</{tag}>"

    texts = extract_pages(f"<p>Welcome</p>{footer}", f"<p>Tart $28</p>{footer}")

    assert texts == ["Welcome\n42 Maple Street", "Tart $28"]


def test_repeated_sidebar_stays_only_on_its_first_page():
    sidebar = "<aside>Call 555 0142</aside>"

    texts = extract_pages("<p>Welcome</p>", f"<p>Tart $28</p>{sidebar}", f"<p>Pie $9</p>{sidebar}")

    assert texts[1:] == ["Tart $28\nCall 555 0142", "Pie $9"]


def test_price_shared_by_several_products_stays_on_each_page():
    products = [f"<h1>{name}</h1><p>$28</p><p>Contains nuts</p>" for name in ("Tart", "Pie")]

    texts = extract_pages("<p>Welcome</p>", *products)

    assert texts[1:] == ["Tart\n$28\nContains nuts", "Pie\n$28\nContains nuts"]


@pytest.mark.parametrize(
    ("text", "encoding", "header_parameter", "meta_element"),
    [
        ("Crème brûlée 5 €", "cp1252", "; charset=ISO-8859-1", ""),
        ("Fıstıklı baklava 90 TL", "cp1254", "", '<meta charset="windows-1254">'),
        ("柠檬挞 28 元", "gbk", "; charset=gb2312", '<meta charset="utf-8">'),
        ("Pão de queijo R$ 5", "utf-8", "", ""),
        ("Pão de queijo R$ 5", "utf-16", "", ""),
        ("Мы печём свежий хлеб каждое утро и доставляем его по всему городу.", "cp1251", "", ""),
    ],
)
def test_page_encoding_is_decoded(website, text, encoding, header_parameter, meta_element):
    body = (meta_element + build_page(text)).encode(encoding)
    headers = {"Content-Type": f"text/html{header_parameter}"}
    website.set_responses({"/": StubResponse(body, headers=headers)})

    website.run_crawl()

    assert website.items_by_path["/"].body == text


def test_long_page_is_split_between_lines(website):
    lines = [f"Celebration cake number {number} costs ${number}" for number in range(700)]
    website.set_responses({"/": build_page("</p><p>".join(lines))})

    website.run_crawl()

    bodies = [website.items_by_path[path].body for path in ("/", "/#part-2")]
    assert max(map(len, bodies)) <= MAX_BODY_LENGTH
    assert "\n".join(bodies).splitlines() == lines
