from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import UserFactory
from babies.models import Invitation
from babies.sharing import MAX_INVITATIONS_PER_BABY, MAX_MEMBERS_PER_BABY, create_invitation
from babies.tests.factories import BabyMemberFactory
from core.tests.concurrency import run_concurrently


@pytest.fixture
def invitations_path(baby):
    return f"/babies/{baby.id}/invitations"


@pytest.fixture
def code(user_client, invitations_path):
    return user_client.post(invitations_path).json()["code"]


@pytest.fixture
def invitee_client(create_client):
    return create_client(UserFactory())


def accept_code(client, code):
    return client.post("/invitations/accept", {"code": code})


def test_accepting_adds_the_baby_to_the_invitees_list(baby, code, invitee_client):
    accept_code(invitee_client, code)

    (row,) = invitee_client.get("/babies").json()["results"]
    assert (row["id"], row["isOwner"], row["isShared"]) == (str(baby.id), False, True)


def test_the_code_is_not_stored(code):
    assert code[:5] not in str(Invitation.objects.values_list("code_hash").get())


def test_the_code_ignores_case_spaces_and_dashes(code, invitee_client):
    assert accept_code(invitee_client, f" {code.lower().replace('-', ' – ')}.").status_code == 200


def test_the_code_works_once(code, invitee_client, create_client):
    accept_code(invitee_client, code)

    assert accept_code(create_client(UserFactory()), code).json()["code"] == "invalid_code"


@pytest.mark.django_db(transaction=True)
def test_only_one_of_several_concurrent_invitees_joins(code, create_client):
    clients = [create_client(UserFactory()) for _ in range(4)]

    responses = run_concurrently(*[partial(accept_code, client, code) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("hours", "expected_status"), [(47, 200), (48, 400)])
def test_the_code_expires_after_48_hours(
    code, invitee_client, time_machine, hours, expected_status
):
    time_machine.move_to(timezone.now() + timedelta(hours=hours))

    assert accept_code(invitee_client, code).status_code == expected_status


def test_an_existing_member_does_not_use_up_the_code(code, user_client, invitee_client):
    assert accept_code(user_client, code).json()["code"] == "already_member"
    assert accept_code(invitee_client, code).status_code == 200


def test_a_cancelled_code_is_refused(code, user_client, invitee_client, invitations_path):
    (invitation,) = user_client.get(invitations_path).json()

    user_client.delete(f"{invitations_path}/{invitation['id']}")

    assert accept_code(invitee_client, code).status_code == 400


def test_a_removed_member_cannot_return_with_an_earlier_code(
    baby, code, member, member_client, user_client
):
    user_client.delete(f"/babies/{baby.id}/members/{member.id}")

    assert accept_code(member_client, code).status_code == 400


def test_the_list_omits_expired_invitations(code, user_client, invitations_path, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=48))

    assert user_client.get(invitations_path).json() == []


def test_the_list_takes_three_queries(
    baby, user_client, invitations_path, django_assert_num_queries
):
    for _ in range(3):
        create_invitation(baby_id=baby.id)

    with django_assert_num_queries(3):
        user_client.get(invitations_path)


def test_refuses_an_invitation_beyond_the_maximum(baby, user_client, invitations_path):
    for _ in range(MAX_INVITATIONS_PER_BABY):
        create_invitation(baby_id=baby.id)

    assert user_client.post(invitations_path).json()["code"] == "too_many_invitations"


def test_refuses_a_member_beyond_the_maximum(baby, code, invitee_client):
    BabyMemberFactory.create_batch(MAX_MEMBERS_PER_BABY - 1, baby=baby)

    assert accept_code(invitee_client, code).json()["code"] == "too_many_members"


def test_cleanup_deletes_expired_invitations(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=48))

    delete_expired_credentials()

    assert not Invitation.objects.exists()
