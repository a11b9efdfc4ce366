"""Short codes that a person types: password resets and invitations."""

import unicodedata

from django.utils.crypto import salted_hmac


def hash_code(code: str) -> str:
    """Return a hash that ignores the case, spaces and punctuation of `code`.

    It is keyed with SECRET_KEY, because a plain hash of a short code can be brute-forced.
    """
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", code).upper())
    return salted_hmac("accounts.codes", "".join(characters), algorithm="sha256").hexdigest()
