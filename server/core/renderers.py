from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer
from rest_framework.utils.encoders import JSONEncoder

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
    """Unlike the library's renderer, converts each distinct key once, and encodes with orjson."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(camelize_keys(data), JSONEncoder().default, orjson.OPT_UTC_Z)
