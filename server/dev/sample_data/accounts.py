"""Test logins and their baby profiles."""

from datetime import timedelta

from django.contrib.auth.models import Group
from django.utils import timezone

from accounts.models import User
from babies.models import BabyMember, BabyProfile
from core.staff_groups import CONTENT_EDITOR_GROUP

PASSWORD = "tendling-sample"
PARENT_EMAIL = "parent@tendling.example"
PARTNER_EMAIL = "partner@tendling.example"
EDITOR_EMAIL = "editor@tendling.example"
ADMIN_EMAIL = "admin@tendling.example"


def create_baby(*, nickname: str, age_days: int, weight_kg: str, members: list[User]) -> None:
    baby = BabyProfile.objects.create(
        user=members[0],
        nickname=nickname,
        birth_date=timezone.localdate() - timedelta(days=age_days),
        weight_kg=weight_kg,
        time_zone="America/Chicago",
    )
    BabyMember.objects.bulk_create(BabyMember(baby=baby, user=member) for member in members)


def load_sample_data() -> None:
    if User.objects.filter(email=ADMIN_EMAIL).exists():
        return
    User.objects.create_superuser(ADMIN_EMAIL, PASSWORD)
    editor = User.objects.create_user(EDITOR_EMAIL, PASSWORD, is_staff=True)
    editor.groups.add(Group.objects.get_or_create(name=CONTENT_EDITOR_GROUP)[0])
    parent = User.objects.create_user(PARENT_EMAIL, PASSWORD, display_name="Alex")
    partner = User.objects.create_user(PARTNER_EMAIL, PASSWORD, display_name="Sam")
    create_baby(nickname="Bean", age_days=220, weight_kg="8", members=[parent, partner])
    create_baby(nickname="Pip", age_days=800, weight_kg="12.5", members=[parent])
