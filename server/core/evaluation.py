"""Case files and pass rates for the commands that measure quality."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from django.core.management import CommandError
from rest_framework.serializers import Serializer

from core.errors import flatten_errors

Case = dict[str, Any]
# A serializer class, or a function that chooses one. It is called with `data=`.
SerializerFactory = Callable[..., Serializer]


@dataclass
class Metric:
    case_count: int = 0
    failures: list[str] = field(default_factory=list)

    @property
    def pass_count(self) -> int:
        return self.case_count - len(self.failures)

    @property
    def pass_rate(self) -> float:
        return self.pass_count / self.case_count


def format_metric(name: str, metric: Metric, *, show_failures: bool = True) -> str:
    summary = f"{name}: {metric.pass_count}/{metric.case_count} ({metric.pass_rate:.1%})"
    return "\n  ".join([summary, *metric.failures]) if show_failures else summary


def parse_case(line: str, location: str, create_serializer: SerializerFactory) -> Case:
    try:
        serializer = create_serializer(data=json.loads(line))
    except json.JSONDecodeError as error:
        raise CommandError(f"{location}: invalid JSON: {error.msg}") from None
    if not serializer.is_valid():
        field_path, message = next(flatten_errors(serializer.errors))
        raise CommandError(f"{location}: {field_path or 'case'}: {message}")
    return serializer.validated_data


def read_cases(path: Path, create_serializer: SerializerFactory) -> list[Case]:
    """Return the validated cases of a JSON Lines file."""
    try:
        lines = path.read_text(encoding="utf-8-sig").splitlines()
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"{path}: {error}") from None
    cases = [
        parse_case(line, f"{path}: line {line_number}", create_serializer)
        for line_number, line in enumerate(lines, start=1)
        if line.strip()
    ]
    if not cases:
        raise CommandError(f"{path}: the file has no cases")
    return cases
