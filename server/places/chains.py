"""Pharmacy chains, which link pharmacies to discount offers."""

import re

from django.core.validators import RegexValidator
from django.db import models
from django.db.models import Func, Value
from django.db.models.functions import Lower

from core.text_search import ACCENTED_LETTERS, UNACCENTED_LETTERS, normalize_search_text

# Each pattern matches the normalized trade and legal names that the chain registers in NPPES.
CHAIN_PATTERNS = {
    "Albertsons": r"(new )?albertsons",
    "Costco": r"costco( wholesale)?",
    "CVS": r"(.+ )?cvs|longs drugs?",
    "Fred Meyer": r"fred meyer",
    "Fry’s": r"frys( food( and drug)?)?",
    "Giant Eagle": r"giant eagle",
    "H-E-B": r"h ?e ?b",
    "Hannaford": r"hannaford( bros| food( and)? drug)?",
    "Harris Teeter": r"harris teeter",
    "Hy-Vee": r"hy ?vee",
    "Jewel-Osco": r"(jewel )?osco( drug)?",
    "King Soopers": r"king soopers",
    "Kinney Drugs": r"kinney drugs?",
    "Kroger": r"kroger( texas| limited partnership i+)?",
    "Medicine Shoppe": r"medicine shoppe",
    "Meijer": r"meijer",
    "Publix": r"publix( super markets)?",
    "Ralphs": r"ralphs grocery",
    "Rite Aid": r"rite ?aid( of .+)?",
    "Safeway": r"safeway",
    "Sam’s Club": r"sams (club|east|west|pharmacy 10)",
    "ShopRite": r"shop ?rite",
    "Stop & Shop": r"stop (and )?shop( supermarket)?",
    "Vons": r"vons( companies)?",
    "Walgreens": r"walgreens?( eastern| louisiana| of .+)?|duane reade",
    "Walmart": r"wal ?mart( stores (east|texas)| neighborhood market)?",
    "Wegmans": r"wegmans( food markets)?",
}
GENERIC_SUFFIX = r"( (pharmacy|pharmacies|stores?|co|company|corp|corporation|inc|llc|lp|\d+))*"
CHAIN_REGEXES = {
    chain: re.compile(rf"(the )?({pattern}){GENERIC_SUFFIX}")
    for chain, pattern in CHAIN_PATTERNS.items()
}

# Any other name would have an empty key, and so match every other such chain.
validate_chain_name = RegexValidator("[A-Za-z0-9]", "Include the chain’s name in Latin letters.")


def find_chain(business_name: str) -> str:
    """Return the national chain that `business_name` denotes, or an empty string."""
    name = normalize_search_text(business_name.replace(".", ""))
    return next((chain for chain, regex in CHAIN_REGEXES.items() if regex.fullmatch(name)), "")


def normalize_chain(text: str) -> str:
    """Return the standard spelling of a national chain, and any other `text` unchanged."""
    return find_chain(text) or text


def build_chain_key(name: str) -> str:
    """Return a chain's name without case, accents or punctuation."""
    unaccented_name = name.lower().translate(str.maketrans(ACCENTED_LETTERS, UNACCENTED_LETTERS))
    return re.sub("[^a-z0-9]", "", unaccented_name)


def build_chain_key_expression(name: str | Value) -> Func:
    """Return the SQL equivalent of build_chain_key."""
    unaccented_name = Func(
        Lower(name), Value(ACCENTED_LETTERS), Value(UNACCENTED_LETTERS), function="translate"
    )
    return Func(
        unaccented_name, Value("[^a-z0-9]"), Value(""), Value("g"), function="regexp_replace"
    )


def build_chain_key_field(field_name: str) -> models.GeneratedField:
    return models.GeneratedField(
        expression=build_chain_key_expression(field_name),
        output_field=models.CharField(max_length=100, db_collation="C"),
        db_persist=True,
    )
