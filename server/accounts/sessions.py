"""Creation, lookup and revocation of device sessions."""

from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import DeviceSession, User, generate_token, hash_token
from live_updates.publishing import publish_revocation

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_WRITE_INTERVAL = timedelta(days=1)
MAX_SESSIONS_PER_USER = 50


def revoke_sessions(*, sessions: QuerySet[DeviceSession]) -> None:
    """Delete `sessions` and close their sockets."""
    session_ids = list(sessions.values_list("pk", flat=True))
    DeviceSession.objects.filter(pk__in=session_ids).delete()
    publish_revocation(session_ids=session_ids)


def create_session(*, user: User) -> tuple[DeviceSession, str]:
    """Return a new session for `user` and its bearer token.

    Beyond MAX_SESSIONS_PER_USER, the least recently used session is revoked.
    """
    token = generate_token()
    session = DeviceSession.objects.create(
        user=user, token_hash=hash_token(token), password_digest=hash_token(user.password)
    )
    revoke_sessions(sessions=user.device_sessions.order_by("-last_used_at")[MAX_SESSIONS_PER_USER:])
    return session, token


def find_valid_session(**lookup: str) -> DeviceSession | None:
    """Return the session that the unique `lookup` selects, unless it has ended."""
    try:
        session = DeviceSession.objects.select_related("user").get(**lookup)
    except DeviceSession.DoesNotExist:
        return None
    is_valid = (
        session.user.is_active
        and session.password_digest == hash_token(session.user.password)
        and timezone.now() - session.last_used_at < SESSION_IDLE_TIMEOUT
    )
    return session if is_valid else None


def resume_session(*, token: str) -> DeviceSession | None:
    """Return the valid session of `token`, and record its use."""
    session = find_valid_session(token_hash=hash_token(token))
    now = timezone.now()
    if session and now - session.last_used_at >= LAST_USED_WRITE_INTERVAL:
        DeviceSession.objects.filter(pk=session.pk).update(last_used_at=now)
    return session
