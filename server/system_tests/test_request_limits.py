import json
from contextlib import closing
from http.client import HTTPConnection

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode

from dev.processes import HOST
from system_tests.support.device import APP_TIMEOUT_SECONDS, PROXY_HEADERS, receive_message

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("headers", "first_bytes"),
    [
        ({"Content-Length": str(1000 * MEGABYTE)}, b""),
        ({"Transfer-Encoding": "chunked"}, b"%x\r\n%b\r\n" % (MEGABYTE, bytes(MEGABYTE))),
    ],
    ids=["content-length", "chunked"],
)
def test_an_oversized_body_is_refused_before_it_ends(topology, headers, first_bytes):
    connection = HTTPConnection(HOST, topology.first_server.port, timeout=APP_TIMEOUT_SECONDS)
    with closing(connection):
        connection.request("POST", "/symptom-checks", headers=PROXY_HEADERS | headers)
        connection.send(first_bytes)

        assert connection.getresponse().status == 413


def test_a_client_that_uploads_a_whole_oversized_photo_gets_the_message(device, medication):
    files = {"photo": bytes(30 * MEGABYTE)}

    response = device.send_request("PUT", f"/medications/{medication.id}/photo", files=files)

    assert response.status_code == 413
    assert response.json()["message"] == "Choose a photo of 10 MB or less."


def test_a_chunked_body_within_the_limit_is_parsed(device):
    chunks = iter([json.dumps({"displayName": "Alex"}).encode()])
    headers = {"Content-Type": "application/json"}

    response = device.send_request("PATCH", "/me", data=chunks, headers=headers)

    assert response.json()["displayName"] == "Alex"


def test_an_oversized_socket_message_is_refused_by_the_protocol(device):
    with device.open_socket() as socket:
        socket.send("a" * 2000)

        with pytest.raises(ConnectionClosed):
            receive_message(socket)

    assert socket.close_code == CloseCode.MESSAGE_TOO_BIG
