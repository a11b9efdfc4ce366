import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
import requests
from django.db import connection
from websockets.exceptions import ConnectionClosed

from live_updates.consumers import REVOKED_CLOSE_CODE
from saved_items.models import SavedItem
from system_tests.support.device import APP_TIMEOUT_SECONDS, is_healthy, receive_message
from system_tests.support.locks import count_blocked_statements, lock_table
from system_tests.support.topology import stop_service
from system_tests.support.waiting import wait_until

# The default of DATABASE_POOL_SIZE.
POOL_SIZE = 10
# Unbounded exponential backoff would retry after about 31 s, and then after about 63 s.
LONG_OUTAGE_SECONDS = 36


@pytest.fixture
def stop_database(topology):
    @contextmanager
    def stop_postgresql():
        with stop_service(topology.postgresql):
            yield
        topology.wait_for_database()
        connection.close()

    yield stop_postgresql
    topology.wait_until_healthy()


def fill_connection_pool(device):
    with ThreadPoolExecutor(POOL_SIZE) as executor, lock_table(SavedItem):
        for _ in range(POOL_SIZE):
            executor.submit(device.get, "/saved-items")
        wait_until(lambda: count_blocked_statements(SavedItem) == POOL_SIZE)


def test_requests_get_a_quick_503_in_the_error_format(stop_database, device, medication):
    with stop_database():
        responses = [device.record_dose(medication), device.get("/symptoms"), device.get("/health")]

    for response in responses:
        assert (response.status_code, response.json()["code"]) == (503, "unavailable")
        assert response.elapsed.total_seconds() < APP_TIMEOUT_SECONDS / 2


def test_an_acknowledged_dose_survives_a_crash(stop_database, device, medication):
    record = device.record_dose(medication).json()

    with stop_database():
        pass

    assert str(medication.records.get().id) == record["id"]


def test_a_restart_fails_at_most_one_request_of_a_process(stop_database, device):
    fill_connection_pool(device)
    with stop_database():
        pass

    statuses = [device.get("/me").status_code for _ in range(POOL_SIZE)]

    assert set(statuses[1:]) == {200}


def test_the_pool_reconnects_promptly_after_a_long_outage(stop_database, device):
    with stop_database():
        deadline = time.monotonic() + LONG_OUTAGE_SECONDS
        while time.monotonic() < deadline:
            device.get("/health")

    wait_until(lambda: is_healthy(device.server), timeout=APP_TIMEOUT_SECONDS)


def test_a_heartbeat_during_an_outage_does_not_sign_the_device_out(stop_database, device):
    with device.open_socket() as socket, stop_database():
        device.send_push_token(socket)

        with pytest.raises(ConnectionClosed):
            receive_message(socket)

    assert socket.close_code != REVOKED_CLOSE_CODE


def test_live_updates_resume(topology, stop_database, device, partner_device, medication):
    with partner_device.open_socket() as socket:
        with stop_database():
            pass
        topology.wait_until_healthy()

        device.record_dose(medication)

        assert receive_message(socket) == {"type": "changed", "resource": "doses"}


def test_the_worker_recovers_after_its_tasks_have_failed(topology, stop_database, device):
    log_length = len(topology.read_log("worker"))
    with stop_database():
        wait_until(lambda: "OperationalError" in topology.read_log("worker")[log_length:])
    topology.wait_until_healthy()

    device.request_password_reset()

    assert topology.mail_server.wait_for_message(device.user.email)


def test_cancelled_requests_return_their_connections_to_the_pool(device):
    with lock_table(SavedItem):
        for _ in range(POOL_SIZE):
            with pytest.raises(requests.Timeout):
                device.send_request("GET", "/saved-items", timeout=0.5)

    fill_connection_pool(device)

    assert is_healthy(device.server)
