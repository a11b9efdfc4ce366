import time
from functools import partial

import pytest
from django.contrib.auth.hashers import Argon2PasswordHasher

from accounts.credentials import replace_password
from accounts.hashers import BoundedArgon2PasswordHasher
from accounts.models import User
from accounts.tests.factories import PASSWORD
from core.tests.concurrency import run_concurrently


@pytest.fixture
def user(user, settings):
    """A user whose hash has Django's default parameters, as version 1.0.0 stored it."""
    settings.PASSWORD_HASHERS = ["accounts.hashers.BoundedArgon2PasswordHasher"]
    hasher = Argon2PasswordHasher()
    user.password = hasher.encode(PASSWORD, hasher.salt())
    user.save()
    return user


def sign_in(client, user):
    return client.post("/auth/sign-in", {"email": user.email, "password": PASSWORD})


def test_sign_in_updates_the_parameters_of_an_older_hash(guest_client, user):
    sign_in(guest_client, user)

    user.refresh_from_db()
    assert "m=47104,t=4,p=4" in user.password


def test_updating_a_hash_keeps_other_devices_signed_in(guest_client, user, user_client):
    sign_in(guest_client, user)

    assert user_client.get("/me").status_code == 200


def test_updating_a_hash_does_not_revive_an_ended_session(guest_client, user, user_client):
    user.device_sessions.update(password_digest="the digest of a previous password")

    sign_in(guest_client, user)

    assert user_client.get("/me").status_code == 401


def test_an_updated_hash_is_not_updated_again(user):
    user.check_password(PASSWORD)

    assert not BoundedArgon2PasswordHasher().must_update(user.password)


def test_the_later_of_two_overlapping_sign_ins_gets_a_valid_session(user, create_client):
    User.objects.get().check_password(PASSWORD)

    user.check_password(PASSWORD)

    assert create_client(user).get("/me").status_code == 200


def test_a_sign_in_during_a_reset_does_not_restore_the_old_password(user):
    replace_password(user=User.objects.get(), new_password="purple-giraffe-socks")

    user.check_password(PASSWORD)

    assert not User.objects.get().check_password(PASSWORD)


@pytest.mark.parametrize("method_name", ["encode", "verify"])
def test_a_process_runs_one_hash_at_a_time(db, monkeypatch, method_name):
    events = []

    def record_hash(*arguments):
        events.append("start")
        time.sleep(0.05)
        events.append("end")

    monkeypatch.setattr(Argon2PasswordHasher, method_name, record_hash)
    run_hash = partial(getattr(BoundedArgon2PasswordHasher(), method_name), PASSWORD, "salt")

    run_concurrently(run_hash, run_hash)

    assert events == ["start", "end", "start", "end"]
