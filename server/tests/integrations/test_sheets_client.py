import json
from io import BytesIO
from unittest.mock import Mock

import pytest
import requests

from shopbell.channels.errors import PermanentProviderError
from shopbell.integrations.google.sheets import SheetsClient


def find_forbidden_spreadsheet(**error_fields):
    body = {"error": {"code": 403, "status": "PERMISSION_DENIED", **error_fields}}
    response = requests.Response()
    response.status_code = 403
    response.raw = BytesIO(json.dumps(body).encode())
    return SheetsClient(Mock(send_request=Mock(return_value=response))).find_spreadsheet("1")


@pytest.mark.parametrize("error_fields", [{}, {"errors": [{"reason": "forbidden"}]}])
def test_spreadsheet_without_access_counts_as_missing(error_fields):
    assert find_forbidden_spreadsheet(**error_fields) is None


@pytest.mark.parametrize("reason", ["SERVICE_DISABLED", "ACCESS_TOKEN_SCOPE_INSUFFICIENT"])
def test_refusal_of_the_project_or_token_is_an_error(reason):
    with pytest.raises(PermanentProviderError):
        find_forbidden_spreadsheet(details=[{"reason": reason}])
