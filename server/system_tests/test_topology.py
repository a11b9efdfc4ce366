from django.utils import timezone

from accounts.models import DeviceSession
from accounts.sessions import SESSION_IDLE_TIMEOUT
from store.tests.shopper import submit_card
from system_tests.support.device import receive_message
from system_tests.support.waiting import wait_until


def test_a_live_update_crosses_server_processes(device, partner_device, medication):
    with partner_device.open_socket() as socket:
        device.record_dose(medication)

        assert receive_message(socket) == {"type": "changed", "resource": "doses"}


def test_a_periodic_task_deletes_an_idle_session(device):
    sessions = DeviceSession.objects.filter(pk=device.session.pk)

    sessions.update(last_used_at=timezone.now() - SESSION_IDLE_TIMEOUT)

    wait_until(lambda: not sessions.exists())


def test_a_periodic_task_settles_a_payment_that_the_app_never_confirmed(shopper, variant):
    order = shopper.place_order(variant)

    submit_card(order)

    wait_until(lambda: shopper.fetch_order(order)["status"] == "paid")


def test_the_worker_sends_the_email_that_a_request_enqueued(topology, device):
    # Otherwise the periodic retry could send the email, and hide a failure to enqueue.
    with topology.beat.suspend_process():
        device.request_password_reset()

        message = topology.mail_server.wait_for_message(device.user.email)

    assert message["Subject"] == "Reset your Tendling password"
