"""The names and street addresses that the directory shows for CMS records."""

import re

from places.cms.capitalization import fix_capitalization

DOCTORAL_DEGREE = re.compile(r"(MD|DO|DDS|DMD|MBBS)\b")
LEGAL_SUFFIX = re.compile(
    r"[, ]+(INC|INCORPORATED|CORP|LTD|P?\.?L\.?L\.?[CP]|L\.?P|P\.? ?[AC])\.?$", re.IGNORECASE
)


def format_organization_name(name: str) -> str:
    return fix_capitalization(LEGAL_SUFFIX.sub("", name))


def format_person_name(*, first_name: str, last_name: str, suffix: str, credentials: str) -> str:
    """Return "David Wiebe Jr., MD". Credentials are free text, so only a leading degree is kept."""
    name = fix_capitalization(f"{first_name} {last_name} {suffix}")
    degree = DOCTORAL_DEGREE.match(re.sub(r"\. ?(?=[A-Z]\b)", "", credentials.upper()))
    return f"{name}, {degree[1]}" if name and degree else name


def format_street(*lines: str) -> str:
    return ", ".join(fix_capitalization(line) for line in lines if line)
