from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSet

from accounts import credentials, deletion, password_reset, serializers
from accounts.authentication import get_request_session, get_request_user
from accounts.models import DeviceSession, User
from accounts.sessions import create_session, revoke_sessions
from accounts.throttling import throttle_attempt
from babies.sharing import rename_caregiver
from core.api import GuestAccessMixin, serialize_instance, validate_body


def respond_with_new_session(user: User, status_code: int = status.HTTP_200_OK) -> Response:
    session, token = create_session(user=user)
    body = serialize_instance({"token": token, "session": session}, serializers.SessionSerializer)
    return Response(body, status=status_code)


class GuestAuthViewSet(GuestAccessMixin, ViewSet):
    @extend_schema(
        request=serializers.SignUpSerializer, responses={201: serializers.SessionSerializer}
    )
    @action(detail=False, methods=["post"], url_path="sign-up")
    def sign_up(self, request: Request) -> Response:
        body = validate_body(request, serializers.SignUpSerializer)
        throttle_attempt(request, scope="password", identifier=body["email"])
        return respond_with_new_session(credentials.create_account(**body), status.HTTP_201_CREATED)

    @extend_schema(request=serializers.SignInSerializer, responses=serializers.SessionSerializer)
    @action(detail=False, methods=["post"], url_path="sign-in")
    def sign_in(self, request: Request) -> Response:
        body = validate_body(request, serializers.SignInSerializer)
        throttle_attempt(request, scope="password", identifier=body["email"])
        return respond_with_new_session(credentials.authenticate_user(**body))

    @extend_schema(request=serializers.ResetCodeSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="request-password-reset")
    def request_password_reset(self, request: Request) -> Response:
        body = validate_body(request, serializers.ResetCodeSerializer)
        throttle_attempt(request, scope="reset_request", identifier=body["email"])
        password_reset.request_password_reset(**body)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        request=serializers.PasswordResetSerializer, responses=serializers.SessionSerializer
    )
    @action(detail=False, methods=["post"], url_path="reset-password")
    def reset_password(self, request: Request) -> Response:
        body = validate_body(request, serializers.PasswordResetSerializer)
        throttle_attempt(request, scope="reset_code", identifier=body["email"])
        return respond_with_new_session(password_reset.reset_password(**body))


class SignedInAuthViewSet(ViewSet):
    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="sign-out")
    def sign_out(self, request: Request) -> Response:
        revoke_sessions(sessions=DeviceSession.objects.filter(pk=get_request_session(request).pk))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="change-password")
    def change_password(self, request: Request) -> Response:
        body = validate_body(request, serializers.PasswordChangeSerializer)
        session = get_request_session(request)
        throttle_attempt(request, scope="password", identifier=session.user.email)
        credentials.change_password(session=session, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.AccountDeletionSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="delete-account")
    def delete_account(self, request: Request) -> Response:
        body = validate_body(request, serializers.AccountDeletionSerializer)
        user = get_request_user(request)
        throttle_attempt(request, scope="password", identifier=user.email)
        deletion.delete_account(user=user, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(APIView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            serialize_instance(get_request_session(request), serializers.UserSerializer)
        )

    @extend_schema(request=serializers.UserUpdateSerializer, responses=serializers.UserSerializer)
    def patch(self, request: Request) -> Response:
        body = validate_body(request, serializers.UserUpdateSerializer)
        if "display_name" in body:
            rename_caregiver(user=get_request_user(request), display_name=body["display_name"])
        return self.get(request)
