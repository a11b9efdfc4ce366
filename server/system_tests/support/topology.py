"""Every production process, on free loopback ports."""

import os
import secrets
import subprocess
import sys
from contextlib import contextmanager

import psycopg

from config.env import BASE_DIR
from dev import processes
from dev.processes import HOST, Service, build_python_command, find_free_port
from system_tests.support import postgresql
from system_tests.support.device import is_healthy
from system_tests.support.mail_server import MailServer
from system_tests.support.waiting import wait_until

DATABASE_NAME = "tendling"


class Topology:
    """`stack` stops the processes. Each one writes its log file in `directory`."""

    def __init__(self, *, stack, directory):
        self.stack = stack
        self.directory = directory
        self.data_directory = directory / "data"
        self.database_port = find_free_port()
        self.database_password = secrets.token_hex()

    def get_database_url(self, name=DATABASE_NAME):
        credentials = f"{postgresql.ROLE_NAME}:{self.database_password}"
        return f"postgresql://{credentials}@{HOST}:{self.database_port}/{name}"

    def open_log(self, name):
        """Return the Popen options that send a process's output to its log file."""
        log_file = self.stack.enter_context((self.directory / f"{name}.log").open("a"))
        return {"stdout": log_file, "stderr": log_file}

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text()

    def start_service(self, service):
        service.start_process()
        self.stack.callback(service.stop_process)
        return service

    def start_backing_services(self):
        cluster = postgresql.create_cluster(
            port=self.database_port, password=self.database_password, **self.open_log("postgresql")
        )
        self.postgresql = self.start_service(self.stack.enter_context(cluster))
        self.wait_for_database()
        self.create_database(DATABASE_NAME)
        redis = processes.create_redis(port=find_free_port(), **self.open_log("redis"))
        self.redis = self.stack.enter_context(redis)
        self.mail_server = MailServer(port=find_free_port())
        self.mail_server.start_listening()
        self.stack.callback(self.mail_server.stop_listening)
        self.environment = {
            "PATH": os.environ["PATH"],
            "DJANGO_SETTINGS_MODULE": "dev.loopback_settings",
            "DATABASE_URL": self.get_database_url(),
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}",
            "EMAIL_URL": f"smtp://{HOST}:{self.mail_server.port}",
            "DATA_DIRECTORY": str(self.data_directory),
        }

    def wait_for_database(self):
        command = [postgresql.find_program("pg_isready"), "-qd", self.get_database_url("postgres")]
        wait_until(lambda: subprocess.run(command).returncode == 0)

    def create_database(self, name):
        with psycopg.connect(self.get_database_url("postgres"), autocommit=True) as connection:
            connection.execute(f"CREATE DATABASE {name}")

    def run_management_command(self, name):
        arguments = [sys.executable, "manage.py", name]
        subprocess.run(arguments, cwd=BASE_DIR, env=self.environment, check=True)

    def create_server(self, name, **variables):
        environment = self.environment | variables
        return processes.create_server(
            port=find_free_port(), env=environment, **self.open_log(name)
        )

    def start_celery(self, name, *command):
        service = Service(
            build_python_command(*command), env=self.environment, **self.open_log(name)
        )
        return self.start_service(service)

    def start_application(self):
        (self.data_directory / "static").mkdir(parents=True)
        self.first_server = self.start_service(self.create_server("first-server"))
        self.second_server = self.start_service(self.create_server("second-server"))
        self.servers = [self.first_server, self.second_server]
        self.worker = self.start_celery("worker", processes.WORKER_COMMAND)
        schedule_path = str(self.data_directory / "beat-schedule")
        self.beat = self.start_celery("beat", processes.BEAT_COMMAND, "--schedule", schedule_path)

    def wait_until_healthy(self):
        for server in self.servers:
            server.wait_until_listening()
        wait_until(lambda: all(is_healthy(server) for server in self.servers))


def restart_service(service):
    service.stop_process()
    service.start_process()
    service.wait_until_listening()


@contextmanager
def stop_service(service):
    """Keep `service` stopped during the block. No other process is restarted afterwards."""
    service.stop_process()
    try:
        yield
    finally:
        restart_service(service)
