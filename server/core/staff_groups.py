"""Back-office groups. An app grants permissions with `staff_permissions` on its AppConfig."""

from typing import Any

from django.apps import AppConfig, apps

CONTENT_EDITOR_GROUP = "Content editor"


def list_model_permissions(*model_names: str) -> list[str]:
    actions = ("add", "change", "delete", "view")
    return [f"{action}_{model_name}" for model_name in model_names for action in actions]


def grant_staff_permissions(app_config: AppConfig, **kwargs: Any) -> None:
    """Apply app_config.staff_permissions, which maps group names to permission codenames."""
    for group_name, codenames in getattr(app_config, "staff_permissions", {}).items():
        group, _ = apps.get_model("auth.Group").objects.get_or_create(name=group_name)
        permissions = apps.get_model("auth.Permission").objects.filter(
            content_type__app_label=app_config.label, codename__in=codenames
        )
        group.permissions.add(*permissions)
