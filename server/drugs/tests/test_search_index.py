import pytest

from drugs.search.index import get_search_index, index_cache
from drugs.tests.factories import DrugFactory

pytestmark = pytest.mark.django_db


def test_returns_the_previous_index_during_a_rebuild():
    previous_index = get_search_index()
    DrugFactory(name="ibuprofen")

    with index_cache.build_lock:
        assert get_search_index() is previous_index


def test_a_rebuild_reuses_the_document_of_an_unchanged_drug():
    DrugFactory(name="acetaminophen")
    [previous_document] = get_search_index().documents
    DrugFactory(name="ibuprofen")

    [unchanged_document, _] = get_search_index().documents

    assert unchanged_document is previous_document
