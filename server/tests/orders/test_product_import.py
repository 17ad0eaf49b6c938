from io import BytesIO

import pytest
from openpyxl import Workbook

from dev.sample_media import create_pdf, create_spreadsheet, save_file
from shopbell.models.product import Product
from tests.support.api_client import get_error_fields, set_language
from tests.support.database import list_rows, update_row

CLEAN_FILE = "name,price,stock\nCafé,3.50,12\nWedding cake,1250.00,2\n"
CLEAN_PRODUCTS = [("Café", "3.50", "USD", 12), ("Wedding cake", "1250.00", "USD", 2)]
FILE_VARIANTS = {
    "clean": CLEAN_FILE,
    "decimal_commas": "name;price;stock\r\nCafé;3,50;12\r\nWedding cake;1.250;2\r\n",
    "currency_signs": 'Name,Price (USD),Stock\nCafé,$3.50,12\nWedding cake,"1,250.00 US$",2',
    "byte_order_mark": CLEAN_FILE.encode("utf-8-sig"),
    "unicode_text": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "title_and_total": f"Price list\n\n{CLEAN_FILE},,\nTotal,1253.50,14\n",
    "spanish": "EXISTENCIAS;Descripción;PRECIO\n12;Café;3,5\n\n2; Wedding  cake ;1 250",
    "portuguese": "SKU,Produto,Preço,Estoque\nA1,Café,3.5,12.0\nA2,Wedding cake,1250,2",
    "workbook": create_spreadsheet(
        [["Prices"], [], ["Item", "Price", "Qty"], ["Café", 3.5, 12], ["Wedding cake", "$1250", 2]]
    ).data,
}


def post_file(owner_client, data, **query):
    file = (BytesIO(data.encode() if isinstance(data, str) else data), "products")
    return owner_client.post("/api/v1/products/import", data={"file": file}, query_string=query)


def list_products():
    return sorted((row.name, str(row.price), row.currency, row.stock) for row in list_rows(Product))


@pytest.mark.parametrize("variant", FILE_VARIANTS)
def test_file_gives_the_clean_result(owner_client, variant):
    post_file(owner_client, FILE_VARIANTS[variant])

    assert list_products() == CLEAN_PRODUCTS


@pytest.mark.parametrize("encoding", ["cp1252", "cp850", "mac_roman"])
def test_legacy_code_page_is_refused_with_its_cause(owner_client, encoding):
    response = post_file(owner_client, CLEAN_FILE.encode(encoding))

    assert (response.status_code, list_products()) == (422, [])
    assert "Save it as UTF-8" in response.json["error"]["message"]


def test_cell_limit_applies_to_all_sheets_together(owner_client, monkeypatch):
    monkeypatch.setattr("shopbell.services.product_import.files.MAX_CELL_COUNT", 4)
    workbook = Workbook()
    for title in ("January", "February"):
        workbook.create_sheet(title).append(["a", "b", "c"])

    response = post_file(owner_client, save_file(workbook.save, "", "").data)

    assert "too big" in response.json["error"]["message"]


def test_row_error_follows_the_request_language(owner_client):
    set_language(owner_client, "es-MX")

    preview = post_file(owner_client, "name,price\nPan,", dryRun="true").json

    assert preview["errors"] == [{"row": 2, "cell": "B2", "message": "Falta el precio."}]


def test_dry_run_previews_and_saves_nothing(owner_client):
    preview = post_file(owner_client, FILE_VARIANTS["portuguese"], dryRun="true").json

    assert [(row["action"], row["price"]) for row in preview["items"]] == [
        ("create", "3.50"),
        ("create", "1250.00"),
    ]
    assert (preview["ignoredColumns"], list_products()) == (["SKU"], [])


def test_second_import_updates_only_the_given_values(owner_client):
    post_file(owner_client, CLEAN_FILE)

    result = post_file(owner_client, "name,price\nCAFÉ,4\nwedding cake,").json

    assert (result["createdCount"], result["updatedCount"], result["unchangedCount"]) == (0, 1, 1)
    assert list_products() == [("Café", "4.00", "USD", 12), CLEAN_PRODUCTS[1]]


def test_one_bad_row_saves_nothing(owner_client):
    response = post_file(owner_client, CLEAN_FILE + "Brownie,free,1")

    assert (response.status_code, get_error_fields(response)) == (422, ["B4"])
    assert list_products() == []


def test_each_bad_row_names_its_cell(owner_client, order):
    rows = [
        "Ambiguous;1.250;1",
        "Negative;-3;1",
        "Fraction;3;1,5",
        ";3;1",
        "No price;;1",
        "ambiguous;3;1",
        "Shifted;3;50;1",
        "Lemon tart;28;1",
    ]

    preview = post_file(owner_client, "\n".join(["name;price;stock", *rows]), dryRun="true").json

    assert {error["cell"]: error["message"].split(". ")[0] for error in preview["errors"]} == {
        "B2": "“1.250” is ambiguous: it could be 1250 or 1.25",
        "B3": "“-3” isn't a number of zero or more.",
        "C4": "Stock must be a whole number.",
        "A5": "The name is missing.",
        "B6": "The price is missing.",
        "A7": "Row 2 has the same name.",
        "A8": "This row has more values than the header has columns.",
        "C9": "Unpaid orders have reserved 2",
    }


@pytest.mark.parametrize(
    ("business_currency", "cell", "expected_price"),
    [
        ("MXN", "$250", ("250.00", "MXN")),
        ("BRL", "R$ 1.250,90", ("1250.90", "BRL")),
        ("PEN", "S/. 12.50", ("12.50", "PEN")),
        ("CLP", "$12.500", ("12500", "CLP")),
        ("INR", "₹1,25,000", ("125000.00", "INR")),
        ("USD", "$.50", ("0.50", "USD")),
        ("USD", "3,50 €", ("3.50", "EUR")),
    ],
)
def test_price_is_read_with_its_currency(
    owner_client, business, business_currency, cell, expected_price
):
    update_row(business, currency=business_currency)

    post_file(owner_client, f"name;price\nCake;{cell}")

    assert list_products() == [("Cake", *expected_price, 0)]


def test_shared_sign_of_another_currency_is_refused(owner_client, business):
    update_row(business, currency="EUR")

    assert get_error_fields(post_file(owner_client, "name,price\nCake,$5")) == ["B2"]


def test_workbook_number_is_never_ambiguous(owner_client, business):
    update_row(business, currency="KWD")

    post_file(owner_client, create_spreadsheet([["Name", "Price"], ["Cake", 1.255]]).data)

    assert list_products() == [("Cake", "1.255", "KWD", 0)]


@pytest.mark.parametrize("data", ["name,price\nCoffee,3", "name,price,stock\nCoffee,3,Ilimitado"])
def test_uncounted_product_is_unlimited(owner_client, data):
    assert post_file(owner_client, data).json["items"][0]["unlimited"]


@pytest.mark.parametrize(
    ("data", "expected_text"),
    [
        pytest.param("Cake,28,5", "header row", id="no_header"),
        pytest.param("name,price,unit price\nCake,1,2", "Columns B and C", id="two_prices"),
        pytest.param("name,price\n" + "Cake,1\n" * 20_001, "20,000", id="too_many_rows"),
        pytest.param(create_pdf().data, ".csv or .xlsx", id="other_format"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(owner_client, data, expected_text):
    assert expected_text in post_file(owner_client, data, dryRun="true").json["error"]["message"]
