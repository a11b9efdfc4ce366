from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    [camelized_key] = camelize({key: None})
    return camelized_key


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_key(key): camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES):
        return [camelize_keys(item) for item in data]
    return data


class CachingCamelCaseJSONRenderer(JSONRenderer):
    """Unlike the library's renderer, converts each distinct key only once."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(camelize_keys(data), *args, **kwargs)
