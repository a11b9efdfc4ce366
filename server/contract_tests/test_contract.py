"""No request may cause a 5xx, or a response that differs from openapi.yaml.

docs/deployment.md gives the command of a longer run.
"""

from datetime import UTC, datetime

import pytest
import schemathesis
import time_machine
import yaml
from django.core import signals
from django.core.management import call_command
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, settings

from accounts.models import User
from accounts.sessions import create_session
from config.env import BASE_DIR, env
from contract_tests.mutations import (
    LONE_SURROGATE,
    insert_generated_values,
    list_extreme_values,
    replace_each_scalar,
)
from contract_tests.valid_requests import build_valid_requests
from dev.sample_data import accounts, health_log, medications

pytestmark = pytest.mark.django_db

NOW = datetime(2027, 1, 15, 18, tzinfo=UTC)
CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
CONFIG = {
    "seed": env.int("CONTRACT_SEED", default=1),
    "generation": {
        "max-examples": env.int("CONTRACT_EXAMPLES", default=10),
        "database": "none",
        "with-security-parameters": False,
    },
    "phases": {
        "coverage": {
            "enabled": env.bool("CONTRACT_COVERAGE", default=False),
            "unexpected-methods": [],
        }
    },
    "checks": {"enabled": False, **{name: {"enabled": True} for name in CHECK_NAMES}},
}


def load_schema():
    document = yaml.load((BASE_DIR / "openapi.yaml").read_bytes(), yaml.CSafeLoader)
    for name, component in document["components"]["schemas"].items():
        # OpenAPI allows undocumented properties by default, which would hide a leaked field.
        if "properties" in component and not name.endswith("Request"):
            component["additionalProperties"] = False
    return schemathesis.openapi.from_dict(document, config=schemathesis.Config.from_dict(CONFIG))


schema = load_schema()
OPERATIONS = {result.ok().label: result.ok() for result in schema.get_all_operations()}
JSON_OPERATION_LABELS = [
    label
    for label, operation in OPERATIONS.items()
    if "application/json" in operation.get_request_payload_content_types()
]


class ContractClient:
    """Calls the application in process, as `user`, and rolls each request back."""

    def __init__(self, user):
        self.application = get_wsgi_application()
        self.headers = {"Authorization": f"Bearer {create_session(user=user)[1]}"}
        self.valid_requests = build_valid_requests(user)
        self.verified_keys = set()

    def send_request(self, operation, request):
        """Return the response, after the checks in CHECK_NAMES have passed."""
        parts = dict(request)
        case = operation.Case(path_parameters=parts.pop("path"), **parts)
        with transaction.atomic():
            response = case.call(app=self.application, headers=self.headers)
            case.validate_response(response)
            # Deferred constraints would otherwise be checked only by a commit.
            connection.check_constraints()
            transaction.set_rollback(True)
        return response

    def send_new_requests(self, operation, requests):
        for request in requests:
            key = (operation.label, repr(request))
            if key not in self.verified_keys:
                self.send_request(operation, request)
                self.verified_keys.add(key)


@pytest.fixture(scope="module")
def keep_connection_open():
    """Django otherwise closes the connection, and so ends the transaction, around each request."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.fixture(scope="module")
def client(django_db_setup, django_db_blocker, keep_connection_open):
    with django_db_blocker.unblock(), transaction.atomic(), time_machine.travel(NOW):
        call_command("load_content")
        for module in [accounts, medications, health_log]:
            module.load_sample_data()
        client = ContractClient(User.objects.get(email=accounts.PARENT_EMAIL))
        # Otherwise each request would check the sample rows' deferred constraints again.
        connection.check_constraints()
        yield client
        transaction.set_rollback(True)


@pytest.mark.parametrize("label", OPERATIONS)
def test_a_valid_request_succeeds(client, label):
    response = client.send_request(OPERATIONS[label], client.valid_requests[label])

    assert response.status_code < 300, response.text
    assert not response.content.startswith((b"[]", b'{"results":[]'))


@pytest.mark.parametrize("label", OPERATIONS)
def test_extreme_values_get_documented_responses(client, label):
    requests = replace_each_scalar(client.valid_requests[label], list_extreme_values)

    client.send_new_requests(OPERATIONS[label], requests)


@pytest.mark.parametrize("label", JSON_OPERATION_LABELS)
def test_a_lone_surrogate_gets_a_documented_response(client, label):
    request = client.valid_requests[label]

    for body in replace_each_scalar(request["body"], lambda _: [LONE_SURROGATE]):
        client.send_request(OPERATIONS[label], request | {"body": body})


@schema.parametrize()
@settings(deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_documented_responses(client, case):
    generated = {"path": case.path_parameters, "query": case.query}
    if case.media_type:
        generated["body"] = case.body

    requests = insert_generated_values(client.valid_requests[case.operation.label], generated)

    client.send_new_requests(case.operation, requests)
