from django.db import connection
from psycopg_pool import PoolTimeout


def discard_stale_connections(error: Exception) -> None:
    """Replace the pool's connections after `error`.

    A PostgreSQL restart breaks all of them, and each would otherwise fail one more request.
    """
    # After a timeout none is idle, and replacing the busy ones would add to an overload.
    if not isinstance(error.__cause__, PoolTimeout):
        connection.pool.drain()  # type: ignore[attr-defined]
