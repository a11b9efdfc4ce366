from core.text_search import normalize_search_text

ABBREVIATIONS = {
    "st": "saint",
    "ste": "sainte",
    "ft": "fort",
    "mt": "mount",
    "n": "north",
    "s": "south",
    "e": "east",
    "w": "west",
    "hts": "heights",
}


def build_search_key(city_name: str) -> str:
    """Return one key for "St. Louis" and "Saint Louis", and one for "De Kalb" and "DeKalb"."""
    words = normalize_search_text(city_name).split()
    return "".join(ABBREVIATIONS.get(word, word) for word in words)
