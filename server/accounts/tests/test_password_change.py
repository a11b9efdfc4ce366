from accounts.tests.factories import PASSWORD

NEW_PASSWORD = "purple-giraffe-socks"


def change_password(client, **fields):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **fields}
    return client.post("/auth/change-password", body)


def test_sets_the_password(user, user_client):
    change_password(user_client)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_revokes_only_the_other_devices(user, user_client, create_client):
    other_device = create_client(user)

    change_password(user_client)

    assert user_client.get("/me").status_code == 200
    assert other_device.get("/me").status_code == 401


def test_requires_the_current_password(user, user_client):
    response = change_password(user_client, currentPassword="wrong-password")

    user.refresh_from_db()
    assert list(response.json()["fieldErrors"]) == ["currentPassword"]
    assert user.check_password(PASSWORD)


def test_refuses_a_weak_password(user_client):
    response = change_password(user_client, newPassword="password")

    assert response.json()["fieldErrors"] == {"newPassword": ["This password is too common."]}
