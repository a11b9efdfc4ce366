import pytest

from live_updates import publishing

# Changes are sent only after a commit.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def member_resources(member, medication_id, set_clock, monkeypatch):
    """The resources whose changes are published to the member during the test."""
    resources = []

    def collect_change(*, user_ids, resource):
        if member.user.id in user_ids:
            resources.append(resource)

    set_clock("08:30")
    monkeypatch.setattr(publishing, "send_change", collect_change)
    return resources


def test_record_and_undo_are_published(owner, medication_id, member_resources):
    owner.undo_record(owner.record_dose(medication_id))

    assert member_resources == ["doses", "doses"]


def test_new_medication_is_published(owner, member_resources):
    owner.add_medication()

    assert member_resources == ["medications", "doses"]


def test_edit_is_published(owner, medication_id, member_resources):
    owner.edit_medication(medication_id, doseAmount=5)

    assert member_resources == ["medications", "doses"]


def test_deletion_is_published(owner, medication_id, member_resources):
    owner.client.delete(f"/medications/{medication_id}")

    assert member_resources == ["medications", "doses"]
