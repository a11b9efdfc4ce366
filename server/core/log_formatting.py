"""Formats log records as JSON lines, from an allowlist of values that cannot be personal data.

No pattern can recognize health data, so everything that could quote input is omitted: paths,
query strings, exception messages, and arguments other than integers and UUIDs.
"""

import json
import logging
import traceback
from collections.abc import Mapping
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import UUID

from celery import current_task

from config.env import BASE_DIR

REDACTED = "[redacted]"


def is_project_source(pathname: str) -> bool:
    path = Path(pathname).resolve()
    return path.is_relative_to(BASE_DIR) and "site-packages" not in path.parts


def get_message_template(record: logging.LogRecord) -> str:
    """A library's message without arguments can be already interpolated, so it is redacted."""
    is_template = bool(record.args) or is_project_source(record.pathname)
    return record.msg if is_template and isinstance(record.msg, str) else REDACTED


def list_safe_arguments(record: logging.LogRecord) -> list[str]:
    arguments = record.args.values() if isinstance(record.args, Mapping) else record.args or ()
    return [str(value) if isinstance(value, int | UUID) else REDACTED for value in arguments]


def get_route(record: logging.LogRecord) -> str | None:
    """Return the URL pattern, without its values, of the request that Django attached."""
    resolver_match = getattr(getattr(record, "request", None), "resolver_match", None)
    return resolver_match.route if resolver_match else None


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def describe_exception(error: BaseException) -> dict[str, Any]:
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        errors = list_exception_chain(record.exc_info[1] if record.exc_info else None)
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "source": f"{record.pathname}:{record.lineno}",
            "message": get_message_template(record),
            "arguments": list_safe_arguments(record),
            "route": get_route(record),
            "status": getattr(record, "status_code", None),
            "task": current_task.name if current_task else None,
            "exceptions": [describe_exception(error) for error in errors],
        }
        return json.dumps({key: value for key, value in entry.items() if value})
