def test_returns_the_public_fields_only(user_client):
    assert set(user_client.get("/me").json()) == {
        "id",
        "email",
        "displayName",
        "createdAt",
        "pushToken",
    }


def test_saves_a_display_name_with_collapsed_whitespace(user_client):
    user_client.patch("/me", {"displayName": "  Grandma \n Jo "})

    assert user_client.get("/me").json()["displayName"] == "Grandma Jo"


def test_refuses_a_display_name_over_30_characters(user_client):
    response = user_client.patch("/me", {"displayName": "a" * 31})

    assert response.json()["fieldErrors"] == {"displayName": ["Use at most 30 characters."]}


def test_the_email_is_read_only(user, user_client):
    assert user_client.patch("/me", {"email": "other@example.com"}).json()["email"] == user.email
