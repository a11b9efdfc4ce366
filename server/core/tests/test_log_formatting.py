import json
import logging
import uuid
from unittest.mock import patch

import pytest

from core.log_formatting import RedactingFormatter

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def use_production_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.fixture
def server_error_log(user_client, caplog):
    error = RuntimeError("Bean has croup")
    error.__cause__ = KeyError("alex@example.com")
    user_client.raise_request_exception = False
    with patch("babies.views.get_request_user", side_effect=error):
        user_client.get(f"/babies/{uuid.UUID(int=7)}?q=fever")
    return caplog.text


@pytest.mark.parametrize("text", ["croup", "alex@example.com", "fever", str(uuid.UUID(int=7))])
def test_a_server_error_omits_exception_messages_and_the_url(server_error_log, text):
    assert text not in server_error_log


def test_a_server_error_names_its_route(server_error_log):
    entry = json.loads(server_error_log)

    assert (entry["route"], entry["status"]) == ("babies/<uuid:pk>", 500)


def test_a_server_error_keeps_exception_types_and_stacks(server_error_log):
    error, cause = json.loads(server_error_log)["exceptions"]

    assert (error["type"], cause["type"]) == ("builtins.RuntimeError", "builtins.KeyError")
    assert any(frame.endswith("in retrieve") for frame in error["stack"])


def test_only_integer_and_uuid_arguments_are_kept(caplog):
    order_id = uuid.uuid4()

    logger.error("Order %s, line %s, email %s, latitude %s", order_id, 2, "a@example.com", 30.2)

    assert json.loads(caplog.text)["arguments"] == [str(order_id), "2", "[redacted]", "[redacted]"]


def test_a_project_message_without_arguments_is_kept(caplog):
    logger.error("The refund failed")

    assert json.loads(caplog.text)["message"] == "The refund failed"


def test_a_library_message_without_arguments_is_redacted():
    record = logging.makeLogRecord({"pathname": pytest.__file__, "msg": "GET /conditions/croup"})

    assert "croup" not in RedactingFormatter().format(record)
