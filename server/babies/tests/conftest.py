import pytest


@pytest.fixture
def member_client(create_client, member):
    return create_client(member.user)
