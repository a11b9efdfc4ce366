"""Conversion of the upper-case text in CMS files to the case that people write."""

import re

ACRONYMS = frozenset(
    """
    AFB AHMC AMC ARH CAH CAMC CHI ECU ENT ER HCA HEB IHS II III IU IV LIJ MUSC NE NY NYC NYU OHSU
    OSF OU PA PIH PO SE SUNY UAB UC UCI UCLA UCSD UCSF UF UH UM UMC UMD UNC UNM UPMC US USA USC UT
    UVA UW VA VCU WVU
    """.split()  # noqa: SIM905
)
# Any other word without a vowel is treated as an acronym, such as LLC or CVS.
ABBREVIATIONS_WITHOUT_VOWELS = frozenset(
    """
    BLDG BLVD CNTR CT CTR DR DRS FL FLR FT HLTH HSP HTS JR LN LTD MC MT MTN NG PL PLZ RD RM RT RX
    SGT SQ SR ST SVCS TRL
    """.split()  # noqa: SIM905
)
LOWERCASE_WORDS = frozenset(["AND", "AT", "BY", "DBA", "FOR", "IN", "OF", "ON", "THE", "WITH"])
WORD = re.compile(r"[^\W_]+(?:'S\b)?")


def capitalize_word(word: str, *, is_first: bool) -> str:
    if re.fullmatch(r"\d+(ST|ND|RD|TH)", word) or (word in LOWERCASE_WORDS and not is_first):
        return word.lower()
    is_pronounceable = re.search(r"[AEIOUY']", word) or word in ABBREVIATIONS_WITHOUT_VOWELS
    if word in ACRONYMS or re.search(r"\d", word) or (word.isascii() and not is_pronounceable):
        return word
    if word.startswith("MC"):
        return f"Mc{word[2:].capitalize()}"
    return word.capitalize()


def fix_capitalization(text: str) -> str:
    """Return "St Mary's Hospital of McAllen" for its upper case. Mixed case is kept."""
    text = " ".join(text.split())
    if not (text.isupper() or text.islower()):
        return text
    return WORD.sub(
        lambda match: capitalize_word(match[0], is_first=match.start() == 0), text.upper()
    )
