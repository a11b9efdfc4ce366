import pytest
from websockets.exceptions import ConnectionClosed

from live_updates.consumers import REVOKED_CLOSE_CODE
from store.models import Order
from store.tests.shopper import submit_card
from system_tests.support.device import APP_TIMEOUT_SECONDS, receive_message
from system_tests.support.locks import count_blocked_statements, lock_table
from system_tests.support.topology import restart_service, stop_service
from system_tests.support.waiting import wait_until


@pytest.fixture(params=["stopped", "unresponsive"])
def redis_outage(request, topology):
    is_stopped = request.param == "stopped"
    return stop_service(topology.redis) if is_stopped else topology.redis.suspend_process()


@pytest.mark.usefixtures("load_content")
def test_the_symptom_checker_works_without_redis(redis_outage, device):
    with redis_outage:
        response = device.post("/symptom-checks", {"ageBand": "0-3m", "symptomIds": ["fever"]})

    assert response.json()["careLevel"] == "emergency"


def test_a_dose_is_recorded_without_redis(redis_outage, device, medication):
    with redis_outage:
        response = device.record_dose(medication)

    assert response.json()["id"] == str(medication.records.get().id)
    assert response.elapsed.total_seconds() < APP_TIMEOUT_SECONDS


def test_a_reset_code_requested_without_redis_is_sent_afterwards(topology, redis_outage, device):
    with redis_outage:
        device.request_password_reset()

    assert "Reset" in topology.mail_server.wait_for_message(device.user.email)["Subject"]


def test_an_order_paid_without_redis_is_confirmed_afterwards(topology, shopper, user, variant):
    with stop_service(topology.redis):
        order = shopper.place_paid_order(variant)

    assert order["number"] in topology.mail_server.wait_for_message(user.email)["Subject"]


def test_periodic_tasks_resume_after_beat_has_failed_to_enqueue(topology, shopper, variant):
    log_before_outage = topology.read_log("beat")
    with stop_service(topology.redis):
        wait_until(lambda: topology.read_log("beat") != log_before_outage)
        order = shopper.place_order(variant)
        submit_card(order)

    wait_until(lambda: shopper.fetch_order(order)["status"] == "paid")


def test_a_busy_worker_survives_an_outage(topology, device):
    with lock_table(Order):
        # Periodic tasks occupy both of the worker's processes, so it holds the next message.
        wait_until(lambda: count_blocked_statements(Order) == 2)
        device.request_password_reset()
        log_length = len(topology.read_log("worker"))
        with stop_service(topology.redis):
            wait_until(lambda: "Cannot connect" in topology.read_log("worker")[log_length:])

    assert topology.mail_server.wait_for_message(device.user.email)


def test_a_redis_restart_closes_every_socket_so_that_the_app_refetches(topology, device):
    with device.open_socket() as first_socket, device.open_socket() as second_socket:
        # The server first notices the restart when Redis is already back, without its groups.
        with device.server.suspend_process():
            restart_service(topology.redis)

        for socket in [first_socket, second_socket]:
            with pytest.raises(ConnectionClosed):
                socket.recv(APP_TIMEOUT_SECONDS)
            assert socket.close_code != REVOKED_CLOSE_CODE


def test_live_updates_resume_after_an_outage(redis_outage, device, partner_device, medication):
    with partner_device.open_socket(), redis_outage:
        device.record_dose(medication)

    with partner_device.open_socket() as socket:
        device.record_dose(medication)

        assert receive_message(socket) == {"type": "changed", "resource": "doses"}
