import pytest

from health_log.models import HealthLogEntry
from health_log.tests.factories import TemperatureEntryFactory

PATH = "/health-log-entries"


@pytest.fixture
def removed_member_client(create_client, member):
    member.delete()
    return create_client(member.user)


def test_guest_cannot_list_entries(guest_client, baby):
    assert guest_client.get(PATH, {"babyId": baby.id}).status_code == 401


def test_non_member_cannot_list_entries(removed_member_client, entry):
    assert removed_member_client.get(PATH, {"babyId": entry.baby_id}).status_code == 404


def test_non_member_cannot_create_an_entry(removed_member_client, body):
    response = removed_member_client.post(PATH, body)

    assert response.status_code == 404
    assert not HealthLogEntry.objects.exists()


def test_non_member_cannot_delete_an_entry(removed_member_client, entry):
    response = removed_member_client.delete(f"{PATH}/{entry.id}")

    assert response.status_code == 404
    assert not HealthLogEntry.objects.get().is_deleted


def test_non_member_cannot_restore_an_entry(removed_member_client, baby):
    entry = TemperatureEntryFactory(baby=baby, is_deleted=True)

    response = removed_member_client.post(f"{PATH}/{entry.id}/restore")

    assert response.status_code == 404
    assert HealthLogEntry.objects.get().is_deleted


def test_id_of_another_familys_entry_does_not_return_it(user_client, body):
    other_entry = TemperatureEntryFactory()

    assert user_client.post(PATH, body | {"id": str(other_entry.id)}).status_code == 404
