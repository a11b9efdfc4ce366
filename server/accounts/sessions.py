"""Creation and lookup of device sessions."""

import hashlib
from datetime import timedelta

from django.utils import timezone

from accounts.models import DeviceSession, User, generate_token

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_WRITE_INTERVAL = timedelta(days=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(*, user: User) -> tuple[DeviceSession, str]:
    """Return a new session for `user` and its bearer token."""
    token = generate_token()
    return DeviceSession.objects.create(user=user, token_hash=hash_token(token)), token


def resume_session(*, token: str) -> DeviceSession | None:
    """Return the unexpired session of `token`, and record its use."""
    try:
        session = DeviceSession.objects.select_related("user").get(token_hash=hash_token(token))
    except DeviceSession.DoesNotExist:
        return None
    now = timezone.now()
    idle_time = now - session.last_used_at
    if idle_time >= SESSION_IDLE_TIMEOUT or not session.user.is_active:
        return None
    if idle_time >= LAST_USED_WRITE_INTERVAL:
        DeviceSession.objects.filter(pk=session.pk).update(last_used_at=now)
    return session
