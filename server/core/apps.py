from django.apps import AppConfig
from django.db.models.signals import post_migrate

from core.staff_groups import grant_staff_permissions


class CoreConfig(AppConfig):
    name = "core"

    def ready(self) -> None:
        # Permissions do not exist until django.contrib.auth has handled the same signal.
        post_migrate.connect(grant_staff_permissions)
