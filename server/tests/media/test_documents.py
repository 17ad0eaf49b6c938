from datetime import date, time
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import docx
import openpyxl
import pytest
import xlwt
from pypdf import PdfWriter

from dev import sample_media
from dev.sample_media import MENU_TEXT, create_pdf, create_spreadsheet, create_word_document
from shopbell.services.media.documents import read_document
from shopbell.services.media.errors import MediaLimitError, UnreadableMediaError
from shopbell.services.media.file_types import ODS, identify_content

SIZE_ROWS = [("Product", "Small", "Large"), ("Tarta de limón", 18, 28), ("Café", 2, 3)]
SIZE_LINES = ["Tarta de limón, Small: 18, Large: 28", "Café, Small: 2, Large: 3"]
SIZE_CSV = "Product,Small,Large\nTarta de limón,18,28\nCafé,2,3\n"
ODS_CONTENT = """<document-content xmlns:s="urn:oasis:names:tc:opendocument:xmlns:style:1.0"
  xmlns:t="urn:oasis:names:tc:opendocument:xmlns:table:1.0"
  xmlns="urn:oasis:names:tc:opendocument:xmlns:text:1.0">
<s:style s:name="hidden"><s:table-properties t:display="false"/></s:style>
<t:table><t:table-row>
  <t:table-cell><p>Lemon<s/><span>tart</span></p></t:table-cell>
  <t:table-cell t:number-columns-repeated="2"><p>$28.00</p></t:table-cell>
  <t:table-cell t:number-columns-repeated="16381"/>
</t:table-row></t:table>
<t:table t:style-name="hidden">
  <t:table-row><t:table-cell><p>Cost</p></t:table-cell></t:table-row>
</t:table>
</document-content>"""


def read_lines(data, file_name=""):
    return read_document(identify_content(data, file_name), 100_000).splitlines()


def save_bytes(save):
    return sample_media.save_file(save, "", "").data


def encrypt_pdf(user_password):
    writer = PdfWriter(clone_from=BytesIO(create_pdf().data))
    writer.encrypt(user_password, "owner password", algorithm="AES-128")
    return save_bytes(writer.write)


@pytest.mark.parametrize(
    "data",
    [
        SIZE_CSV.encode(),
        SIZE_CSV.encode("utf-8-sig"),
        SIZE_CSV.replace(",", "\t").encode("utf-16"),
        SIZE_CSV.replace(",", ";").replace("\n", "\r\n").encode(),
        SIZE_CSV.replace("\n", "\r").encode(),
        SIZE_CSV.replace("\n", ",,\n,,,,\n\n").encode(),
        ("sep=;\n" + SIZE_CSV.replace(",", " ; ")).encode(),
    ],
    ids=["clean", "BOM", "UTF-16 tabs", "semicolons", "CR", "empty cells", "delimiter line"],
)
def test_csv_variants_give_the_same_lines(data):
    assert read_lines(data, "PRICES.CSV") == SIZE_LINES


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16-le", "utf-16-be"])
def test_byte_order_mark_selects_the_encoding(encoding):
    assert read_lines("\ufeffPiña 2€".encode(encoding), "prices.txt") == ["Piña 2€"]


@pytest.mark.parametrize("encoding", ["cp1252", "cp850", "mac_roman"])
def test_legacy_code_page_is_not_guessed(encoding):
    with pytest.raises(UnreadableMediaError):
        read_lines(SIZE_CSV.encode(encoding), "prices.csv")


def test_title_above_the_header_is_its_own_line():
    text = "Prices, winter\n\n" + SIZE_CSV.replace(",", ";")

    assert read_lines(text.encode(), "prices.csv") == ["Prices, winter", *SIZE_LINES]


def test_rows_above_the_header_get_no_labels():
    text = "Updated by,Ana\n" + SIZE_CSV

    assert read_lines(text.encode(), "prices.csv") == ["Updated by: Ana", *SIZE_LINES]


def test_second_table_does_not_get_the_labels_of_the_first():
    text = SIZE_CSV + "\nZone,Fee,Days\nCentre,5,1"

    assert read_lines(text.encode(), "prices.csv")[2:] == ["Zone: Fee, Days", "Centre: 5, 1"]


def test_text_among_the_amounts_keeps_the_labels():
    text = SIZE_CSV + "Wedding cake,n/a,on request"

    last_line = read_lines(text.encode(), "prices.csv")[-1]

    assert last_line == "Wedding cake, Small: n/a, Large: on request"


def test_amount_in_the_first_column_keeps_its_label():
    lines = read_lines(b"Large,Small,Product\n28,18,Tart\n3,2,Coffee", "prices.csv")

    assert lines[0] == "Large: 28, Small: 18, Product: Tart"


def test_decimal_comma_is_not_a_delimiter():
    assert read_lines(b"Tart;28,50\nCoffee;2,20", "prices.csv") == ["Tart: 28,50", "Coffee: 2,20"]


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ([("Tart", 18, 28), ("Cake", 20, 32)], "Cake: 20, 32"),
        ([("Sunday", "closed", "all day"), ("Monday", "9:00", "17:00")], "Monday: 9:00, 17:00"),
    ],
)
def test_data_row_is_not_detected_as_a_header(rows, expected):
    assert read_lines(create_spreadsheet(rows).data)[1] == expected


def test_spreadsheet_rows_carry_their_column_labels():
    rows = [("Winter prices",), (), *((None, *row) for row in SIZE_ROWS)]

    assert read_lines(create_spreadsheet(rows).data) == ["Winter prices", *SIZE_LINES]


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (0.1 + 0.2, "General", "0.3"),
        (34600111222, "General", "34600111222"),
        (7.5, '"$"#,##0.00', "$7.50"),
        (2.675, "#,##0.00\\ [$€-407]", "2.68 €"),
        (12, '"R$" #,##0.00', "R$12.00"),
        (27.6, '"$"#,##0', "$28"),
        (12, "[$-409]0", "12"),
        (0.15, "0%", "15%"),
        (15, '0"%"', "15%"),
        (15, "0\\%", "15%"),
        (12.5, '_-* #,##0.00\\ _€_-;\\-* #,##0.00\\ _€_-;_-* "-"??\\ _€_-;_-@_-', "12.50"),
        (12.5, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\)', "$12.50"),
        (12.5, '"$"#,##0.00" USD"', "12.50 USD"),
        (12, '0" PCS"', "12"),
        (date(2027, 2, 1), "dd/mm/yyyy", "2027-02-01"),
        (time(9, 30), "h:mm", "09:30"),
    ],
)
def test_cell_is_read_with_its_displayed_value(value, number_format, expected):
    workbook = openpyxl.Workbook()
    workbook.active.cell(1, 1, value).number_format = number_format

    assert read_lines(save_bytes(workbook.save)) == [expected]


def test_hidden_sheet_is_not_read():
    workbook = openpyxl.Workbook()
    workbook.active.append(["Tart", 28])
    costs = workbook.create_sheet("Costs")
    costs.append(["Tart", 9])
    costs.sheet_state = "hidden"

    assert read_lines(save_bytes(workbook.save)) == ["Tart: 28"]


def test_excel_97_workbook_is_read_with_its_displayed_values():
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Prices")
    sheet.write(0, 0, "Tart")
    sheet.write(0, 1, 7.5, xlwt.easyxf(num_format_str='"$"0.00'))
    sheet.write(0, 2, date(2027, 2, 1), xlwt.easyxf(num_format_str="dd/mm/yyyy"))

    assert read_lines(save_bytes(workbook.save)) == ["Tart: $7.50, 2027-02-01"]


def test_open_document_spreadsheet_gives_its_visible_cells():
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("mimetype", ODS)
        archive.writestr("content.xml", ODS_CONTENT)

    assert read_lines(output.getvalue()) == ["Lemon tart: $28.00, $28.00"]


def test_word_document_gives_paragraphs_and_tables_in_order():
    assert read_lines(create_word_document("Prices", SIZE_ROWS).data) == ["Prices", *SIZE_LINES]


def test_word_footer_is_read():
    document = docx.Document()
    document.sections[0].footer.paragraphs[0].text = "Closed on Mondays"

    assert read_lines(save_bytes(document.save)) == ["Closed on Mondays"]


def test_pdf_that_opens_without_a_password_is_read():
    assert read_lines(encrypt_pdf("")) == MENU_TEXT.splitlines()


def test_password_protected_pdf_is_unreadable():
    with pytest.raises(UnreadableMediaError):
        read_lines(encrypt_pdf("secret"))


@pytest.mark.parametrize("create_content", [create_word_document, create_spreadsheet])
def test_archive_over_the_decompressed_limit_is_refused(create_content):
    output = BytesIO(create_content().data)
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("padding.xml", bytes(21 * 2**20))

    with pytest.raises(MediaLimitError, match="decompressed size"):
        read_lines(output.getvalue())


def test_pdf_page_over_the_decompressed_limit_is_refused():
    with pytest.raises(MediaLimitError, match="decompressed page size"):
        read_lines(create_pdf("a" * 3 * 2**20).data)
