import pytest
from django.contrib import admin
from django.contrib.auth.models import Group
from django.urls import reverse

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.related_models import list_user_related_models
from core.staff_groups import CONTENT_EDITOR_GROUP

STAFF_URL = "/admin/accounts/staffaccount/"


@pytest.fixture
def superuser_client(db, client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def list_registered_user_models():
    related_models = list_user_related_models()
    return [model for model in admin.site._registry if model._meta.concrete_model in related_models]


def add_staff_account(client, email, **fields):
    body = {"email": email, "password1": PASSWORD, "password2": PASSWORD, **fields}
    return client.post(f"{STAFF_URL}add/", body, follow=True)


def test_only_staff_accounts_and_orders_are_registered():
    labels = {model._meta.label for model in list_registered_user_models()}

    assert labels <= {"accounts.StaffAccount", "store.Order"}


def test_an_editor_can_open_no_user_related_model(editor_client):
    urls = [
        reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")
        for model in list_registered_user_models()
    ]

    assert {editor_client.get(url).status_code for url in urls} == {403}


def test_a_superuser_creates_an_editor(superuser_client):
    group = Group.objects.get(name=CONTENT_EDITOR_GROUP)

    add_staff_account(superuser_client, "Editor@Example.com", groups=[group.pk])

    editor = User.objects.get(email="editor@example.com", is_staff=True, groups=group)
    assert editor.check_password(PASSWORD)


def test_a_registered_email_is_a_form_error(superuser_client, user):
    response = add_staff_account(superuser_client, user.email.upper())

    assert "email" in response.context["adminform"].form.errors


def test_a_superuser_deactivates_a_staff_account(superuser_client):
    editor = UserFactory(is_staff=True)

    superuser_client.post(f"{STAFF_URL}{editor.pk}/change/", {"email": editor.email})

    editor.refresh_from_db()
    assert not editor.is_active


def test_the_list_omits_caregivers(superuser_client, user):
    editor = UserFactory(is_staff=True)

    page = superuser_client.get(STAFF_URL).text

    assert editor.email in page
    assert user.email not in page


def test_a_superuser_cannot_set_a_caregivers_password(superuser_client, user):
    assert superuser_client.get(f"{STAFF_URL}{user.pk}/password/").status_code == 404
