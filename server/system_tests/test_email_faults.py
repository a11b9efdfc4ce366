"""Faults of the worker and of the SMTP server."""

import re

import pytest

from accounts.models import PasswordReset
from system_tests.support.topology import restart_service, stop_service
from system_tests.support.waiting import wait_until


@pytest.fixture(params=["reset code", "order confirmation"])
def request_email(request, device, shopper, variant):
    if request.param == "reset code":
        return device.request_password_reset
    return lambda: shopper.place_paid_order(variant)


def test_a_code_requested_while_the_worker_is_stopped_resets_the_password(topology, device, user):
    with stop_service(topology.worker):
        device.request_password_reset()
    message = topology.mail_server.wait_for_message(user.email)
    wait_until(lambda: PasswordReset.objects.get(user=user).sent_at)
    code = re.search(r"\d{8}", message.get_content())[0]

    body = {"email": user.email, "code": code, "newPassword": "another-good-password"}

    assert device.post("/auth/reset-password", body).status_code == 200


def test_an_email_that_smtp_refused_is_sent_afterwards(topology, user, request_email):
    log_length = len(topology.read_log("worker"))
    with topology.mail_server.refuse_connections():
        request_email()
        wait_until(lambda: "smtplib" in topology.read_log("worker")[log_length:])

    assert topology.mail_server.wait_for_message(user.email)


def test_an_email_is_sent_after_the_worker_was_killed_sending_it(topology, user, request_email):
    with topology.mail_server.stall_deliveries():
        request_email()
        wait_until(lambda: user.email in topology.mail_server.stalled_recipients)
        topology.worker.kill_process()

    restart_service(topology.worker)

    assert topology.mail_server.wait_for_message(user.email)
