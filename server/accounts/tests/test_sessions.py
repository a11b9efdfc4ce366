from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import DeviceSession
from accounts.sessions import MAX_SESSIONS_PER_USER, create_session, resume_session
from accounts.tasks import delete_expired_credentials


def test_the_token_is_not_stored(user):
    _, token = create_session(user=user)

    assert token not in str(DeviceSession.objects.values().get())


def test_the_push_token_is_not_a_bearer_token(user):
    session, _ = create_session(user=user)

    assert resume_session(token=session.push_token) is None


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (90, 401)])
def test_a_token_expires_after_90_idle_days(user_client, time_machine, idle_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    assert user_client.get("/me").status_code == expected_status


def test_use_extends_a_token(user_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=60))
    user_client.get("/me")
    time_machine.shift(timedelta(days=60))

    assert user_client.get("/me").status_code == 200


def test_use_within_a_day_writes_nothing(user_client, time_machine, django_assert_num_queries):
    time_machine.move_to(timezone.now() + timedelta(hours=23))

    with django_assert_num_queries(1):
        user_client.get("/me")


def test_sign_out_revokes_only_the_current_device(user, user_client, create_client):
    other_device = create_client(user)

    user_client.post("/auth/sign-out")

    assert user_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_deactivation_ends_the_session(user, user_client):
    user.is_active = False
    user.save()

    assert user_client.get("/me").status_code == 401


def test_a_password_set_outside_the_api_ends_the_session(user, user_client):
    user.set_password("set-by-an-administrator")
    user.save()

    assert user_client.get("/me").status_code == 401


def test_the_least_recently_used_session_is_revoked_beyond_the_maximum(user):
    tokens = [create_session(user=user)[1] for _ in range(MAX_SESSIONS_PER_USER + 1)]

    assert resume_session(token=tokens[0]) is None
    assert user.device_sessions.count() == MAX_SESSIONS_PER_USER


def test_cleanup_deletes_only_expired_sessions(user, time_machine):
    create_session(user=user)
    time_machine.move_to(timezone.now() + timedelta(days=91))
    recent_session, _ = create_session(user=user)

    delete_expired_credentials()

    assert DeviceSession.objects.get() == recent_session
