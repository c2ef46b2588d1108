import re
import unicodedata

LETTER_VARIANTS = str.maketrans({"ٱ": "ا", "ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "ـ": None})
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zs", "Zl", "Zp"}
NON_ASCII_DIGIT = re.compile(r"(?![0-9])\d")


def normalize_digits(text: str) -> str:
    """Replace the digits of any script with ASCII digits, keeping every index."""
    return NON_ASCII_DIGIT.sub(lambda match: str(unicodedata.digit(match[0])), text)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def has_visible_character(text: str) -> bool:
    """Whether `text` has anything besides spaces, control characters and direction marks."""
    return any(unicodedata.category(character) not in INVISIBLE_CATEGORIES for character in text)


def normalize_search_text(text: str) -> str:
    """Remove differences of case, spacing, diacritics, tatweel and Arabic letter variants."""
    # NFKD splits a hamza or madda from its letter, so that it is removed with the other marks.
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    marks = {ord(mark): None for mark in set(decomposed) if unicodedata.category(mark) in ("Mn", "Cf")}
    return collapse_whitespace(normalize_digits(decomposed.translate(LETTER_VARIANTS | marks)))
