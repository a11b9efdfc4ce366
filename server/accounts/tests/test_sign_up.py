import pytest

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory


def sign_up(client, **fields):
    return client.post(
        "/auth/sign-up", {"email": "alex@example.com", "password": PASSWORD, **fields}
    )


def test_returns_a_token_that_authenticates_the_new_user(guest_client):
    body = sign_up(guest_client).json()

    response = guest_client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert response.json() == body["user"]


def test_normalizes_the_case_and_surrounding_spaces_of_the_email(guest_client):
    response = sign_up(guest_client, email="  Alex@Example.COM\u00a0")

    assert response.json()["user"]["email"] == "alex@example.com"


def test_refuses_a_registered_email_in_another_case(guest_client):
    UserFactory(email="alex@example.com")

    response = sign_up(guest_client, email="ALEX@example.com")

    assert (response.status_code, response.json()["code"]) == (400, "email_taken")


@pytest.mark.parametrize(
    "email",
    ["", "alex", "a b@example.com", "a\0@example.com", None, [], "a" * 300 + "@example.com"],
)
def test_refuses_an_invalid_email(guest_client, email):
    assert list(sign_up(guest_client, email=email).json()["fieldErrors"]) == ["email"]


@pytest.mark.parametrize(
    "password", ["short", "password123", "8429175306", "alex@example.com", "x" * 257]
)
def test_refuses_a_weak_or_oversized_password(guest_client, password):
    response = sign_up(guest_client, password=password)

    assert list(response.json()["fieldErrors"]) == ["password"]
    assert not User.objects.exists()


def test_ignores_privilege_fields(guest_client):
    sign_up(guest_client, isStaff=True, isSuperuser=True)

    assert User.objects.values_list("is_staff", "is_superuser").get() == (False, False)
