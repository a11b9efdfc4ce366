from accounts.tests.factories import PASSWORD, UserFactory


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", {"email": email, "password": password})


def test_ignores_the_case_and_surrounding_spaces_of_the_email(guest_client, user):
    response = sign_in(guest_client, f" {user.email.upper()} ")

    assert response.json()["user"]["id"] == str(user.id)


def test_a_wrong_password_is_a_400(guest_client, user):
    response = sign_in(guest_client, user.email, "wrong-password")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_credentials")


def test_an_unknown_email_gets_the_response_of_a_wrong_password(guest_client, user):
    expected = sign_in(guest_client, user.email, "wrong-password").json()

    assert sign_in(guest_client, "nobody@example.com").json() == expected


def test_refuses_a_deactivated_user(guest_client):
    assert sign_in(guest_client, UserFactory(is_active=False).email).status_code == 400


def test_works_with_an_expired_token_in_the_header(guest_client, user):
    guest_client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    assert sign_in(guest_client, user.email).status_code == 200


def test_each_device_gets_its_own_tokens(guest_client, user):
    first, second = (sign_in(guest_client, user.email).json() for _ in range(2))

    assert first["token"] != second["token"]
    assert first["user"]["pushToken"] != second["user"]["pushToken"]
