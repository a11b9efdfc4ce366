from saved_items.tests.factories import SavedItemFactory


def create_account_data(*, user, baby):
    SavedItemFactory(user=user)
