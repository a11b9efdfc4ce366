def test_health_runs_one_query(guest_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        response = guest_client.get("/health")

    assert response.status_code == 200


def test_health_ignores_an_invalid_token(guest_client):
    response = guest_client.get("/health", headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200
