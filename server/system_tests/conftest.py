"""The tests share one topology. Each has its own users, and restarts whatever it stopped."""

import signal
from contextlib import ExitStack

import pytest
from django.db import connection

from babies.tests.factories import BabyMemberFactory
from config.env import env
from medications.tests.factories import MedicationFactory
from store.tests.factories import VariantFactory
from store.tests.shopper import Shopper
from system_tests.support.device import Device
from system_tests.support.topology import Topology


@pytest.fixture(scope="session")
def topology(tmp_path_factory):
    # Python's default for SIGTERM exits without unwinding, which would leave the processes running.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as stack:
        topology = Topology(stack=stack, directory=tmp_path_factory.mktemp("topology"))
        topology.start_backing_services()
        topology.run_management_command("migrate")
        topology.start_application()
        topology.wait_until_healthy()
        yield topology


@pytest.fixture(scope="session")
def load_content(topology):
    topology.run_management_command("load_content")


@pytest.fixture
def db(topology, django_db_blocker):
    """Replaces pytest-django's fixture. The ORM commits to the topology's database."""
    connection.settings_dict.update(env.db_url_config(topology.get_database_url()), OPTIONS={})
    with django_db_blocker.unblock():
        yield
        connection.close()


@pytest.fixture(autouse=True)
def print_logs(topology):
    """Print what each process logged during the test. pytest shows it if the test fails."""
    offsets = {path: path.stat().st_size for path in topology.directory.glob("*.log")}
    yield
    for path in topology.directory.glob("*.log"):
        if output := path.read_bytes()[offsets.get(path, 0) :]:
            print(f"{path.name}:\n{output.decode()}")


@pytest.fixture
def device(topology, user):
    return Device(user=user, server=topology.first_server)


@pytest.fixture
def medication(user):
    return MedicationFactory(baby__user=user, is_as_needed=True, times=[])


@pytest.fixture
def partner_device(topology, medication):
    """The phone of the baby's other caregiver, on the other server process."""
    member = BabyMemberFactory(baby=medication.baby)
    return Device(user=member.user, server=topology.second_server)


@pytest.fixture
def shopper(device):
    return Shopper(device)


@pytest.fixture
def variant(db):
    return VariantFactory(stock=5)
