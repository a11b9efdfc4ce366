"""Fixtures that run the production settings in a subprocess, on the test database."""

import os
import socket
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
from django.db import connection

from config.env import BASE_DIR
from config.tests.production_server import ProductionServer


@pytest.fixture
def redis_socket():
    """Stands in for a failed Redis: it refuses connections, and after listen() never replies."""
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        yield redis_socket


@pytest.fixture
def environment(transactional_db, redis_socket, tmp_path):
    url = urlsplit(os.environ["DATABASE_URL"])
    (tmp_path / "static").mkdir()
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": "a-test-key-that-is-long-enough-for-the-deployment-checks",
        "ALLOWED_HOSTS": "127.0.0.1",
        "PROXY_COUNT": "1",
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}",
        "REDIS_URL": f"redis://127.0.0.1:{redis_socket.getsockname()[1]}",
        "DATA_DIRECTORY": str(tmp_path),
    }


@pytest.fixture
def run_python(environment):
    def run_subprocess(*arguments):
        return subprocess.run(
            [sys.executable, *arguments],
            cwd=BASE_DIR,
            env=environment,
            capture_output=True,
            text=True,
        )

    return run_subprocess


@pytest.fixture
def server(environment):
    server = ProductionServer(environment)
    yield server
    server.stop_process()
