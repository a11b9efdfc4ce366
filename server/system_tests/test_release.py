"""A release has neither server/dev nor the packages of the dev dependency group."""

import importlib.metadata
import secrets
import shutil
import subprocess
import sys
import tomllib

import pytest

from config.env import BASE_DIR
from dev import processes
from system_tests.support.device import send_request

# -S omits site-packages, so only the packages on PYTHONPATH can be imported.
PYTHON_COMMAND = [sys.executable, "-S"]
RELEASE_COMMANDS = [
    "check --deploy --fail-level WARNING",
    "migrate --noinput",
    "load_content",
    "collectstatic --noinput",
]
UNRELEASED_NAMES = [".*", "benchmarks", "conftest.py", "dev", "*_tests", "tests", "var"]


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release") / "server"
    return shutil.copytree(BASE_DIR, directory, ignore=shutil.ignore_patterns(*UNRELEASED_NAMES))


@pytest.fixture(scope="module")
def package_directory(tmp_path_factory):
    """Links to the installed packages that poetry.lock lists in the main group."""
    directory = tmp_path_factory.mktemp("packages")
    packages = tomllib.loads((BASE_DIR / "poetry.lock").read_text())["package"]
    top_level_paths = {
        distribution.locate_file(file.parts[0])
        for package in packages
        if "main" in package["groups"]
        for distribution in importlib.metadata.distributions(name=package["name"])
        for file in distribution.files
        if file.parts[0] != ".."
    }
    for path in top_level_paths:
        (directory / path.name).symlink_to(path)
    return directory


@pytest.fixture(scope="module")
def popen_options(topology, release_directory, package_directory):
    variables = {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "PYTHONPATH": str(package_directory),
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": processes.HOST,
        "PROXY_COUNT": "1",
        "DEFAULT_FROM_EMAIL": "hello@tendling.example",
    }
    return {"cwd": release_directory, "env": topology.environment | variables}


def test_every_released_module_can_be_imported(release_directory, popen_options):
    paths = [path.relative_to(release_directory) for path in release_directory.rglob("*.py")]
    names = [".".join(path.with_suffix("").parts).removesuffix(".__init__") for path in paths]
    script = "import django, sys; django.setup(); list(map(__import__, sys.argv[1:]))"

    result = subprocess.run([*PYTHON_COMMAND, "-c", script, *names], **popen_options)

    assert result.returncode == 0


def test_a_release_serves_the_api_and_the_back_office(popen_options):
    for release_command in RELEASE_COMMANDS:
        arguments = [*PYTHON_COMMAND, "manage.py", *release_command.split()]
        subprocess.run(arguments, check=True, **popen_options)
    port = processes.find_free_port()
    command = [*PYTHON_COMMAND, "-m", *processes.SERVER_COMMAND.split(), "--port", str(port)]
    paths = ["/health", "/symptoms", "/admin/login/", "/static/admin/css/base.css"]

    with processes.Service(command, port=port, **popen_options) as server:
        statuses = {path: send_request(server, "GET", path).status_code for path in paths}

    assert statuses == dict.fromkeys(paths, 200)


@pytest.mark.parametrize(
    "command",
    [processes.SERVER_COMMAND, processes.WORKER_COMMAND, processes.BEAT_COMMAND, *RELEASE_COMMANDS],
)
def test_the_documented_command_is_the_tested_one(command):
    page = (BASE_DIR.parent / "docs" / "deployment.md").read_text()

    assert command in " ".join(page.replace("\\\n", "").split())
