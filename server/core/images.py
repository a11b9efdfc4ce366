"""Validation and re-encoding of uploaded images."""

import io
import uuid
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

IMAGE_CONTENT_TYPE = "image/jpeg"
MAX_IMAGE_MEGABYTES = 10
# A JPEG is decoded at a reduced size. The other formats need about 12 bytes of memory a pixel.
MAX_JPEG_MEGAPIXELS = 50
MAX_OTHER_MEGAPIXELS = 13
MAX_STORED_SIZE = (1200, 1200)
FILE_SIZE_MESSAGE = f"Choose a photo of {MAX_IMAGE_MEGABYTES} MB or less."
PIXEL_COUNT_MESSAGE = (
    f"Choose a JPEG of up to {MAX_JPEG_MEGAPIXELS} megapixels, "
    f"or a PNG or WebP of up to {MAX_OTHER_MEGAPIXELS}."
)


def reencode_image(upload: File) -> ContentFile:
    """Return `upload` as an upright JPEG with no metadata and a random name."""
    if upload.size > MAX_IMAGE_MEGABYTES * 1024 * 1024:
        raise ValidationError(FILE_SIZE_MESSAGE)
    try:
        with Image.open(upload, formats=["JPEG", "PNG", "WEBP"]) as source:
            is_jpeg = isinstance(source, JpegImageFile)
            max_megapixels = MAX_JPEG_MEGAPIXELS if is_jpeg else MAX_OTHER_MEGAPIXELS
            if source.width * source.height > max_megapixels * 1_000_000:
                raise ValidationError(PIXEL_COUNT_MESSAGE)
            source.thumbnail(MAX_STORED_SIZE)
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError:
        raise ValidationError(PIXEL_COUNT_MESSAGE) from None
    except (OSError, SyntaxError, ValueError):
        raise ValidationError("We couldn’t read that photo. Use a JPEG, PNG or WebP.") from None
    # A new image inherits no EXIF, XMP or comment from the upload.
    result = Image.new("RGB", upright.size, "white")
    result.paste(upright, mask=upright)
    output = io.BytesIO()
    result.save(output, "JPEG", quality=88)
    return ContentFile(output.getvalue(), name=f"{uuid.uuid4().hex}.jpg")


class ReencodedImageField(forms.FileField):
    """The admin's form field for every models.ImageField."""

    def to_python(self, data: Any) -> File | None:
        upload = super().to_python(data)
        return reencode_image(upload) if upload else None
