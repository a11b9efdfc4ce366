"""Test helpers that import and export spreadsheets."""

from django.core.files.uploadedfile import SimpleUploadedFile

from core.spreadsheets.formats import CsvFormat

FORMAT_INDEXES = {"csv": 0, "xlsx": 1}


def import_csv(resource_class, text):
    """Import `text`, and return the error messages."""
    return resource_class().import_data(CsvFormat().create_dataset(text.encode())).error_messages


def upload_file(client, admin_path, content, *, extension="csv"):
    file = SimpleUploadedFile(f"upload.{extension}", content)
    form = {"import_file": file, "format": FORMAT_INDEXES[extension]}
    return client.post(f"{admin_path}import/", form)


def confirm_import(client, admin_path, preview):
    form = preview.context["confirm_form"].initial
    return client.post(f"{admin_path}process_import/", form, follow=True)


def export_file(client, admin_path, *, extension="csv"):
    return client.post(f"{admin_path}export/", {"format": FORMAT_INDEXES[extension]}).content
