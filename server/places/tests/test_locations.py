import pytest

pytestmark = pytest.mark.usefixtures("gazetteer")


@pytest.fixture
def resolve_text(guest_client):
    return lambda text: guest_client.get("/locations", {"q": text}).json()


def list_choices(resolution):
    assert resolution["location"] is None
    return [choice["label"] for choice in resolution["choices"]]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("austin tx", "Austin, TX"),
        ("Austin, Texas", "Austin, TX"),
        ("Austin, MN", "Austin, MN"),
        ("St. Louis, MO", "Saint Louis, MO"),
        ("Saint Louis", "Saint Louis, MO"),
        (" 02134 ", "Allston, MA 02134"),
        ("00901", "San Juan, PR 00901"),
        ("Mayagüez, Puerto Rico", "Mayaguez, PR"),
        ("Washington, D.C.", "Washington, DC"),
        ("Charleston West Virginia", "Charleston, WV"),
        ("Winston-Salem", "Winston Salem, NC"),
        ("O’Fallon IL", "O Fallon, IL"),
        ("Queens NY", "Queens, NY"),
        ("NYC", "New York, NY"),
        ("100 Main St, Austin, TX 78701, USA", "Austin, TX 78701"),
    ],
)
def test_text_resolves_to_one_location(resolve_text, text, expected_label):
    assert resolve_text(text)["location"]["label"] == expected_label


def test_city_has_coordinates_near_its_center(resolve_text):
    location = resolve_text("Seattle, WA")["location"]

    assert (location["lat"], location["lng"]) == pytest.approx((47.61, -122.33), abs=0.05)


def test_ambiguous_city_offers_choices_largest_first(resolve_text):
    assert list_choices(resolve_text("Portland"))[:2] == ["Portland, OR", "Portland, ME"]


@pytest.mark.parametrize(
    ("text", "expected_first_choice"),
    [("Texas", "Houston, TX"), ("tx", "Houston, TX"), ("Puerto Rico", "San Juan, PR")],
)
def test_state_offers_its_largest_cities(resolve_text, text, expected_first_choice):
    assert list_choices(resolve_text(text))[0] == expected_first_choice


def test_name_of_both_state_and_city_offers_both(resolve_text):
    assert list_choices(resolve_text("Washington"))[:2] == ["Washington, DC", "Seattle, WA"]


def test_city_name_can_end_with_state_name(resolve_text):
    assert "Port Washington, NY" in list_choices(resolve_text("Port Washington"))


@pytest.mark.parametrize(
    ("text", "expected_first_choice"),
    [("san fran", "San Francisco, CA"), ("Pheonix", "Phoenix, AZ"), ("Austn TX", "Austin, TX")],
)
def test_inexact_name_is_only_suggested(resolve_text, text, expected_first_choice):
    assert list_choices(resolve_text(text))[0] == expected_first_choice


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1234", "invalid_zip"),
        ("123456", "invalid_zip"),
        ("78701-1234", "invalid_zip"),
        ("00000", "unknown_zip"),
        # A military zip code has no position.
        ("09001", "unknown_zip"),
        ("Qwxzy", "unknown_location"),
        ("???", "unknown_location"),
    ],
)
def test_unresolvable_text_is_refused(resolve_text, text, expected_code):
    assert resolve_text(text)["code"] == expected_code
