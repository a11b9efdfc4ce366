import pytest

from babies.tests.factories import BabyMemberFactory, BabyProfileFactory


@pytest.fixture
def baby(user):
    return BabyProfileFactory(user=user)


@pytest.fixture
def member(baby):
    return BabyMemberFactory(baby=baby, user__display_name="Sam")


@pytest.fixture
def member_client(create_client, member):
    return create_client(member.user)
