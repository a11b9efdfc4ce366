"""The app's side of HTTP requests and of the live update socket."""

import json
import uuid
from contextlib import contextmanager

import requests
from django.utils import timezone
from websockets.sync.client import connect

from accounts.sessions import create_session
from dev.processes import HOST
from system_tests.support.waiting import WAIT_TIMEOUT_SECONDS

PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
# REQUEST_TIMEOUT_MS in src/api/client.js.
APP_TIMEOUT_SECONDS = 10


def send_request(server, method, path, *, headers=None, timeout=WAIT_TIMEOUT_SECONDS, **options):
    with requests.Session() as session:
        # Ignores HTTP_PROXY, so that the request stays on loopback.
        session.trust_env = False
        session.headers.update(PROXY_HEADERS)
        url = f"http://{HOST}:{server.port}{path}"
        return session.request(method, url, headers=headers, timeout=timeout, **options)


def is_healthy(server):
    return send_request(server, "GET", "/health").status_code == 200


def receive_message(socket):
    return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))


class Device:
    """A signed-in phone. A load balancer sends its requests to `server`."""

    def __init__(self, *, user, server):
        self.user = user
        self.server = server
        self.session, self.token = create_session(user=user)

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return send_request(self.server, method, path, headers=headers, **options)

    # get and post match APIClient, so that the apps' test helpers accept a Device.

    def get(self, path):
        return self.send_request("GET", path)

    def post(self, path, body=None):
        headers = {"Content-Type": "application/json"}
        return self.send_request("POST", path, data=json.dumps(body, default=str), headers=headers)

    def record_dose(self, medication):
        body = {"id": uuid.uuid4(), "medicationId": medication.id, "status": "taken"}
        return self.post("/dose-records", body | {"actedAt": timezone.now()})

    def request_password_reset(self):
        self.post("/auth/request-password-reset", {"email": self.user.email}).raise_for_status()

    def send_push_token(self, socket):
        socket.send(json.dumps({"pushToken": self.session.push_token}))

    @contextmanager
    def open_socket(self):
        url = f"ws://{HOST}:{self.server.port}/live-updates"
        with connect(url, proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS) as socket:
            self.send_push_token(socket)
            assert receive_message(socket) == {"type": "registered"}
            yield socket
