from unittest.mock import patch

import pytest
from django.db.models import FileField

from accounts.models import User
from accounts.tests.factories import PASSWORD
from accounts.tests.related_models import create_all_account_data, list_user_related_models
from babies.tests.factories import BabyMemberFactory, BabyProfileFactory
from core.errors import ApiError
from medications.tests.factories import DoseRecordFactory, MedicationFactory


@pytest.fixture
def delete_account(user_client, django_capture_on_commit_callbacks):
    def post_deletion(password=PASSWORD):
        with django_capture_on_commit_callbacks(execute=True):
            return user_client.post("/auth/delete-account", {"password": password})

    return post_deletion


@pytest.fixture
def account_data(user):
    create_all_account_data(user=user, baby=BabyProfileFactory(user=user))


def count_rows_by_model():
    return {model._meta.label: model._base_manager.count() for model in list_user_related_models()}


def list_files():
    """Return the (storage, name) of each file that a user-related row references."""
    return [
        (field.storage, name)
        for model in list_user_related_models()
        for field in model._meta.fields
        if isinstance(field, FileField)
        for name in model._base_manager.values_list(field.name, flat=True)
        if name
    ]


def test_the_account_data_covers_every_user_related_model(account_data):
    empty_models = [label for label, count in count_rows_by_model().items() if count == 0]

    assert empty_models == [], "Create a row in <app>/tests/account_data.py; see related_models.py"


def test_no_related_row_survives(account_data, delete_account):
    delete_account()

    assert [label for label, count in count_rows_by_model().items() if count > 0] == []


def test_no_file_survives(account_data, delete_account):
    files = list_files()

    delete_account()

    assert files != []
    assert [name for storage, name in files if storage.exists(name)] == []


def test_a_wrong_password_deletes_nothing(account_data, delete_account):
    expected_counts = count_rows_by_model()

    response = delete_account("wrong-password")

    assert list(response.json()["fieldErrors"]) == ["password"]
    assert count_rows_by_model() == expected_counts


def test_a_failed_refund_deletes_nothing(account_data, delete_account):
    expected_counts = count_rows_by_model()
    error = ApiError("The refund failed.", code="refund_failed", status_code=503)

    with patch("accounts.deletion.cancel_unshipped_orders", side_effect=error):
        response = delete_account()

    assert response.status_code == 503
    assert count_rows_by_model() == expected_counts


def test_deleting_the_owner_deletes_the_baby_for_its_members(user, delete_account, create_client):
    member = BabyMemberFactory(baby=BabyProfileFactory(user=user)).user

    delete_account()

    assert create_client(member).get("/babies").json()["results"] == []


def test_deleting_a_member_keeps_their_dose_records_without_the_recorder(user, delete_account):
    baby = BabyMemberFactory(baby=BabyProfileFactory(), user=user).baby
    record = DoseRecordFactory(medication=MedicationFactory(baby=baby), recorded_by=user)

    delete_account()

    record.refresh_from_db()
    assert record.recorded_by is None
    assert list(User.objects.all()) == [baby.user]
