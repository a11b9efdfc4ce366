"""Checks of the articles in content/articles/."""

import re
from pathlib import Path

import pytest
from django.conf import settings

from core.content.files import read_yaml_list

ENTRIES = [
    entry
    for path in sorted(Path(settings.CONTENT_DIRECTORY, "articles").glob("*.yaml"))
    for entry in read_yaml_list(path)
]

for_each_entry = pytest.mark.parametrize("entry", ENTRIES, ids=lambda entry: entry["id"])


@for_each_entry
def test_article_states_no_dose(entry):
    dose_pattern = r"\d\s*(?:mg|mcg|ml|iu|drops?|teaspoons?|tsp)\b"

    assert re.findall(dose_pattern, entry["body"], re.IGNORECASE) == []


@for_each_entry
def test_phone_link_dials_the_number_that_it_shows(entry):
    links = re.findall(r"\[([^]]+)]\(tel:([^)]+)\)", entry["body"])

    assert [label for label, number in links if label.replace("-", "") != number] == []


def test_each_research_article_is_linked_to_a_condition():
    research_entries = [entry for entry in ENTRIES if "research" in entry["tags"]]

    assert research_entries
    assert [entry["id"] for entry in research_entries if not entry.get("conditions")] == []
