from typing import Any

from config.env import env
from config.settings.security import PROXY_COUNT

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.CachingCamelCaseJSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.StrictCamelCaseJSONParser"],
    "DEFAULT_PAGINATION_CLASS": "core.pagination.NextPagePagination",
    "DEFAULT_SCHEMA_CLASS": "core.schema.AutoSchemaWithErrors",
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

# The scopes of accounts.throttling. THROTTLE_RATES=ip_address=500/hour overrides one of them.
THROTTLE_RATES = {
    "ip_address": "120/hour",
    "password": "15/hour",
    "reset_request": "5/hour",
    "reset_code": "25/hour",
    "invitation_code": "10/hour",
    **env.dict("THROTTLE_RATES", default={}),
}

# Keeps "line1" from becoming "line_1".
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tendling API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}
