def test_a_response_is_not_stored_by_default(user_client):
    assert user_client.get("/babies").headers["Cache-Control"] == "no-store"


def test_a_view_keeps_its_own_cache_policy(guest_client):
    assert guest_client.get("/symptoms").headers["Cache-Control"] == "no-cache"
