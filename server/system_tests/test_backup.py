"""The backup and restore commands of docs/deployment.md."""

import io
import subprocess

import pytest
from PIL import Image

from system_tests.support.postgresql import find_program


@pytest.fixture
def create_restored_server(topology, tmp_path):
    def run_command(*arguments):
        subprocess.run(arguments, cwd=tmp_path, check=True)

    def restore_backup():
        source_url = topology.get_database_url()
        target_url = topology.get_database_url("restored")
        run_command(find_program("pg_dump"), "--format=custom", "--file=tendling.dump", source_url)
        run_command("tar", "-cf", "tendling-files.tar", "-C", topology.data_directory, ".")
        topology.create_database("restored")
        options = ["--no-owner", "--single-transaction", f"--dbname={target_url}"]
        run_command(find_program("pg_restore"), *options, "tendling.dump")
        run_command("tar", "-xf", "tendling-files.tar")
        return topology.create_server(
            "restored-server", DATABASE_URL=target_url, DATA_DIRECTORY=str(tmp_path)
        )

    return restore_backup


@pytest.mark.usefixtures("load_content")
def test_a_restored_server_gives_the_same_responses(create_restored_server, device, medication):
    photo = io.BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "JPEG")
    photo_path = f"/medications/{medication.id}/photo"
    device.send_request("PUT", photo_path, files={"photo": photo.getvalue()}).raise_for_status()
    device.record_dose(medication).raise_for_status()
    paths = [photo_path, f"/medications/{medication.id}/history", "/drugs?q=tylenl", "/symptoms"]
    expected_bodies = [device.get(path).content for path in paths]

    with create_restored_server() as server:
        device.server = server

        assert [device.get(path).content for path in paths] == expected_bodies
