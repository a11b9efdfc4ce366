"""Splits label text into words, and weighs each by how well it identifies a drug."""

import re

from core.text_search import normalize_search_text

NAME_WEIGHT = 1.0
QUALIFIER_WEIGHT = 0.3
SALT_WEIGHT = 0.2
PACKAGING_WEIGHT = 0.04

# These tell the products of one brand apart, as in Tylenol and Tylenol Cold.
QUALIFIER_WORDS = """
    antibiotic antifungal chest cold congestion cough decongestant diaper flu gas itch laxative
    lice mucus nighttime rash runny sinus sleep sore stuffy teething throat
"""

SALT_WORDS = """
    acetate acetonide acid axetil besylate bitartrate bromide calcium chloride citrate
    dihydrate dipropionate disodium ethylsuccinate fumarate furoate gluconate hyclate
    hydrobromide hydrochloride magnesium maleate mesylate monohydrate nitrate palmitate pamoate
    phosphate polistirex potassium propionate proxetil sodium succinate sulfate tartrate
    trihydrate valerate
"""

AUDIENCE_WORDS = "adult age ages children infant junior month months newborn toddler year years"

FORM_WORDS = """
    aerosol auto caplet caplets caps capsule capsules chew chewable chewables chews concentrate
    concentrated cream delayed disintegrating dissolve dr dropper drops ear ec elixir er extended
    eye film foam gel granules gummies gummy hfa inh inhalation inhaler inj injection injector liq
    liquid lotion mist nasal neb nebulizer odt ointment oral packet packets packs paste patch
    pill pills powder rectal release rinse shampoo softgels sol soln solution spray sr supp
    suppositories suppository sus susp suspension syp syr syringe syrup tab tablet tablets tabs
    topical vial xl xr
"""

FLAVOR_WORDS = """
    apple banana berry blue blueberry bubble bubblegum cherry flavor flavored fruit grape gum mint
    mixed orange punch raspberry strawberry unflavored vanilla watermelon white
"""

MARKETING_WORDS = """
    acting advanced alcohol allergy aloe anti antihistamine brand care compare day drowsy dye
    extra fast fever formula fragrance free generic gentle hour hours hr long max maximum
    medication medicine moisturizing natural new non nsaid organic original otc pain plus
    protectant rapid reducer regular relief reliever skin soothing sterile strength sugar
    supplement treatment usp
"""

# Store brands, and makers that put one name on unrelated products.
SELLER_WORDS = """
    amazon basic bliss choice cvs enfamil equate frida genexa gerber goodsense health kindermed
    kirkland kroger little mommys parents remedies signature target up walgreens walmart
    wellements zarbees
"""

DIRECTION_WORDS = """
    a and apply as at by daily days dose every for give in mcg mg ml mouth my needed of old once
    or per refrigerate rx shake take the times to twice w well with
"""

PACKAGING_WORDS = " ".join(
    [AUDIENCE_WORDS, FORM_WORDS, FLAVOR_WORDS, MARKETING_WORDS, SELLER_WORDS, DIRECTION_WORDS]
)

LABEL_WORD_WEIGHTS = {
    **dict.fromkeys(QUALIFIER_WORDS.split(), QUALIFIER_WEIGHT),
    **dict.fromkeys(SALT_WORDS.split(), SALT_WEIGHT),
    **dict.fromkeys(PACKAGING_WORDS.split(), PACKAGING_WEIGHT),
}

VARIANTS_BY_WORD = {
    "children": "child childs childrens kid kids pediatric",
    "chloride": "cl",
    "cream": "creme crm",
    "drops": "drop drp drps gtt",
    "ear": "otic",
    "eye": "oph ophth ophthalmic opth",
    "hydrobromide": "hbr",
    "hydrochloride": "hcl",
    "infant": "babies baby babys infants",
    "junior": "jr",
    "nasal": "nose",
    "ointment": "oin oint",
    "phosphate": "phos",
    "potassium": "pot",
    "sodium": "sod",
    "sulfate": "sulphate",
    "vitamin": "vit vitamins",
}
CANONICAL_WORDS = {
    variant: word for word, variants in VARIANTS_BY_WORD.items() for variant in variants.split()
}

# An amount with a unit, a duration, or a compound number such as 600-42.9. A plain number can be
# part of a name, as in Tylenol #3.
STRENGTH_PATTERN = re.compile(
    r"\d[\d.,/-]*\s*(?:%|(?:mg|mcg|ml|gm?|iu|units?|meq|(?:fl\.? ?)?oz)\b)"
    r"|\d+[ -]*(?:time|hour|day|week|month|year)s?\b"
    r"|\d+[.,/-][\d.,/-]*\d",
    re.IGNORECASE,
)


def split_words(text: str) -> list[str]:
    """Return the canonical words of `text`, without strengths. "D3" becomes "d" and "3"."""
    normalized_text = normalize_search_text(STRENGTH_PATTERN.sub(" ", text))
    return [CANONICAL_WORDS.get(word, word) for word in re.findall(r"\d+|[^\d ]+", normalized_text)]


def get_word_weight(word: str) -> float:
    if word in LABEL_WORD_WEIGHTS:
        return LABEL_WORD_WEIGHTS[word]
    if word.isdigit():
        return PACKAGING_WEIGHT
    # One or two letters qualify a name, as in Zyrtec-D and Tylenol PM.
    return QUALIFIER_WEIGHT if len(word) <= 2 else NAME_WEIGHT
