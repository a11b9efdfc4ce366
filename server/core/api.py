"""Building blocks for views."""

from collections.abc import Iterable, Sequence
from typing import Any

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer

shared_serializers: dict[tuple[type[BaseSerializer], bool], BaseSerializer] = {}


class GuestAccessMixin:
    """Opts a view out of authentication, so that an expired token does not cause a 401."""

    authentication_classes: Sequence[Any] = ()
    permission_classes: Sequence[Any] = (AllowAny,)


def get_shared_serializer(
    serializer_class: type[BaseSerializer], *, partial: bool = False
) -> BaseSerializer:
    """Return one instance, without a context, for all requests. Each new one copies its fields."""
    key = (serializer_class, partial)
    if key not in shared_serializers:
        shared_serializers[key] = serializer_class(partial=partial)
    return shared_serializers[key]


def validate_query(request: Request, serializer_class: type[BaseSerializer]) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).run_validation(request.query_params)


def validate_body(request: Request, serializer_class: type[BaseSerializer]) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).run_validation(request.data)


def validate_partial_body(
    request: Request, serializer_class: type[BaseSerializer]
) -> dict[str, Any]:
    return get_shared_serializer(serializer_class, partial=True).run_validation(request.data)


def serialize_instance(instance: Any, serializer_class: type[BaseSerializer]) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).to_representation(instance)


def serialize_instances(
    instances: Iterable[Any], serializer_class: type[BaseSerializer]
) -> list[dict[str, Any]]:
    return [serialize_instance(instance, serializer_class) for instance in instances]
