import io

import pytest
from django.core.management import CommandError, call_command

from drugs.models import Drug
from drugs.queries import list_search_rows
from drugs.tests.factories import DrugFactory

CONCEPTS = [
    ("1", "IN", "alphacillin"),
    ("2", "IN", "betazole"),
    ("3", "MIN", "alphacillin / betazole"),
    ("4", "PIN", "alphacillin sodium"),
    ("5", "BN", "Solobrand"),
    ("6", "BN", "Duobrand"),
    ("7", "SCDC", "alphacillin 32 MG/ML"),
    ("8", "SCD", "alphacillin 32 MG/ML Oral Suspension"),
    ("9", "DF", "Oral Suspension"),
]
RELATIONSHIPS = [
    ("3", "has_part", "1"),
    ("3", "has_part", "2"),
    ("4", "form_of", "1"),
    ("5", "tradename_of", "1"),
    ("6", "tradename_of", "1"),
    ("6", "tradename_of", "2"),
    ("7", "has_ingredient", "1"),
    ("8", "consists_of", "7"),
    ("8", "has_dose_form", "9"),
]


def format_concept(rxcui, term_type, name, source="RXNORM", content_flag="4096"):
    return f"{rxcui}|ENG||||||1|1|{rxcui}||{source}|{term_type}|{rxcui}|{name}||N|{content_flag}|\n"


def format_relationship(subject, relationship, target):
    return f"{target}||CUI|RO|{subject}||CUI|{relationship}|1||RXNORM|||||4096|\n"


@pytest.fixture
def release_directory(db, tmp_path):
    (tmp_path / "RXNCONSO.RRF").write_text("".join(format_concept(*row) for row in CONCEPTS))
    (tmp_path / "RXNREL.RRF").write_text(
        "".join(format_relationship(*row) for row in RELATIONSHIPS)
    )
    (tmp_path / "RXNSAT.RRF").write_text(
        "8|||1|AUI|8|||RXN_AVAILABLE_STRENGTH|RXNORM|160 MG/5ML|N|4096|\n"
    )
    return tmp_path


def append_concept_line(directory, line):
    with (directory / "RXNCONSO.RRF").open("a") as file:
        file.write(line)


def run_import(directory):
    output = io.StringIO()
    call_command("import_rxnorm", directory, stdout=output, verbosity=0)
    return output.getvalue()


def test_brand_belongs_to_the_drug_with_exactly_its_ingredients(release_directory):
    run_import(release_directory)

    assert dict(Drug.objects.values_list("name", "brand_names")) == {
        "alphacillin": ["Solobrand"],
        "betazole": [],
        "alphacillin / betazole": ["Duobrand"],
    }


def test_forms_and_strengths_read_as_on_a_label(release_directory):
    run_import(release_directory)

    drug = Drug.objects.get(rxcui="1")
    assert (drug.forms, drug.strengths) == (["liquid"], ["160 mg/5 mL"])


def test_combination_finds_an_ingredient_through_its_salt(release_directory):
    relationships = [("3", "has_part", "4"), *RELATIONSHIPS[1:]]
    (release_directory / "RXNREL.RRF").write_text(
        "".join(format_relationship(*row) for row in relationships)
    )

    run_import(release_directory)

    assert Drug.objects.get(rxcui="3").ingredients == ["alphacillin", "betazole"]


def test_repeated_line_is_imported_once(release_directory):
    append_concept_line(release_directory, format_concept(*CONCEPTS[0]))

    run_import(release_directory)

    assert Drug.objects.get(rxcui="1").ingredients == ["alphacillin"]


def test_second_import_creates_nothing(release_directory):
    assert run_import(release_directory) == "3 created\n"
    assert run_import(release_directory) == "3 updated\n"


@pytest.mark.parametrize("fields", [{"note": "Written."}, {"note": "", "is_edited": True}])
def test_written_drug_keeps_its_text(release_directory, fields):
    DrugFactory(rxcui="1", name="our name", strengths=["our strength"], **fields)

    run_import(release_directory)

    drug = Drug.objects.get(rxcui="1")
    assert (drug.name, drug.strengths, drug.note) == ("our name", ["our strength"], fields["note"])


def test_written_drug_is_found_by_an_imported_brand(release_directory):
    DrugFactory(rxcui="1")
    assert list_search_rows(query="solobrand") == []

    run_import(release_directory)

    assert list_search_rows(query="solobrand")[0]["rxcui"] == "1"


def test_combination_inherits_the_age_limits_of_a_written_ingredient(release_directory):
    age_limit = {"under_months": 24, "level": "do_not_give", "message": "It slows breathing."}
    DrugFactory(rxcui="2", name="betazole", age_limits=[age_limit])

    run_import(release_directory)

    assert Drug.objects.get(rxcui="3").age_limits == [
        {**age_limit, "message": "Contains betazole. It slows breathing."}
    ]


@pytest.mark.parametrize(
    ("written_rxcuis", "expected_covered_rxcuis"),
    [([], set()), (["1"], {"1"}), (["1", "2"], {"1", "2", "3"})],
)
def test_interaction_data_covers_a_drug_only_if_it_covers_every_ingredient(
    release_directory, written_rxcuis, expected_covered_rxcuis
):
    for rxcui in written_rxcuis:
        DrugFactory(rxcui=rxcui)

    run_import(release_directory)

    covered_drugs = Drug.objects.filter(has_interaction_data=True)
    assert {drug.rxcui for drug in covered_drugs} == expected_covered_rxcuis


@pytest.mark.parametrize("fields", [{"source": "MTHSPL"}, {"content_flag": ""}])
def test_concept_outside_prescribable_rxnorm_is_ignored(release_directory, fields):
    append_concept_line(release_directory, format_concept("10", "IN", "gammamine", **fields))

    assert run_import(release_directory) == "3 created\n"


def test_combination_without_ingredients_is_reported_as_skipped(release_directory):
    append_concept_line(release_directory, format_concept("10", "MIN", "gammamine / deltamine"))

    assert "1 skipped: combination with fewer than 2 ingredients" in run_import(release_directory)


def test_nul_character_is_named(release_directory):
    append_concept_line(release_directory, format_concept("10", "IN", "gamma\0mine"))

    with pytest.raises(CommandError, match="RXNCONSO.RRF: line 10: contains a NUL"):
        run_import(release_directory)


def test_truncated_line_is_named_and_nothing_is_imported(release_directory):
    append_concept_line(release_directory, "10|ENG||")

    with pytest.raises(CommandError, match="RXNCONSO.RRF: line 10: expected 18 fields"):
        run_import(release_directory)
    assert not Drug.objects.exists()


def test_missing_file_is_named(release_directory):
    (release_directory / "RXNREL.RRF").unlink()

    with pytest.raises(CommandError, match="has no RXNREL.RRF"):
        run_import(release_directory)


def test_empty_attribute_file_does_not_erase_strengths(release_directory):
    run_import(release_directory)
    (release_directory / "RXNSAT.RRF").write_text("")

    with pytest.raises(CommandError, match="RXNSAT.RRF has no strengths"):
        run_import(release_directory)

    assert Drug.objects.get(rxcui="1").strengths == ["160 mg/5 mL"]
