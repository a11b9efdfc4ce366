import pytest

from places.gazetteer import load_gazetteer
from places.models import ZipCode


@pytest.fixture(scope="session")
def gazetteer(django_db_setup, django_db_blocker):
    """Restore the zip codes, which a transactional test removes from a reused database."""
    with django_db_blocker.unblock():
        if not ZipCode.objects.exists():
            load_gazetteer()
