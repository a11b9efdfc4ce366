from django.apps import AppConfig

from core.staff_groups import CONTENT_EDITOR_GROUP, list_model_permissions


class DiscountsConfig(AppConfig):
    name = "discounts"
    staff_permissions = {CONTENT_EDITOR_GROUP: list_model_permissions("discountoffer")}
