from django.apps import AppConfig

from core.staff_groups import CONTENT_EDITOR_GROUP, list_model_permissions


class ConditionsConfig(AppConfig):
    name = "conditions"
    verbose_name = "Symptom checker"
    content_loader = "conditions.content.loading.load_content"
    staff_permissions = {
        CONTENT_EDITOR_GROUP: list_model_permissions(
            "symptom", "redflag", "carerule", "symptomgroup", "condition", "careoverride"
        )
    }
