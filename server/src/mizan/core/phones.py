import re
import unicodedata

import phonenumbers

from mizan.core.text import normalize_digits

# Palestinian mobile numbers are reachable under both country codes.
MOBILE_NUMBER = re.compile(r"(?:(?:00)?97[02])?0?(5[69]\d{7})")


def is_separator(character: str) -> bool:
    return character.isspace() or character in "+()./" or unicodedata.category(character) in ("Pd", "Cf")


def normalize_phone(text: str) -> str:
    """Return a Palestinian mobile number in E.164, or raise ValueError."""
    compact_text = "".join(character for character in normalize_digits(text) if not is_separator(character))
    match = MOBILE_NUMBER.fullmatch(compact_text)
    number = phonenumbers.parse(match[1], "PS") if match else None
    if number is None or not phonenumbers.is_valid_number_for_region(number, "PS"):
        raise ValueError("expected a Palestinian mobile number that starts with 059 or 056")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
