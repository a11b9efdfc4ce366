import json
import socket
import subprocess
import sys
from contextlib import closing
from http.client import HTTPConnection

from config.env import BASE_DIR

STARTUP_TIMEOUT_SECONDS = 120
PROXY_HEADERS = {"Content-Type": "application/json", "X-Forwarded-Proto": "https"}


class ProductionServer:
    """A uvicorn process with its default logging options, on a free loopback port."""

    def __init__(self, environment):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
            options = [f"--fd={listener.fileno()}", "--no-proxy-headers"]
            self.process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
                cwd=BASE_DIR,
                env=environment,
                pass_fds=[listener.fileno()],
                stdout=subprocess.PIPE,
                stderr=subprocess.STDOUT,
                text=True,
            )

    def send_request(self, method, path, *, body=None, headers=None):
        """Return the response's status code. The first request waits for the server to start."""
        with closing(HTTPConnection("127.0.0.1", self.port, STARTUP_TIMEOUT_SECONDS)) as connection:
            connection.request(
                method, path, body and json.dumps(body), PROXY_HEADERS | (headers or {})
            )
            return connection.getresponse().status

    def stop_process(self):
        """Return everything that the process printed."""
        self.process.terminate()
        return self.process.communicate(timeout=STARTUP_TIMEOUT_SECONDS)[0]
