import pytest

from accounts.tests.factories import UserFactory
from babies.tests.factories import BabyMemberFactory, BabyProfileFactory
from medications.tests.caregiver import Caregiver, get_instant


@pytest.fixture
def set_clock(time_machine):
    """Return a function that takes the arguments of get_instant. The clock starts at 07:00."""

    def move_clock(*args, **kwargs):
        time_machine.move_to(get_instant(*args, **kwargs).timestamp(), tick=False)

    move_clock("07:00")
    return move_clock


@pytest.fixture
def baby(db, set_clock):
    return BabyProfileFactory(user__display_name="Alex")


@pytest.fixture
def owner(create_client, baby):
    return Caregiver(client=create_client(baby.user), user=baby.user, baby=baby)


@pytest.fixture
def member(create_client, baby):
    user = BabyMemberFactory(baby=baby, user__display_name="Sam").user
    return Caregiver(client=create_client(user), user=user, baby=baby)


@pytest.fixture
def other_user(create_client, baby):
    user = UserFactory()
    return Caregiver(client=create_client(user), user=user, baby=baby)


@pytest.fixture
def medication_id(owner):
    """2.5 mL at 08:00 and 20:00, saved today at 07:00."""
    return owner.add_medication()
