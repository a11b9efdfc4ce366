"""Sign-up, sign-in and password changes."""

from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction

from accounts.models import DeviceSession, PasswordReset, User, hash_token
from accounts.sessions import revoke_sessions
from core.errors import ApiError


def validate_new_password(*, user: User, password: str, field: str) -> None:
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise ApiError(error.messages[0], code="weak_password", field=field) from None


def verify_password(*, user: User, password: str, field: str) -> None:
    if not user.check_password(password):
        raise ApiError("That password isn’t right.", code="wrong_password", field=field)


def create_account(*, email: str, password: str, display_name: str = "") -> User:
    validate_new_password(user=User(email=email), password=password, field="password")
    try:
        with transaction.atomic():
            return User.objects.create_user(email, password, display_name=display_name)
    except IntegrityError:
        message = "This email already has an account. Sign in instead."
        raise ApiError(message, code="email_taken", field="email") from None


def authenticate_user(*, email: str, password: str) -> User:
    """Raise a 400 for wrong credentials, because the app treats a 401 as an expired session."""
    user = authenticate(username=email, password=password)
    if user is None:
        message = "That email and password don’t match. Check them and try again."
        raise ApiError(message, code="invalid_credentials")
    return user


@transaction.atomic
def replace_password(
    *, user: User, new_password: str, current_session: DeviceSession | None = None
) -> None:
    """Set the password, and revoke the reset code and every session except `current_session`."""
    validate_new_password(user=user, password=new_password, field="new_password")
    PasswordReset.objects.filter(user=user).delete()
    user.set_password(new_password)
    user.save(update_fields=["password"])
    sessions = user.device_sessions.all()
    if current_session:
        sessions.filter(pk=current_session.pk).update(password_digest=hash_token(user.password))
        sessions = sessions.exclude(pk=current_session.pk)
    revoke_sessions(sessions=sessions)


def change_password(*, session: DeviceSession, current_password: str, new_password: str) -> None:
    verify_password(user=session.user, password=current_password, field="current_password")
    replace_password(user=session.user, new_password=new_password, current_session=session)
