from datetime import timedelta

import pytest
from django.core.cache import cache
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import PASSWORD, UserFactory
from core.tests.concurrency import run_concurrently

BODY = {
    "email": "alex@example.com",
    "password": "wrong",
    "currentPassword": "wrong",
    "newPassword": "wrong",
    "code": "wrong",
}
SCOPES_BY_PATH = {
    "/auth/sign-up": "password",
    "/auth/sign-in": "password",
    "/auth/change-password": "password",
    "/auth/delete-account": "password",
    "/auth/request-password-reset": "reset_request",
    "/auth/reset-password": "reset_code",
    "/invitations/accept": "invitation_code",
}


@pytest.fixture
def allow_one_attempt(db, settings):
    def set_rate(scope):
        settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, scope: "1/hour"}

    # The flush after a transactional test skips the cache table.
    cache.clear()
    return set_rate


def sign_in(email="alex@example.com", **request_options):
    return APIClient().post("/auth/sign-in", {**BODY, "email": email}, **request_options)


@pytest.mark.parametrize(("path", "scope"), SCOPES_BY_PATH.items())
def test_limits_one_email_across_ip_addresses(user_client, allow_one_attempt, path, scope):
    allow_one_attempt(scope)

    assert user_client.post(path, BODY, REMOTE_ADDR="192.0.2.1").status_code != 429
    assert user_client.post(path, BODY, REMOTE_ADDR="192.0.2.2").status_code == 429


def test_limits_one_ip_address_across_emails(allow_one_attempt):
    allow_one_attempt("ip_address")
    sign_in("alex@example.com")

    assert sign_in("sam@example.com").status_code == 429


def test_counts_each_email_separately(allow_one_attempt):
    allow_one_attempt("password")
    sign_in("alex@example.com")

    assert sign_in("sam@example.com").status_code == 400


def test_counts_spellings_of_one_email_together(allow_one_attempt):
    allow_one_attempt("password")
    sign_in("alex@example.com")

    assert sign_in(" ALEX@example.com").status_code == 429


def test_says_when_to_try_again(allow_one_attempt, time_machine):
    allow_one_attempt("password")
    time_machine.move_to(timezone.now(), tick=False)
    sign_in()
    time_machine.shift(timedelta(minutes=40))

    response = sign_in()

    assert response.json()["message"] == "Too many tries. Please try again in 20 minutes."
    assert response.headers["Retry-After"] == "1200"


def test_allows_attempts_again_after_the_period(allow_one_attempt, time_machine):
    allow_one_attempt("password")
    sign_in()
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert sign_in().status_code == 400


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [(0, "192.0.2.2", 429), (1, "192.0.2.2, 192.0.2.1", 429), (1, "192.0.2.2", 400)],
)
def test_trusts_only_the_address_that_a_proxy_appended(
    allow_one_attempt, settings, proxy_count, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    allow_one_attempt("ip_address")
    sign_in(headers={"X-Forwarded-For": "192.0.2.1"})

    assert sign_in(headers={"X-Forwarded-For": forwarded_for}).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_counts_concurrent_attempts(allow_one_attempt):
    allow_one_attempt("password")

    responses = run_concurrently(*[sign_in] * 5)

    assert sorted(response.status_code for response in responses) == [400, 429, 429, 429, 429]


@pytest.mark.parametrize("scope", ["ip_address", "password"])
def test_limits_the_admin_login(client, allow_one_attempt, scope):
    email = UserFactory(is_staff=True).email
    allow_one_attempt(scope)
    client.post("/admin/login/", {"username": email, "password": "wrong"})

    response = client.post("/admin/login/", {"username": email, "password": PASSWORD})

    assert "Too many tries" in response.text


def test_counters_hold_no_email_or_ip_address(db):
    sign_in("alex@example.com", REMOTE_ADDR="192.0.2.1")

    with connection.cursor() as cursor:
        (keys,) = cursor.execute("SELECT string_agg(cache_key, ' ') FROM core_cache").fetchone()
    assert "alex" not in keys
    assert "192.0.2.1" not in keys


@pytest.mark.parametrize(("elapsed_minutes", "expected_row_count"), [(59, 2), (61, 0)])
def test_cleanup_deletes_only_expired_counters(
    allow_one_attempt, time_machine, elapsed_minutes, expected_row_count
):
    allow_one_attempt("ip_address")
    allow_one_attempt("password")
    sign_in()
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    delete_expired_credentials()

    with connection.cursor() as cursor:
        assert cursor.execute("SELECT count(*) FROM core_cache").fetchone() == (expected_row_count,)
