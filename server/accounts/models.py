import hashlib
import secrets
import uuid
from typing import Any, ClassVar

from django.contrib.auth import hashers
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models, transaction
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.crypto import salted_hmac


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    # Other caregivers of a shared baby see this name, never the email address.
    display_name = models.CharField(max_length=30, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [models.UniqueConstraint(Lower("email"), name="unique_email_ignoring_case")]

    def clean(self) -> None:
        self.email = UserManager.normalize_email(self.email)

    def check_password(self, raw_password: str) -> bool:
        return hashers.check_password(raw_password, self.password, self.rehash_password)

    @transaction.atomic
    def rehash_password(self, raw_password: str) -> None:
        """Apply the hasher's current parameters. Unlike Django's own update, keep the sessions."""
        previous_hash = self.password
        # With a derived salt, concurrent sign-ins calculate the same hash.
        salt = salted_hmac("accounts.rehash", previous_hash, algorithm="sha256").hexdigest()[:32]
        self.password = hashers.make_password(raw_password, salt)
        # The filter leaves a password that has changed since this row was read.
        if User.objects.filter(pk=self.pk, password=previous_hash).update(password=self.password):
            sessions = self.device_sessions.filter(password_digest=hash_token(previous_hash))
            sessions.update(password_digest=hash_token(self.password))


class StaffAccount(User):
    """The users that the back office lists. Caregivers' accounts are not among them."""

    class Meta:
        proxy = True


class DeviceSession(models.Model):
    """One signed-in device. Only the hash of its bearer token is stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    push_token = models.CharField(max_length=64, unique=True, default=generate_token)
    # A digest of User.password, so that a password change by any route ends the session.
    password_digest = models.CharField(max_length=64)
    last_used_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class PasswordReset(models.Model):
    """A user's latest reset request. The code is generated when its email is sent."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    requested_at = models.DateTimeField()
    sent_at = models.DateTimeField(null=True)
    code_hash = models.CharField(max_length=64, blank=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.pk)
