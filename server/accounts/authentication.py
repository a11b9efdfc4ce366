from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeviceSession, User
from accounts.sessions import resume_session


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = resume_session(token=key)
        if session is None:
            raise AuthenticationFailed("Please sign in again.", code="session_expired")
        return session.user, session


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed IsAuthenticated."""
    return cast(User, request.user)


def get_request_session(request: Request) -> DeviceSession:
    """Return the device session of a request that has passed IsAuthenticated."""
    return cast(DeviceSession, request.auth)
