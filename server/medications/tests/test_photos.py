import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from medications.models import Medication, get_private_storage


def create_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone"
    output = io.BytesIO()
    Image.new("RGB", (20, 20), "pink").save(output, "JPEG", exif=exif)
    return output.getvalue()


def upload_photo(client, medication_id, content=None):
    photo = SimpleUploadedFile("photo.jpg", content or create_jpeg())
    return client.put(f"/medications/{medication_id}/photo", {"photo": photo}, format="multipart")


@pytest.fixture
def photo_uri(owner, medication_id):
    return upload_photo(owner.client, medication_id).json()["pillPhotoUri"]


def test_photo_is_served_without_metadata(owner, photo_uri):
    response = owner.client.get(photo_uri)

    assert dict(Image.open(io.BytesIO(response.content)).getexif()) == {}


def test_member_can_download_with_an_image_loader(member, photo_uri):
    response = member.client.get(photo_uri, headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_guest_gets_401(guest_client, photo_uri, method):
    assert guest_client.generic(method, photo_uri).status_code == 401


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_other_user_gets_404(other_user, photo_uri, method):
    assert other_user.client.generic(method, photo_uri).status_code == 404


def test_other_user_cannot_upload(other_user, medication_id):
    assert upload_photo(other_user.client, medication_id).status_code == 404


def test_missing_photo_is_404(owner, medication_id):
    assert owner.client.get(f"/medications/{medication_id}/photo").status_code == 404


@pytest.mark.parametrize(
    ("byte_count", "expected"), [(100, "couldn’t read"), (10 * 1024 * 1024 + 1, "10 MB")]
)
def test_unusable_file_is_refused_with_the_cause(owner, medication_id, byte_count, expected):
    response = upload_photo(owner.client, medication_id, b"x" * byte_count)

    assert expected in response.json()["fieldErrors"]["photo"][0]


def test_new_photo_has_a_new_uri(owner, medication_id, photo_uri):
    assert upload_photo(owner.client, medication_id).json()["pillPhotoUri"] != photo_uri


@pytest.mark.parametrize(
    "drop_photo",
    [
        upload_photo,
        lambda client, medication_id: client.delete(f"/medications/{medication_id}/photo"),
        lambda client, medication_id: client.delete(f"/medications/{medication_id}"),
    ],
    ids=["replace photo", "delete photo", "delete medication"],
)
def test_unreferenced_file_is_deleted(
    owner, medication_id, photo_uri, django_capture_on_commit_callbacks, drop_photo
):
    file_name = Medication.objects.get().pill_photo.name
    assert get_private_storage().exists(file_name)

    with django_capture_on_commit_callbacks(execute=True):
        drop_photo(owner.client, medication_id)

    assert not get_private_storage().exists(file_name)
