import pytest

from shopbell.services.customers.identifiers import normalize_identifier


@pytest.mark.parametrize(
    ("typed", "region", "from_provider"),
    [
        ("+55 11 98765-4321", None, "+551187654321"),
        ("(11) 98765-4321", "BR", "+551187654321"),
        ("+52 55 1234 5678", None, "+5215512345678"),
        ("55 1234 5678", "MX", "5215512345678"),
        ("+54 11 2345-6789", None, "+5491123456789"),
        ("011 15-2345-6789", "AR", "+5491123456789"),
        ("0034 612 345 678", "US", "+34612345678"),
        ("34612345678", "US", "+34612345678"),
        ("\u202a+1 (202) 555\u20110114\u202c", None, "+12025550114"),
        ("https://wa.me/34612345678", None, "+34612345678"),
        ("@Dan.Okafor", None, "dan.okafor"),
        ("https://www.instagram.com/Dan.Okafor/?igsh=abc", None, "dan.okafor"),
        ("tiktok.com/@dan.okafor", None, "dan.okafor"),
        ("https://www.ebay.com/usr/dan_o", None, "dan_o"),
        ("facebook.com/profile.php?id=100012345678901", None, "100012345678901"),
    ],
)
def test_typed_spelling_matches_the_providers(typed, region, from_provider):
    assert normalize_identifier(typed, region) == normalize_identifier(from_provider)


def test_brazilian_landline_gets_no_ninth_digit():
    assert normalize_identifier("+55 11 3456-7890") == "+551134567890"


def test_percent_encoded_nul_in_a_profile_url_is_removed():
    assert normalize_identifier("facebook.com/profile.php?id=ana%00") == "ana"
