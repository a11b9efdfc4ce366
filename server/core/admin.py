from typing import Any

from django.contrib import admin
from django.http import HttpRequest

admin.site.site_header = "Tendling back office"
admin.site.site_title = "Tendling"
admin.site.site_url = None


class FixedKeyAdmin(admin.ModelAdmin):
    """Saving a changed primary key would copy the row, so the key is editable only when adding."""

    # The fields from which the add form proposes a slug for the key.
    key_source_fields: tuple[str, ...] = ()

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return [self.opts.pk.name] if obj else []

    def get_prepopulated_fields(self, request: HttpRequest, obj: Any = None) -> dict[str, Any]:
        if obj or not self.key_source_fields:
            return {}
        return {self.opts.pk.name: self.key_source_fields}
