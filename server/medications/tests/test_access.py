import pytest

from babies.models import BabyMember
from babies.tests.factories import BabyProfileFactory
from medications.models import DoseRecord, Medication
from medications.tests.caregiver import Caregiver

REQUESTS = {
    "list medications": lambda caregiver, record: caregiver.get_date_range("/medications"),
    "list events": lambda caregiver, record: caregiver.get_date_range("/dose-events"),
    "list records": lambda caregiver, record: caregiver.get_date_range("/dose-records"),
    "create medication": lambda caregiver, record: caregiver.post_medication(),
    "read medication": lambda caregiver, record: caregiver.client.get(
        f"/medications/{record.medication_id}"
    ),
    "change medication": lambda caregiver, record: caregiver.client.patch(
        f"/medications/{record.medication_id}", {"doseAmount": 5}
    ),
    "delete medication": lambda caregiver, record: caregiver.client.delete(
        f"/medications/{record.medication_id}"
    ),
    "read history": lambda caregiver, record: caregiver.client.get(
        f"/medications/{record.medication_id}/history"
    ),
    "create record": lambda caregiver, record: caregiver.post_record(record.medication_id),
    "undo record": lambda caregiver, record: caregiver.client.delete(f"/dose-records/{record.id}"),
}

for_each_request = pytest.mark.parametrize(
    "send_request", list(REQUESTS.values()), ids=list(REQUESTS)
)


@pytest.fixture
def record(owner, medication_id, set_clock):
    set_clock("08:30")
    return DoseRecord.objects.get(id=owner.record_dose(medication_id))


def read_tables():
    return list(Medication.objects.values()), list(DoseRecord.objects.values())


@for_each_request
def test_guest_gets_401(guest_client, baby, record, send_request):
    guest = Caregiver(client=guest_client, user=None, baby=baby)

    assert send_request(guest, record).status_code == 401


@for_each_request
def test_other_user_gets_404_and_changes_nothing(other_user, record, send_request):
    expected_tables = read_tables()

    assert send_request(other_user, record).status_code == 404
    assert read_tables() == expected_tables


@for_each_request
def test_member_has_access(member, record, send_request):
    assert send_request(member, record).status_code in {200, 201, 204}


@for_each_request
def test_removed_member_gets_404(member, record, send_request):
    BabyMember.objects.filter(user=member.user).delete()

    assert send_request(member, record).status_code == 404


def test_unfiltered_list_omits_medications_of_other_users(other_user, medication_id):
    assert other_user.client.get("/medications").json()["results"] == []


def test_medication_id_of_another_user_is_not_returned(other_user, medication_id):
    other_user.baby = BabyProfileFactory(user=other_user.user)

    assert other_user.post_medication(id=medication_id).status_code == 404


def test_record_id_of_another_user_is_not_returned(other_user, record):
    other_user.baby = BabyProfileFactory(user=other_user.user)

    assert other_user.post_record(other_user.add_medication(), id=record.id).status_code == 404
