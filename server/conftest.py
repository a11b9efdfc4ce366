import pytest
from django.contrib.auth.models import Group
from django.test import Client
from rest_framework.test import APIClient

from accounts.sessions import create_session
from accounts.tests.factories import UserFactory
from babies.tests.factories import BabyMemberFactory, BabyProfileFactory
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
def baby(user):
    return BabyProfileFactory(user=user)


@pytest.fixture
def member(baby):
    return BabyMemberFactory(baby=baby, user__display_name="Sam")


@pytest.fixture
def create_staff_client(db):
    """Return a function that starts the admin session of a new member of a group."""

    def create_group_member_client(group_name):
        staff_user = UserFactory(is_staff=True)
        staff_user.groups.add(Group.objects.get(name=group_name))
        client = Client()
        client.force_login(staff_user)
        return client

    return create_group_member_client


@pytest.fixture
def editor_client(create_staff_client):
    return create_staff_client(CONTENT_EDITOR_GROUP)
