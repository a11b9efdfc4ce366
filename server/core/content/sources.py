from typing import Any

from django.core.exceptions import ValidationError

from core.content.files import SourceSerializer


def validate_sources(value: Any) -> None:
    """Validate a JSONField that holds a page's sources."""
    if not SourceSerializer(data=value, many=True).is_valid():
        raise ValidationError('Expected a list such as [{"title": "…", "url": "https://…"}].')
