from io import BytesIO

import pytest
from openpyxl import load_workbook

from shopbell.channels.meta.whatsapp.adapter import SIGNUP_PAGE_PATH
from shopbell.models.channel import Provider
from tests.support.api_client import set_language
from tests.support.connections import ConnectionFlow
from tests.support.factories import ContactFactory, ProductFactory
from tests.support.orders import post_order


@pytest.fixture
def spanish_client(owner_client):
    set_language(owner_client, "es-MX")
    return owner_client


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("es-MX", "Vuelve a iniciar sesión."),
        ("ES-419", "Vuelve a iniciar sesión."),
        ("es-DE,en;q=0.5", "Vuelve a iniciar sesión."),
        ("fr,es;q=0.8,en;q=0.5", "Vuelve a iniciar sesión."),
        ("es;q=0", "Please sign in again."),
        ("fr-FR", "Please sign in again."),
        ("../es, *", "Please sign in again."),
        ("", "Please sign in again."),
    ],
)
def test_accept_language_selects_the_message(client, header, expected):
    error = client.get("/api/v1/business", headers={"Accept-Language": header}).json["error"]

    assert (error["code"], error["message"]) == ("unauthorized", expected)


def test_field_messages_are_translated(spanish_client):
    response = spanish_client.post("/api/v1/auth/register", json={"email": "a", "password": "b"})

    assert response.json["error"]["details"] == [
        {"field": "email", "message": "Escribe un correo, como tu@tunegocio.com."},
        {"field": "password", "message": "Usa al menos 8 caracteres."},
    ]


def test_http_error_is_translated(spanish_client):
    response = spanish_client.delete("/api/v1/business")

    assert response.json["error"]["message"] == "Esa acción no está disponible aquí."


@pytest.mark.parametrize(("header", "expected"), [("es-MX", "12,000"), ("es-AR", "12.000")])
def test_refusal_formats_its_number_for_the_region(business, owner_client, header, expected):
    product = ProductFactory(business=business, stock=12_000, reserved=12_000)
    set_language(owner_client, header)

    response = owner_client.patch(f"/api/v1/products/{product.id}", json={"stock": 1})

    assert response.json["error"]["message"].startswith(f"Hay {expected} en reserva")


def test_product_name_in_a_refusal_stays_text(business, spanish_client):
    product = ProductFactory(business=business, name="Pan {count}", stock=1)

    response = post_order(spanish_client, product, status="paid", qty=2)

    assert response.json["error"]["message"] == "Pan {count}: solo hay 1 en stock."


def test_reset_mail_has_the_language_of_its_request(spanish_client, worker, simulator):
    email = spanish_client.get("/api/v1/account").json["email"]

    spanish_client.post("/api/v1/auth/password-reset-codes", json={"email": email})
    worker.run_queued_tasks()

    assert simulator.state.mail[-1].body.startswith("Tu código es")


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/connections/google/callback/", "Este enlace venció"),
        ("/meta/data-deletion/status", "No encontramos esta solicitud"),
        (f"{SIGNUP_PAGE_PATH}?state=1", "Facebook no cargó"),
    ],
)
def test_browser_page_is_translated(spanish_client, path, expected):
    page = spanish_client.get(path).text

    assert '<html lang="es">' in page
    assert expected in page


def test_contact_export_is_translated(business, spanish_client):
    ContactFactory(business=business, channel__provider=Provider.WEBSITE)

    with spanish_client.get("/api/v1/contacts/export") as response:
        headers, row = load_workbook(BytesIO(response.data))["Contactos"].values

    assert row[headers.index("Canal")] == "Sitio web"


@pytest.mark.parametrize(
    ("list_name", "value", "expected"),
    [
        ("languages", "en", "Inglés"),
        ("timeZones", "America/Mexico_City", "Ciudad de México"),
        ("currencies", "MXN", "Peso mexicano"),
    ],
)
def test_locale_option_is_translated(spanish_client, list_name, value, expected):
    options = spanish_client.get("/api/v1/locale-options").json[list_name]

    assert {option["value"]: option["label"] for option in options}[value] == expected


def test_telegram_instructions_have_the_language_of_the_app(spanish_client, worker, simulator):
    service = simulator.services["telegram"]
    account = service.create_account("Lemon Tree")

    ConnectionFlow(spanish_client, service, account, worker).authorize_connection()

    assert account.details["confirmation_text"].startswith("Faltan dos pasos")


def test_overlap_names_the_weekday(spanish_client):
    hours = [{"weekday": 2, "start": start, "end": "18:00"} for start in ("09:00", "10:00")]

    response = spanish_client.put("/api/v1/availability", json={"items": hours})

    assert response.json["error"]["message"] == "Tus horarios del miércoles se superponen."
