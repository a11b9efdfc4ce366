"""Serializer fields for what caregivers type."""

import unicodedata
from typing import Any

from rest_framework import serializers

from accounts.models import UserManager


class NormalizedEmailField(serializers.EmailField):
    default_error_messages = {
        "blank": "Enter your email address.",
        "invalid": "Enter an email address like name@example.com.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return UserManager.normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    default_error_messages = {
        "blank": "Enter a password.",
        "max_length": "Use a password of at most {max_length} characters.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=256, trim_whitespace=False, **kwargs)


class CodeField(serializers.CharField):
    default_error_messages = {
        "blank": "Enter the code.",
        "max_length": "Enter only the code, without the rest of the message.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=32, **kwargs)


class NameField(serializers.CharField):
    """A single-line name of at most 30 characters, in any script."""

    default_error_messages = {
        "blank": "Enter a name.",
        "max_length": "Use at most {max_length} characters.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=30, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = " ".join(unicodedata.normalize("NFC", super().to_internal_value(data)).split())
        if not any(character.isprintable() and character != " " for character in name):
            self.fail("blank")
        return name
