import json

import pytest
from channels_redis.core import RedisChannelLayer

from accounts.sessions import create_session
from config.settings.base import CHANNEL_LAYERS

FAILING_WORKER_SCRIPT = """
import django
from celery.utils.log import get_task_logger
from config.celery import app

django.setup()
app.log.setup(loglevel="INFO")

@app.task(name="failing_task")
def fail_task(email):
    get_task_logger("failing_task").error("Cannot email %s", email)
    raise ValueError(email)

fail_task.apply(["alex@example.com"])
"""


def test_the_deployment_checks_pass(run_python):
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "PROXY_COUNT"])
def test_a_missing_variable_stops_the_server(run_python, environment, name):
    del environment[name]

    assert f"Set the {name} environment variable" in run_python("-m", "config.asgi").stderr


def test_passwords_are_hashed_with_argon2(run_python):
    script = "from django.contrib.auth.hashers import make_password; print(make_password('a'))"

    assert run_python("-c", script).stdout.startswith("argon2$argon2id$")


def test_the_redis_read_timeout_outlasts_the_wait_for_an_event():
    (host,) = CHANNEL_LAYERS["default"]["CONFIG"]["hosts"]

    assert host["socket_timeout"] > RedisChannelLayer.brpop_timeout


def test_only_plain_http_at_the_proxy_is_redirected(server):
    assert server.send_request("GET", "/me", headers={"X-Forwarded-Proto": "http"}) == 301
    assert server.send_request("GET", "/me", headers={"X-Forwarded-Proto": "https"}) == 401


@pytest.mark.parametrize("failure", ["refusing", "unresponsive"])
def test_requests_succeed_without_redis(server, redis_socket, user, failure):
    if failure == "unresponsive":
        redis_socket.listen()
    _, token = create_session(user=user)

    statuses = [
        server.send_request("POST", "/auth/request-password-reset", body={"email": user.email}),
        server.send_request("POST", "/auth/sign-out", headers={"Authorization": f"Bearer {token}"}),
    ]

    assert statuses == [204, 204]


def test_the_server_logs_no_part_of_a_request(server):
    server.send_request("GET", "/conditions/croup?q=croup")
    server.send_request("GET", "/conditions/croup", headers={"Host": "croup.example"})

    output = server.stop_process()

    assert "django.security.DisallowedHost" in output
    assert "croup" not in output


def test_a_worker_logs_a_failure_without_the_tasks_data(run_python):
    output = run_python("-c", FAILING_WORKER_SCRIPT).stderr

    assert json.loads(output.splitlines()[-1])["task"] == "failing_task"
    assert "alex" not in output
