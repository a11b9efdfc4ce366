from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.admin import UserAdmin
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest
from rest_framework.request import Request

from accounts.models import StaffAccount, UserManager
from accounts.throttling import TooManyAttemptsError, throttle_attempt


class ThrottledLoginForm(AdminAuthenticationForm):
    """Shares its counters with the API's sign-in, which accepts the same passwords."""

    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        email = UserManager.normalize_email(self.cleaned_data.get("username"))
        try:
            throttle_attempt(Request(self.request), scope="password", identifier=email)
        except TooManyAttemptsError as error:
            raise ValidationError(str(error.detail), code="throttled") from None
        return super().clean()


admin.site.login_form = ThrottledLoginForm


@admin.register(StaffAccount)
class StaffAccountAdmin(UserAdmin):
    """No group has permissions for this model, so only superusers can open it."""

    ordering = ["email"]
    list_display = ["email", "is_active", "is_superuser", "last_login"]
    list_filter = ["is_active", "is_superuser", "groups"]
    search_fields = ["email"]
    filter_horizontal = ["groups"]
    fieldsets = [
        (None, {"fields": ["email", "password"]}),
        ("Access", {"fields": ["is_active", "is_superuser", "groups"]}),
    ]
    add_fieldsets = [(None, {"fields": ["email", "password1", "password2", "groups"]})]

    def get_queryset(self, request: HttpRequest) -> QuerySet[StaffAccount]:
        return super().get_queryset(request).filter(is_staff=True)

    def save_model(self, request: HttpRequest, obj: StaffAccount, form: Any, change: bool) -> None:
        obj.is_staff = True
        super().save_model(request, obj, form, change)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """Deactivate instead: deletion here would skip refunds and erase the audit log."""
        return False
