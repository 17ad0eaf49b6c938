import pytest

from tests.support.api_client import get_error_fields
from tests.support.appointments import TUESDAY, create_walk_in, list_slot_times, patch_appointment

SERVICE = {"name": "Beard trim", "durationMin": 20, "price": "12.5"}


def put_hours(owner_client, *ranges, **fields):
    items = [{"weekday": 1, "start": start, "end": end} | fields for start, end in ranges]
    return owner_client.put("/api/v1/availability", json={"items": items})


def test_service_uses_the_currency_of_the_business(owner_client):
    owner_client.post("/api/v1/services", json=SERVICE)

    [service] = owner_client.get("/api/v1/services").json["items"]
    assert (service["price"], service["currency"]) == ("12.50", "USD")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": "HAIRCUT"}, "name"),
        ({"durationMin": 0}, "durationMin"),
        ({"price": "0", "prepaid": True}, "price"),
    ],
)
def test_invalid_service_is_refused(owner_client, service, fields, expected_field):
    response = owner_client.post("/api/v1/services", json=SERVICE | fields)

    assert get_error_fields(response) == [expected_field]


def test_appointment_keeps_the_values_of_its_changed_and_deleted_service(owner_client, service):
    appointment = create_walk_in(owner_client, service)
    path = f"/api/v1/services/{service.id}"
    assert owner_client.patch(path, json={"durationMin": 90, "price": "99"}).status_code == 200
    assert owner_client.delete(path).status_code == 204

    result = patch_appointment(owner_client, appointment, start=f"{TUESDAY}T14:00").json

    assert (result["serviceName"], result["price"]) == ("Haircut", "25.00")
    assert result["end"] == f"{TUESDAY}T14:30:00Z"


def test_service_and_buffer_fit_each_range(owner_client, service):
    put_hours(owner_client, ("09:00", "10:00"), ("23:00", "24:00"), bufferMin=15)

    assert list_slot_times(owner_client, service) == ["09:00", "09:15", "23:00", "23:15"]


@pytest.mark.parametrize(
    ("ranges", "expected_field"),
    [
        ([("12:00", "14:00"), ("09:00", "12:30")], "items.0.start"),
        ([("22:00", "02:00")], "items.0.end"),
        ([("09:00Z", "10:00")], "items.0.start"),
    ],
)
def test_invalid_hours_leave_the_saved_hours_unchanged(owner_client, ranges, expected_field):
    response = put_hours(owner_client, *ranges)

    assert get_error_fields(response) == [expected_field]
    assert len(owner_client.get("/api/v1/availability").json["items"]) == 7


def test_time_off_blocks_slots_until_it_is_deleted(owner_client, service):
    period = {"start": f"{TUESDAY}T09:30", "end": f"{TUESDAY}T16:30"}
    time_off = owner_client.post("/api/v1/time-off", json=period).json
    assert list_slot_times(owner_client, service) == ["09:00", "16:30"]

    owner_client.delete(f"/api/v1/time-off/{time_off['id']}")

    assert "12:00" in list_slot_times(owner_client, service)


def test_time_off_reports_the_appointments_inside_it(owner_client, service):
    create_walk_in(owner_client, service)
    period = {"start": f"{TUESDAY}T00:00", "end": "2030-03-06T00:00"}

    assert owner_client.post("/api/v1/time-off", json=period).json["appointmentCount"] == 1
