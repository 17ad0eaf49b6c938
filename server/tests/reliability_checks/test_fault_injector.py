import pytest
from werkzeug.test import Client

from dev.simulator.faults import FaultInjector, RequestFault

COMPLETION_REQUEST = {"model": "simulated", "messages": [{"role": "user", "content": "Hello"}]}


def list_status_codes(simulator, fault, cycle_length, request_count, service_name="model"):
    injector = FaultInjector(
        simulator.app,
        {service_name: simulator.services[service_name]},
        faults=[fault],
        cycle_length=cycle_length,
        stall_seconds=0,
        seed=1,
    )
    return [
        Client(injector).post("/model/v1/chat/completions", json=COMPLETION_REQUEST).status_code
        for _ in range(request_count)
    ]


def test_fault_occurs_once_in_each_cycle(simulator):
    status_codes = list_status_codes(simulator, RequestFault.STATUS_429, 5, request_count=10)

    assert (status_codes[:5].count(429), status_codes[5:].count(429)) == (1, 1)


def test_other_services_get_no_fault(simulator):
    assert list_status_codes(simulator, RequestFault.STATUS_500, 1, 1, "whatsapp") == [200]


@pytest.mark.parametrize(
    ("fault", "processed_count"),
    [(RequestFault.TIMEOUT_BEFORE_PROCESSING, 0), (RequestFault.TIMEOUT_AFTER_PROCESSING, 1)],
)
def test_timeout_hides_whether_the_request_was_processed(simulator, fault, processed_count):
    assert list_status_codes(simulator, fault, cycle_length=1, request_count=1) == [504]
    assert len(simulator.services["model"].requests) == processed_count
