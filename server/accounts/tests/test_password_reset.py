import re
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.credentials import replace_password
from accounts.models import PasswordReset
from accounts.tasks import delete_expired_credentials, send_pending_reset_codes

NEW_PASSWORD = "purple-giraffe-socks"


@pytest.fixture
def request_code(guest_client, user, django_capture_on_commit_callbacks):
    def post_request(email=user.email):
        with django_capture_on_commit_callbacks(execute=True):
            return guest_client.post("/auth/request-password-reset", {"email": email})

    return post_request


@pytest.fixture
def submit_code(guest_client, user):
    def post_code(code, *, email=user.email, new_password=NEW_PASSWORD):
        body = {"email": email, "code": code, "newPassword": new_password}
        return guest_client.post("/auth/reset-password", body)

    return post_code


@pytest.fixture
def code(request_code):
    request_code()
    return read_last_code()


def read_last_code():
    return re.search(r"\d{8}", mail.outbox[-1].body).group()


def test_emails_the_code_to_the_user(user, request_code):
    request_code(f" {user.email.upper()} ")

    assert [message.to for message in mail.outbox] == [[user.email]]


def test_the_request_does_not_reveal_whether_the_email_is_registered(request_code):
    responses = [request_code(), request_code("nobody@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_a_wrong_code_does_not_reveal_whether_the_email_is_registered(code, submit_code):
    assert submit_code(code, email="nobody@example.com").json() == submit_code("0").json()


def test_the_code_is_not_stored(code):
    assert code not in str(PasswordReset.objects.values().get())


def test_the_code_sets_the_password(user, code, submit_code):
    submit_code(code)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_the_code_signs_the_user_in(guest_client, code, submit_code):
    token = submit_code(code).json()["token"]

    assert guest_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_spaces_in_the_code_are_ignored(code, submit_code):
    assert submit_code(f" {code[:4]} {code[4:]} ").status_code == 200


def test_a_reset_revokes_existing_tokens(user_client, code, submit_code):
    submit_code(code)

    assert user_client.get("/me").status_code == 401


def test_the_code_works_once(code, submit_code):
    submit_code(code)

    assert submit_code(code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
def test_the_code_expires_after_15_minutes(
    code, submit_code, time_machine, minutes, expected_status
):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert submit_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_the_code_allows_5_attempts(code, submit_code, failure_count, expected_status):
    for _ in range(failure_count):
        submit_code("0")

    assert submit_code(code).status_code == expected_status


def test_a_new_request_replaces_the_code(code, request_code, submit_code):
    request_code()

    assert submit_code(code).status_code == 400
    assert submit_code(read_last_code()).status_code == 200


def test_a_weak_password_leaves_the_code_usable(code, submit_code):
    assert submit_code(code, new_password="password").json()["code"] == "weak_password"
    assert submit_code(code).status_code == 200


def test_a_password_change_revokes_the_code(user, code, submit_code):
    replace_password(user=user, new_password="another-good-password")

    assert submit_code(code).status_code == 400


def test_a_code_requested_during_a_broker_outage_is_sent_later(
    request_code, submit_code, time_machine
):
    with patch.object(send_pending_reset_codes, "apply_async", side_effect=OperationalError):
        assert request_code().status_code == 204
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    send_pending_reset_codes()

    assert submit_code(read_last_code()).status_code == 200


def test_a_code_is_sent_again_after_an_smtp_failure(request_code, submit_code):
    with patch("accounts.tasks.send_mail", side_effect=SMTPServerDisconnected):
        request_code()

    send_pending_reset_codes()

    assert submit_code(read_last_code()).status_code == 200


def test_a_request_stays_unsent_until_smtp_has_accepted_the_email(request_code):
    sent_times = []

    def record_sent_time(*arguments):
        sent_times.append(PasswordReset.objects.get().sent_at)

    with patch("accounts.tasks.send_mail", record_sent_time):
        request_code()

    assert sent_times == [None]


def test_a_repeated_task_sends_no_second_email(request_code):
    request_code()

    send_pending_reset_codes()

    assert len(mail.outbox) == 1


def test_cleanup_deletes_a_request_after_a_day(request_code, time_machine):
    request_code()
    time_machine.move_to(timezone.now() + timedelta(days=1))

    delete_expired_credentials()

    assert not PasswordReset.objects.exists()
