"""Finds the models that hold a user's data, and fills them.

An app with such a model defines create_account_data(*, user, baby) in tests/account_data.py,
which creates at least one row of each of them.
"""

import importlib
from pathlib import Path

from django.apps import apps

from accounts.models import User


def list_user_related_models():
    """Return User and every model that reaches it through a chain of foreign keys."""
    models = [User]
    for model in models:
        for field in model._meta.get_fields(include_hidden=True):
            is_reverse_foreign_key = not field.concrete and (field.one_to_many or field.one_to_one)
            if is_reverse_foreign_key and field.related_model not in models:
                models.append(field.related_model)
    return models


def create_all_account_data(*, user, baby):
    for app_config in apps.get_app_configs():
        if Path(app_config.path, "tests", "account_data.py").exists():
            module = importlib.import_module(f"{app_config.name}.tests.account_data")
            module.create_account_data(user=user, baby=baby)
