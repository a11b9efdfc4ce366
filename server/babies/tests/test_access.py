import pytest

from accounts.tests.factories import UserFactory
from babies.sharing import create_invitation
from babies.tests.factories import BabyProfileFactory

MEMBER_REQUESTS = [
    ("get", "/babies/{baby}"),
    ("patch", "/babies/{baby}"),
    ("get", "/babies/{baby}/members"),
]
OWNER_REQUESTS = [
    ("delete", "/babies/{baby}"),
    ("delete", "/babies/{baby}/members/{owner_membership}"),
    ("get", "/babies/{baby}/invitations"),
    ("post", "/babies/{baby}/invitations"),
    ("delete", "/babies/{baby}/invitations/{invitation}"),
]


@pytest.fixture
def path_ids(baby):
    return {
        "baby": baby.id,
        "owner_membership": baby.members.get(user=baby.user).id,
        "invitation": create_invitation(baby_id=baby.id)[0].id,
    }


@pytest.mark.parametrize(("method", "path"), MEMBER_REQUESTS + OWNER_REQUESTS)
def test_another_user_gets_404(create_client, path_ids, method, path):
    client = create_client(UserFactory())

    assert getattr(client, method)(path.format(**path_ids)).status_code == 404


@pytest.mark.parametrize(("method", "path"), MEMBER_REQUESTS)
def test_a_member_reads_and_edits(member_client, path_ids, method, path):
    assert getattr(member_client, method)(path.format(**path_ids)).status_code == 200


@pytest.mark.parametrize(("method", "path"), OWNER_REQUESTS)
def test_a_member_cannot_act_as_the_owner(member_client, path_ids, method, path):
    assert getattr(member_client, method)(path.format(**path_ids)).status_code == 403


@pytest.mark.parametrize("path", ["members/{owner_membership}", "invitations/{invitation}"])
def test_a_row_cannot_be_deleted_through_another_baby(create_client, path_ids, path):
    other_baby = BabyProfileFactory()

    response = create_client(other_baby.user).delete(
        f"/babies/{other_baby.id}/{path.format(**path_ids)}"
    )

    assert response.status_code == 404


def test_a_member_cannot_take_ownership(member, member_client, baby):
    response = member_client.patch(
        f"/babies/{baby.id}", {"userId": member.user_id, "isOwner": True}
    )

    assert response.json()["userId"] == str(baby.user_id)


def test_creating_with_the_id_of_another_users_baby_changes_nothing(create_client, baby):
    body = {"id": baby.id, "nickname": "Other", "birthDate": "2026-06-01", "timeZone": "UTC"}

    response = create_client(UserFactory()).post("/babies", body)

    baby.refresh_from_db()
    assert (response.status_code, baby.nickname, baby.members.count()) == (404, "Bean", 1)


def test_a_member_does_not_see_the_owners_other_babies(user, baby, member_client):
    BabyProfileFactory(user=user, nickname="Twin")

    assert [row["id"] for row in member_client.get("/babies").json()["results"]] == [str(baby.id)]
