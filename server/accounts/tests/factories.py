import factory

from accounts.models import User

PASSWORD = "correct-horse-battery"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"caregiver{index}@example.com")
    password = factory.django.Password(PASSWORD)
