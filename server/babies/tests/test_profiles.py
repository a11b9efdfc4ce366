import uuid
from datetime import UTC, datetime

import pytest

from babies.models import BabyProfile
from babies.profiles import MAX_BABIES_PER_USER
from babies.tests.factories import BabyProfileFactory
from core.tests.concurrency import run_concurrently
from medications.models import DoseEvent, Medication
from medications.tests.account_data import create_account_data

BODY = {"nickname": "Bean", "birthDate": "2026-06-01", "weightKg": 8, "timeZone": "America/Chicago"}


def create_baby(client, **fields):
    return client.post("/babies", {**BODY, **fields})


def test_creates_a_profile_that_the_user_owns(user, user_client):
    baby_id = create_baby(user_client).json()["id"]

    expected = {**BODY, "id": baby_id, "userId": str(user.id), "isOwner": True, "isShared": False}
    assert user_client.get("/babies").json()["results"] == [expected]


@pytest.mark.parametrize("nickname", ["B", "小明", "نور", "अर्जुन", "O’Neil <b>", "👶" * 30])
def test_accepts_a_nickname_in_any_script(user_client, nickname):
    assert create_baby(user_client, nickname=nickname).json()["nickname"] == nickname


def test_counts_a_letter_and_its_combining_accent_as_one_character(user_client):
    assert create_baby(user_client, nickname="e\u0301" * 30).json()["nickname"] == "é" * 30


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *[("nickname", value) for value in ["", "  ", "\u200b", "a" * 31, "a\0"]],
        *[("birthDate", value) for value in ["0001-01-01", "9999-12-31", "2026-02-30", None]],
        *[("weightKg", value) for value in [0, -1, 0.29, 40.01, 10**400, "NaN", "1e999999"]],
        *[("timeZone", value) for value in ["", "America", "../UTC", "localtime"]],
    ],
    ids=lambda value: repr(value)[:20],
)
def test_refuses_an_invalid_value(user_client, field, value):
    assert list(create_baby(user_client, **{field: value}).json()["fieldErrors"]) == [field]


def test_refuses_a_weight_in_grams_and_names_the_unit(user_client):
    response = create_baby(user_client, weightKg=3300)

    assert response.json()["fieldErrors"] == {"weightKg": ["Enter a weight between 0.3 and 40 kg."]}


@pytest.mark.parametrize(("weight_kg", "expected"), [(7.99456552, 7.995), (None, None)])
def test_stores_the_weight_to_the_gram(user_client, weight_kg, expected):
    assert create_baby(user_client, weightKg=weight_kg).json()["weightKg"] == expected


@pytest.mark.parametrize(("time_zone", "expected_status"), [("Pacific/Guam", 201), ("UTC", 400)])
def test_the_future_begins_in_the_babys_time_zone(
    user, create_client, time_machine, time_zone, expected_status
):
    time_machine.move_to(datetime(2027, 1, 9, 20, tzinfo=UTC))

    response = create_baby(create_client(user), birthDate="2027-01-10", timeZone=time_zone)

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_repeated_requests_with_one_id_create_one_profile(user_client):
    baby_id = uuid.uuid4()

    responses = run_concurrently(*[lambda: create_baby(user_client, id=baby_id)] * 3)

    assert {response.status_code for response in responses} == {201}
    assert BabyProfile.objects.count() == 1


def test_refuses_a_profile_beyond_the_maximum(user, user_client):
    BabyProfileFactory.create_batch(MAX_BABIES_PER_USER, user=user)

    assert create_baby(user_client).json()["code"] == "too_many_babies"
    assert BabyProfile.objects.count() == MAX_BABIES_PER_USER


def test_the_list_takes_two_queries(user, user_client, django_assert_num_queries):
    BabyProfileFactory.create_batch(3, user=user)

    with django_assert_num_queries(2):
        user_client.get("/babies")


def test_an_update_changes_only_the_given_fields(user_client):
    baby = create_baby(user_client).json()

    response = user_client.patch(f"/babies/{baby['id']}", {"weightKg": 8.5})

    assert response.json() == {**baby, "weightKg": 8.5}


def test_an_update_refuses_a_future_birth_date(user_client, baby):
    response = user_client.patch(f"/babies/{baby.id}", {"birthDate": "2999-01-01"})

    assert list(response.json()["fieldErrors"]) == ["birthDate"]


def test_deletion_removes_the_medications_doses_and_photos(
    user, user_client, baby, django_capture_on_commit_callbacks
):
    create_account_data(user=user, baby=baby)
    photo = Medication.objects.get().pill_photo

    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete(f"/babies/{baby.id}")

    assert (Medication.objects.count(), DoseEvent.objects.count()) == (0, 0)
    assert not photo.storage.exists(photo.name)
