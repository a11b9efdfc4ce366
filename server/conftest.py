import pytest
from django.contrib.auth.models import Group
from django.test import Client
from rest_framework.test import APIClient

from accounts.sessions import create_session
from accounts.tests.factories import UserFactory
from core.staff_groups import CONTENT_EDITOR_GROUP

# These start their own services, so they run only when named: see `npm run test:faults`.
collect_ignore = ["system_tests"]


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    """Return a function that signs a user in on a new device."""

    def create_signed_in_client(user):
        _, token = create_session(user=user)
        return APIClient(headers={"Authorization": f"Bearer {token}"})

    return create_signed_in_client


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def editor_client(db):
    """An admin session of a member of the Content editor group."""
    editor = UserFactory(is_staff=True)
    editor.groups.add(Group.objects.get(name=CONTENT_EDITOR_GROUP))
    client = Client()
    client.force_login(editor)
    return client
