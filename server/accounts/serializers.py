from rest_framework import serializers

from accounts.fields import CodeField, NameField, NormalizedEmailField, PasswordField


class UserSerializer(serializers.Serializer):
    # The instance is a DeviceSession, because each device has its own push token.
    id = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email")
    display_name = serializers.CharField(source="user.display_name")
    created_at = serializers.DateTimeField(source="user.created_at")
    push_token = serializers.CharField()


class UserUpdateSerializer(serializers.Serializer):
    display_name = NameField(allow_blank=True, required=False)


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = UserSerializer(source="session")


class SignInSerializer(serializers.Serializer):
    email = NormalizedEmailField()
    password = PasswordField()


class SignUpSerializer(SignInSerializer):
    display_name = NameField(allow_blank=True, required=False)


class PasswordChangeSerializer(serializers.Serializer):
    current_password = PasswordField()
    new_password = PasswordField()


class ResetCodeSerializer(serializers.Serializer):
    email = NormalizedEmailField()


class PasswordResetSerializer(serializers.Serializer):
    email = NormalizedEmailField()
    code = CodeField()
    new_password = PasswordField()


class AccountDeletionSerializer(serializers.Serializer):
    password = PasswordField()
