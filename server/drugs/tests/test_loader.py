import pytest
import yaml
from django.core.management import CommandError, call_command

from core.content.files import ContentError
from drugs.content.loader import load_drug_content
from drugs.models import Drug, InteractionPair


@pytest.fixture
def load_entries(db, tmp_path):
    """Return a function that writes lists of entries, by directory name, and loads them."""

    def write_and_load_entries(**entries_by_directory):
        for directory_name, entries in entries_by_directory.items():
            (tmp_path / directory_name).mkdir(exist_ok=True)
            (tmp_path / directory_name / "entries.yaml").write_text(yaml.safe_dump(entries))
        return load_drug_content(tmp_path)

    return write_and_load_entries


def build_drug_entry(rxcui, name, **fields):
    return {
        "rxcui": rxcui,
        "name": name,
        "category": "Pain",
        "forms": ["liquid"],
        "purpose": "Pain.",
        "how_to_give": "By mouth.",
        "side_effects": "Nausea.",
        "when_to_call": "For a rash.",
        **fields,
    }


def build_rule(first, second, **fields):
    rule = {"id": "rule", "severity": "moderate", "description": "Ask first."}
    return {**rule, "first": first, "second": second, **fields}


IBUPROFEN = build_drug_entry("1", "ibuprofen")
DRUGS = [IBUPROFEN, build_drug_entry("2", "naproxen"), build_drug_entry("3", "warfarin")]
GROUPS = [{"id": "nsaids", "drugs": ["ibuprofen", "naproxen"]}]
GROUP_RULE = build_rule(["warfarin"], ["group:nsaids"], id="group-rule")


@pytest.fixture
def load_rules(load_entries):
    return lambda *rules: load_entries(drugs=DRUGS, drug_groups=GROUPS, interactions=list(rules))


def get_descriptions():
    return dict(InteractionPair.objects.values_list("id", "description"))


def test_note_has_the_four_sections(load_entries):
    load_entries(drugs=[IBUPROFEN])

    assert Drug.objects.get().note == (
        "## What it’s for\n\nPain.\n\n## How to give it\n\nBy mouth.\n\n"
        "## Side effects\n\nNausea.\n\n## When to call\n\nFor a rash."
    )


def test_combination_gets_the_names_of_its_ingredients(load_entries):
    load_entries(drugs=[*DRUGS, build_drug_entry("4", "mixture", ingredients=["1", "2"])])

    assert Drug.objects.get(rxcui="4").ingredients == ["ibuprofen", "naproxen"]


def test_unknown_ingredient_is_an_error(load_entries):
    with pytest.raises(ContentError, match="404 is not a single-ingredient entry"):
        load_entries(drugs=[IBUPROFEN, build_drug_entry("4", "mixture", ingredients=["1", "404"])])


def test_repeated_drug_name_is_an_error(load_entries):
    with pytest.raises(ContentError, match=r"ibuprofen \(2\): name: Another entry"):
        load_entries(drugs=[IBUPROFEN, build_drug_entry("2", "ibuprofen")])


def test_missing_content_directory_deletes_nothing(load_entries, settings, tmp_path):
    load_entries(drugs=[IBUPROFEN])
    settings.CONTENT_DIRECTORY = tmp_path / "missing"

    with pytest.raises(CommandError, match="has no YAML files"):
        call_command("load_content")

    assert Drug.objects.exists()


def test_dose_limit_removed_from_the_file_is_cleared(load_entries):
    load_entries(drugs=[{**IBUPROFEN, "dose_limits": {"min_interval_hours": 6}}])
    assert Drug.objects.get().min_interval_hours == 6

    load_entries(drugs=[IBUPROFEN])

    assert Drug.objects.get().min_interval_hours is None


def test_rule_expands_into_ordered_pairs(load_rules):
    load_rules(GROUP_RULE)

    pairs = InteractionPair.objects.values_list("drug_a", "drug_b")
    assert set(pairs) == {("1", "3"), ("2", "3")}


def test_group_on_both_sides_gives_each_pair_once(load_rules):
    load_rules(build_rule(["group:nsaids"], ["group:nsaids"]))

    assert list(get_descriptions()) == ["1-2"]


def test_drug_name_is_capitalized_only_at_the_start_of_a_sentence(load_rules):
    template = "{first} adds to {second}. {second} lasts longer."
    load_rules(build_rule(["warfarin"], ["ibuprofen"], description=template))

    assert get_descriptions() == {"1-3": "Warfarin adds to ibuprofen. Ibuprofen lasts longer."}


def test_interaction_note_is_appended_to_the_pairs_of_its_drug(load_entries):
    drugs = [{**IBUPROFEN, "interaction_note": "Not the gel."}, *DRUGS[1:]]

    load_entries(drugs=drugs, drug_groups=GROUPS, interactions=[GROUP_RULE])

    assert get_descriptions() == {"1-3": "Ask first. Not the gel.", "2-3": "Ask first."}


def test_more_severe_rule_wins_an_overlap(load_rules):
    load_rules(build_rule(["ibuprofen"], ["warfarin"], severity="minor"), GROUP_RULE)

    assert InteractionPair.objects.get(id="1-3").severity == "moderate"


def test_narrower_rule_wins_an_overlap_of_equal_severity(load_rules):
    load_rules(GROUP_RULE, build_rule(["ibuprofen"], ["warfarin"], description="Specific."))

    assert get_descriptions()["1-3"] == "Specific."


def test_unknown_name_in_a_rule_is_an_error(load_rules):
    with pytest.raises(ContentError, match="Unknown drug or group 'warfrin'"):
        load_rules(build_rule(["ibuprofen"], ["warfrin"]))


def test_unknown_placeholder_is_an_error(load_rules):
    with pytest.raises(ContentError, match="The only placeholders"):
        load_rules({**GROUP_RULE, "description": "{drug} adds to it."})


def test_pairs_of_a_removed_rule_are_deleted(load_rules):
    load_rules(GROUP_RULE)

    load_rules()

    assert get_descriptions() == {}


def test_edited_pair_survives_a_change_of_its_rule(load_rules):
    load_rules(GROUP_RULE)
    InteractionPair.objects.filter(id="1-3").update(description="Edited.", is_edited=True)

    load_rules({**GROUP_RULE, "description": "Changed."})

    assert get_descriptions() == {"1-3": "Edited.", "2-3": "Changed."}


def test_new_rule_skips_a_drug_that_an_editor_deleted(load_rules):
    load_rules()
    Drug.objects.get(name="naproxen").delete()

    load_rules(GROUP_RULE)

    assert list(get_descriptions()) == ["1-3"]
