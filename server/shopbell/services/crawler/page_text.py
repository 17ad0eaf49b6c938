"""Extraction of a page's title and text.

trafilatura selects the main content. It is tuned for articles and discards FAQ sections, footers
and product grids. So elements that declare themselves as content are kept as well, and so are
short blocks with a digit or an email address: they hold a business's hours, address and prices.
"""

import re
from collections.abc import Iterable
from itertools import takewhile

import trafilatura
from lxml import etree
from lxml.html import HtmlElement, HTMLParser, document_fromstring

MAX_DETAIL_BLOCK_LENGTH = 400
DETAIL_CHARACTER = re.compile(r"[\d@]")
# The source's line breaks, and the characters that lxml refuses when it moves text.
CONTROL_CHARACTERS = re.compile("[\x00-\x1f\ud800-\udfff\ufffe\uffff]")
LINE_TAGS = frozenset(
    {"address", "article", "aside", "blockquote", "br", "caption", "div", "dl", "figcaption"}
    | {"footer", "h1", "h2", "h3", "h4", "h5", "h6", "header", "li", "main", "p", "pre"}
    | {"section", "summary", "tr"}
)
CELL_TAGS = frozenset({"td", "th", "dd"})


def compile_selector(conditions: Iterable[str]) -> etree.XPath:
    namespaces = {"re": "http://exslt.org/regular-expressions"}
    return etree.XPath(f".//*[{' or '.join(conditions)}]", namespaces=namespaces)


select_non_content = compile_selector(
    [
        *(f"self::{tag}" for tag in ("script", "style", "noscript", "template", "svg", "iframe")),
        *(f"self::{tag}" for tag in ("select", "textarea", "dialog")),
        # Struck-through text is an outdated price.
        *(f"self::{tag}" for tag in ("del", "s", "strike")),
        # A button that expands a section holds the question of an FAQ.
        "(self::button and not(@aria-expanded or @aria-controls))",
        "(@id | @class)[re:test(., 'cookie.?(banner|bar$|consent|law|notice)|skip.?(link|to)')]",
        # Visitors write these, so they are not the business's statements.
        r"(@id | @class)[re:test(., '(^|\s)(comments|comment-?list|reviews)(\s|$)')]",
    ]
)
select_menus = compile_selector(
    ["self::nav", "@role='navigation'", r"@class[re:test(., '(^|\s)(nav|breadcrumbs?)(\s|$)')]"]
)
select_declared_content = compile_selector(
    ["self::main", "@role='main'", "self::section", "self::details"]
)
select_layout_blocks = compile_selector(
    [
        *(f"self::{tag}" for tag in ("header", "footer", "aside")),
        r"(@id | @class)[re:test(., '(^|\s)(site-)?(header|footer|sidebar)(\s|$)')]",
    ]
)


def parse_html(html: str) -> HtmlElement | None:
    """Return None for a document without elements."""
    parser = HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    try:
        document = document_fromstring(html.encode(errors="replace"), parser, ensure_head_body=True)
    except etree.ParserError:
        return None
    for element in document.iter(etree.Element):
        element.text = CONTROL_CHARACTERS.sub(" ", element.text or "") or None
        element.tail = CONTROL_CHARACTERS.sub(" ", element.tail or "") or None
    return document


def extract_title(document: HtmlElement) -> str:
    titles = map(get_text, document.xpath("head/title | body//h1"))
    return next(filter(None, titles), "")


class SiteTextExtractor:
    """Extracts the pages of one site. Text that the layout repeats stays on its first page."""

    def __init__(self) -> None:
        self.layout_texts: set[str] = set()
        self.start_page_lines: list[str] = []

    def extract_text(self, document: HtmlElement) -> str:
        """Return one line per block of text. Modifies `document`."""
        body = document.xpath("body")[0]
        remove_navigation(body)
        self.remove_repeated_layout(body)
        lines = select_content_lines(document, body)
        if self.start_page_lines:
            lines = strip_common_prefix(lines, self.start_page_lines)
            lines = strip_common_prefix(lines[::-1], self.start_page_lines[::-1])[::-1]
        else:
            self.start_page_lines = lines
        return "\n".join(lines)

    def remove_repeated_layout(self, body: HtmlElement) -> None:
        blocks = [
            (block, get_text(block))
            for block in select_layout_blocks(body)
            if not block.xpath("ancestor::main | ancestor::article | ancestor::li")
        ]
        for block, text in blocks:
            if text in self.layout_texts:
                block.drop_tree()
        self.layout_texts.update(text for _block, text in blocks)


def remove_navigation(body: HtmlElement) -> None:
    for element in select_non_content(body):
        element.drop_tree()
    link_lists = body.xpath(
        ".//ul[not(ancestor::main or .//text()[normalize-space()][not(ancestor::a)])]"
    )
    for menu in [*select_menus(body), *link_lists]:
        for link in menu.findall(".//a"):
            # A link in a menu can be the phone number, or a product with its price.
            if not DETAIL_CHARACTER.search(get_text(link)):
                link.drop_tree()


def select_content_lines(document: HtmlElement, body: HtmlElement) -> list[str]:
    insert_line_breaks(body)
    main_text = trafilatura.extract(document, fast=True, favor_recall=True, include_comments=False)
    main_characters = keep_alphanumeric(main_text or "")
    kept_blocks = [*select_declared_content(body), *find_detail_blocks(body)]
    kept_lines = {line for block in kept_blocks for line in split_lines(block)}
    return [
        line
        for line in split_lines(body)
        if (characters := keep_alphanumeric(line))
        and (line in kept_lines or DETAIL_CHARACTER.search(line) or characters in main_characters)
    ]


def insert_line_breaks(body: HtmlElement) -> None:
    """Write the line breaks and gaps that a browser renders into the text."""
    for element in body.iter(etree.Element):
        prefix = suffix = ""
        if element.tag in LINE_TAGS:
            prefix = suffix = "\n"
        elif element.tag == "dt":
            prefix = "\n"
        elif element.tag in CELL_TAGS:
            prefix = " "
        elif is_superscript_cents(element):
            prefix = "."
        elif is_adjacent_label(element):
            suffix = " "
        element.text = prefix + (element.text or "")
        element.tail = suffix + (element.tail or "")


def is_adjacent_label(element: HtmlElement) -> bool:
    """Detect "<span>Tart</span><span>$4</span>", where only CSS separates the two texts."""
    next_element = element.getnext()
    if element.tail or next_element is None or next_element.tag == "sup":
        return False
    return get_text(element)[-1:].isalnum() and not get_text(next_element).startswith((".", ","))


def is_superscript_cents(element: HtmlElement) -> bool:
    """Detect "28<sup>50</sup>", whose text would otherwise read as 2850."""
    if element.tag != "sup" or not re.fullmatch(r"\d\d", element.text or ""):
        return False
    previous_text = element.xpath("string(preceding-sibling::node()[string()][1])")
    return str(previous_text)[-1:].isdigit()


def find_detail_blocks(element: HtmlElement) -> list[HtmlElement]:
    text = get_text(element)
    if not DETAIL_CHARACTER.search(text):
        return []
    if len(text) <= MAX_DETAIL_BLOCK_LENGTH:
        return [element]
    return [block for child in element for block in find_detail_blocks(child)]


def strip_common_prefix(lines: list[str], other_lines: list[str]) -> list[str]:
    pairs = zip(lines, other_lines, strict=False)
    return lines[len(list(takewhile(lambda pair: pair[0] == pair[1], pairs))) :]


def get_text(element: HtmlElement) -> str:
    return " ".join(element.text_content().split())


def split_lines(element: HtmlElement) -> list[str]:
    return [" ".join(line.split()) for line in element.text_content().split("\n")]


def keep_alphanumeric(text: str) -> str:
    return re.sub(r"[\W_]+", "", text)
