from django.contrib.admin.models import ADDITION, LogEntry
from django.contrib.auth.models import Group, Permission

from accounts.password_reset import request_password_reset
from accounts.sessions import create_session


def create_account_data(*, user, baby):
    create_session(user=user)
    request_password_reset(email=user.email)
    user.groups.add(Group.objects.get_or_create(name="Test group")[0])
    user.user_permissions.add(Permission.objects.first())
    LogEntry.objects.create(user=user, action_flag=ADDITION)
