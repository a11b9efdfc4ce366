from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.models import DeviceSession, User
from accounts.sessions import resume_session


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate(self, request: Request) -> tuple[User, DeviceSession]:
        credentials = super().authenticate(request)
        if credentials is None:
            # The app shows this message, and the default one is not written for caregivers.
            raise NotAuthenticated("Please sign in to continue.")
        return credentials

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
