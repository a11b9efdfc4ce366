from django.apps import AppConfig

from core.staff_groups import CONTENT_EDITOR_GROUP, list_model_permissions


class ArticlesConfig(AppConfig):
    name = "articles"
    content_loader = "articles.loading.load_content"
    staff_permissions = {CONTENT_EDITOR_GROUP: list_model_permissions("article")}
