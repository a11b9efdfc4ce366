from django.apps import AppConfig

from core.staff_groups import CONTENT_EDITOR_GROUP, list_model_permissions


class DrugsConfig(AppConfig):
    name = "drugs"
    content_loader = "drugs.content.loader.load_drug_content"
    staff_permissions = {CONTENT_EDITOR_GROUP: list_model_permissions("drug", "interactionpair")}
