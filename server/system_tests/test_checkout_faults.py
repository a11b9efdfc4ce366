"""A server process ends during POST /orders, and the app repeats the request on the other one."""

import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from dev.models import FakePayment
from dev.processes import is_listening
from store.models import OrderLine
from store.tests.shopper import Shopper, get_stock, submit_card
from system_tests.support.device import Device
from system_tests.support.locks import lock_table, wait_for_blocked_statement
from system_tests.support.topology import stop_service
from system_tests.support.waiting import wait_until


@pytest.fixture(scope="module", autouse=True)
def stop_worker(topology):
    """A periodic task that waits for a locked table could be mistaken for the request."""
    with stop_service(topology.worker):
        yield


@pytest.fixture
def server(topology):
    with topology.create_server("terminated-server") as server:
        yield server


@pytest.fixture
def order_id():
    return uuid.uuid4()


@pytest.fixture
def interrupt_checkout(server, user, variant, order_id):
    def post_order(*, at_table, end_server):
        """Call `end_server` when the request first uses `at_table`. Return its Future."""
        shopper = Shopper(Device(user=user, server=server))
        with ThreadPoolExecutor() as executor, lock_table(at_table):
            future = executor.submit(shopper.post_order, variant, id=order_id)
            wait_for_blocked_statement(at_table)
            end_server()
            wait_until(lambda: not is_listening(server.port))
        return future

    return post_order


def test_a_kill_before_the_commit_leaves_no_order(interrupt_checkout, server, user, variant):
    future = interrupt_checkout(at_table=OrderLine, end_server=server.kill_process)

    assert isinstance(future.exception(), requests.ConnectionError)
    assert (user.orders.count(), get_stock(variant)) == (0, 5)


@pytest.mark.parametrize("table", [OrderLine, FakePayment], ids=["uncommitted", "committed"])
def test_a_retry_after_a_kill_makes_one_paid_order(
    interrupt_checkout, server, shopper, user, variant, order_id, table
):
    interrupt_checkout(at_table=table, end_server=server.kill_process)

    order = shopper.post_order(variant, id=order_id).json()
    submit_card(order)

    assert shopper.confirm_order(order)["status"] == "paid"
    assert (user.orders.count(), get_stock(variant)) == (1, 4)


def test_sigterm_lets_the_request_finish(interrupt_checkout, server):
    future = interrupt_checkout(at_table=OrderLine, end_server=server.process.terminate)

    assert future.result().status_code == 201
