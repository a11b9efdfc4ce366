from django.apps import AppConfig

from core.staff_groups import CONTENT_EDITOR_GROUP, list_model_permissions

FULFILLMENT_GROUP = "Fulfillment"


class StoreConfig(AppConfig):
    name = "store"
    staff_permissions = {
        CONTENT_EDITOR_GROUP: list_model_permissions(
            "category", "product", "productimage", "variant"
        ),
        FULFILLMENT_GROUP: ["view_order", "fulfill_order"],
    }
