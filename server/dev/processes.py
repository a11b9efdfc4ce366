"""Runs production processes on loopback, for the system tests and the benchmarks."""

import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from typing import Any, Self

import psutil

from config.env import BASE_DIR

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 30

# docs/deployment.md gives the same commands.
SERVER_COMMAND = (
    "uvicorn config.asgi:application --no-proxy-headers --lifespan off --ws-max-size 1024"
    " --timeout-keep-alive 620 --timeout-graceful-shutdown 20"
)
# Django runs each request in a new thread, and glibc would give each thread its own arena.
SERVER_VARIABLES = ["MALLOC_ARENA_MAX=2"]
WORKER_COMMAND = "celery --app config worker --concurrency 2 --without-gossip --without-mingle"
BEAT_COMMAND = "celery --app config beat"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


class Service:
    """A restartable process. As a context manager, it is ready on entry and stopped on exit."""

    process: subprocess.Popen

    def __init__(
        self,
        command: Sequence[str],
        *,
        port: int | None = None,
        stop_signal: signal.Signals = signal.SIGTERM,
        **popen_options: Any,
    ) -> None:
        self.command = command
        self.port = port
        self.stop_signal = stop_signal
        self.popen_options = {"cwd": BASE_DIR, "stdout": subprocess.DEVNULL, **popen_options}

    def __enter__(self) -> Self:
        self.start_process()
        try:
            self.wait_until_listening()
        except BaseException:
            self.kill_process()
            raise
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop_process()

    def is_running(self) -> bool:
        return self.process.poll() is None

    def start_process(self) -> None:
        if self.port:
            # Raises if the port is in use, so that another listener is never taken for this one.
            socket.create_server((HOST, self.port)).close()
        self.process = subprocess.Popen(self.command, **self.popen_options)

    def wait_until_listening(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while self.port and not is_listening(self.port):
            if not self.is_running() or time.monotonic() > deadline:
                raise RuntimeError(f"{self.command!r} did not listen on port {self.port}.")
            time.sleep(0.1)

    def signal_process_tree(self, signal_number: signal.Signals) -> None:
        if self.is_running():
            parent = psutil.Process(self.process.pid)
            for process in [parent, *parent.children(recursive=True)]:
                with suppress(psutil.NoSuchProcess):
                    process.send_signal(signal_number)

    def kill_process(self) -> None:
        """End the process and its descendants without any cleanup, as a crash does."""
        self.signal_process_tree(signal.SIGKILL)
        self.process.wait()

    def stop_process(self) -> None:
        """Send `stop_signal`, and kill the process if it outlasts STOP_TIMEOUT_SECONDS."""
        self.process.send_signal(self.stop_signal)
        try:
            self.process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.kill_process()

    @contextmanager
    def suspend_process(self) -> Iterator[None]:
        """While it is suspended, the process keeps its connections open and answers nothing."""
        self.signal_process_tree(signal.SIGSTOP)
        try:
            yield
        finally:
            self.signal_process_tree(signal.SIGCONT)


def build_python_command(command: str, *arguments: str) -> list[str]:
    """Return the arguments that run the module `command` with the current interpreter."""
    return [sys.executable, "-m", *command.split(), *arguments]


def create_redis(*, port: int, **popen_options: Any) -> Service:
    """The instance has no persistence, so a restart loses every key."""
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    return Service(command, port=port, **popen_options)


def create_server(*, port: int, **popen_options: Any) -> Service:
    command = build_python_command(SERVER_COMMAND, "--host", HOST, "--port", str(port))
    return Service(["env", *SERVER_VARIABLES, *command], port=port, **popen_options)
