from unittest.mock import ANY

from babies.tests.factories import BabyMemberFactory


def test_a_member_is_listed_by_name_and_without_an_email(baby, member, user_client):
    _, row = user_client.get(f"/babies/{baby.id}/members").json()

    assert row == {
        "id": str(member.id),
        "displayName": "Sam",
        "joinedAt": ANY,
        "isOwner": False,
        "isCurrentUser": False,
    }


def test_the_list_takes_three_queries(baby, user_client, django_assert_num_queries):
    BabyMemberFactory.create_batch(3, baby=baby)

    with django_assert_num_queries(3):
        user_client.get(f"/babies/{baby.id}/members")


def test_removal_ends_access_at_once(baby, member, member_client, user_client):
    user_client.delete(f"/babies/{baby.id}/members/{member.id}")

    assert member_client.get(f"/babies/{baby.id}").status_code == 404


def test_a_member_can_leave(baby, member, member_client):
    member_client.delete(f"/babies/{baby.id}/members/{member.id}")

    assert member_client.get("/babies").json()["results"] == []


def test_the_owner_cannot_leave(baby, user_client):
    response = user_client.delete(f"/babies/{baby.id}/members/{baby.members.get().id}")

    assert response.json()["code"] == "owner_cannot_leave"
