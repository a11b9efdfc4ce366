import pytest

from core.spreadsheets.formats import CsvFormat
from core.tests.spreadsheets import import_csv
from drugs.models import InteractionPair
from drugs.resources import InteractionPairResource
from drugs.tests.factories import DrugFactory, create_interaction_pair

HEADER = "rxcuiA,rxcuiB,Severity,Description"


@pytest.fixture(autouse=True)
def drugs(db):
    return [DrugFactory(rxcui="1", name="ibuprofen"), DrugFactory(rxcui="2", name="warfarin")]


def import_rows(*rows):
    return import_csv(InteractionPairResource, "\n".join([HEADER, *rows]))


def test_new_pair_is_stored_in_rxcui_order():
    import_rows("2,1,minor,Bruising.")

    assert InteractionPair.objects.values_list("id", "drug_a", "drug_b").get() == ("1-2", "1", "2")


def test_unchanged_row_in_reverse_order_is_not_an_edit(drugs):
    pair = create_interaction_pair(*drugs)

    assert import_rows(f"2,1,{pair.severity},{pair.description}") == []
    assert not InteractionPair.objects.get().is_edited


def test_query_count_is_independent_of_the_row_count(django_assert_max_num_queries):
    rows = [f"1,{drug.rxcui},minor,Bruising." for drug in DrugFactory.create_batch(50)]
    import_rows(*rows[:25])

    with django_assert_max_num_queries(20):
        assert import_rows(*rows) == []


def test_imported_row_updates_the_stored_pair_as_an_edit(drugs):
    create_interaction_pair(*drugs)

    import_rows("2.0,1,MINOR,Bruising.")

    pair = InteractionPair.objects.get()
    assert (pair.drug_a_id, pair.severity, pair.is_edited) == ("1", "minor", True)


def test_importing_an_export_marks_nothing_as_edited(drugs):
    create_interaction_pair(*drugs)
    content = CsvFormat().export_data(InteractionPairResource().export())

    result = InteractionPairResource().import_data(CsvFormat().create_dataset(content))

    assert result.totals["skip"] == 1
    assert not InteractionPair.objects.get().is_edited


@pytest.mark.parametrize(
    ("row", "expected_start"),
    [
        ("404,1,major,Bleeding.", "Row 3, column rxcui_a:"),
        ("1,2,severe,Bleeding.", "Row 3, column severity:"),
        ("1,2,major,", "Row 3, column description:"),
        ("1,1,major,Bleeding.", "Row 3: Choose two different drugs."),
        ("2,1,major,Bleeding.", "Row 3: Row 2 has the same interaction pair."),
    ],
)
def test_invalid_row_is_named_and_nothing_is_imported(row, expected_start):
    [message] = import_rows("1,2,minor,Bruising.", row)

    assert message.startswith(expected_start)
    assert not InteractionPair.objects.exists()
