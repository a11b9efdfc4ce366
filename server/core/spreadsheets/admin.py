from typing import Any

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.core.files.uploadedfile import UploadedFile
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from import_export.admin import ImportExportMixin
from import_export.forms import ExportForm, ImportForm
from import_export.tmp_storages import CacheStorage

from core.spreadsheets.formats import CsvFormat, SpreadsheetError, XlsxFormat, validate_file_size
from core.spreadsheets.resources import SpreadsheetResult

# An export is built in memory.
MAX_EXPORT_ROW_COUNT = 50_000


class SpreadsheetImportForm(ImportForm):
    def clean_import_file(self) -> UploadedFile:
        file = self.cleaned_data["import_file"]
        try:
            validate_file_size(file.size)
        except SpreadsheetError as error:
            raise ValidationError(str(error)) from None
        return file


class PreviewStorage(CacheStorage):
    """Holds the upload in the shared cache, because another process may handle the confirmation."""

    def read(self) -> bytes:
        content = super().read()
        if content is None:
            raise SpreadsheetError("This upload was already imported, or it has expired.")
        return content


class SpreadsheetAdminMixin(ImportExportMixin):
    """Adds CSV and XLSX import, with a preview, and export. Set `resource_classes`."""

    import_formats = export_formats = [CsvFormat, XlsxFormat]
    import_form_class = SpreadsheetImportForm
    export_form_class = ExportForm
    import_template_name = "admin/spreadsheet_import.html"
    tmp_storage_class = PreviewStorage

    def has_import_permission(self, request: HttpRequest) -> bool:
        return self.has_add_permission(request) and self.has_change_permission(request)

    def has_export_permission(self, request: HttpRequest) -> bool:
        return self.has_view_permission(request)

    def add_data_read_fail_error_to_form(self, form: ImportForm, error: Exception) -> None:
        if isinstance(error, SpreadsheetError):
            form.add_error("import_file", str(error))
        else:
            super().add_data_read_fail_error_to_form(form, error)

    def process_import(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        try:
            return super().process_import(request, **kwargs)
        except SpreadsheetError as error:
            messages.error(request, str(error))
            return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_import")

    def process_result(self, result: SpreadsheetResult, request: HttpRequest) -> HttpResponse:
        # The database can change between the preview and the confirmation.
        if result.error_messages:
            raise SpreadsheetError(f"Nothing was imported. {result.error_messages[0]}")
        return super().process_result(result, request)

    def get_data_for_export(self, request: HttpRequest, queryset: QuerySet, **kwargs: Any) -> Any:
        if queryset.count() > MAX_EXPORT_ROW_COUNT:
            raise SpreadsheetError(
                f"An export holds at most {MAX_EXPORT_ROW_COUNT:,} rows. Filter the list first."
            )
        return super().get_data_for_export(request, queryset, **kwargs)
