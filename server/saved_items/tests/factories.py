import factory

from accounts.tests.factories import UserFactory
from saved_items.models import SavedItem, SavedType


class SavedItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SavedItem

    user = factory.SubFactory(UserFactory)
    type = SavedType.ARTICLE
    ref_id = factory.Sequence(lambda number: f"saved-article-{number}")
    title = "Saved article"
