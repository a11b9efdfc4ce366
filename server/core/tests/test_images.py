import io

import pytest
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from core.images import reencode_image


def build_upload(image, image_format="JPEG", **save_options):
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    return ContentFile(output.getvalue())


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_removes_metadata():
    exif = build_exif(ExifTags.Base.Artist, "Private name")
    upload = build_upload(Image.new("RGB", (8, 8)), exif=exif, comment="Private comment")

    assert b"Private" not in reencode_image(upload).read()


def test_applies_the_exif_orientation():
    exif = build_exif(ExifTags.Base.Orientation, 6)
    upload = build_upload(Image.new("RGB", (40, 20)), exif=exif)

    assert Image.open(reencode_image(upload)).size == (20, 40)


@pytest.mark.parametrize(("image_format", "size"), [("JPEG", (8000, 6300)), ("PNG", (4000, 3300))])
def test_rejects_too_many_pixels(image_format, size):
    upload = build_upload(Image.new("L", size), image_format)

    with pytest.raises(ValidationError, match="megapixels"):
        reencode_image(upload)


@pytest.mark.parametrize(("image_format", "size"), [("JPEG", (8064, 6048)), ("PNG", (4032, 3024))])
def test_reduces_a_full_size_phone_photo(image_format, size):
    upload = build_upload(Image.new("L", size), image_format)

    assert Image.open(reencode_image(upload)).size == (1200, 900)


def test_rejects_a_file_that_is_not_an_image():
    with pytest.raises(ValidationError, match="couldn’t read"):
        reencode_image(ContentFile(b"plain text"))


def test_serves_a_public_image(guest_client):
    name = default_storage.save("products/example.jpg", ContentFile(b"image bytes"))

    assert guest_client.get(f"/media/{name}").content == b"image bytes"


def test_missing_public_image_is_not_found(guest_client):
    assert guest_client.get("/media/products/missing.jpg").status_code == 404
