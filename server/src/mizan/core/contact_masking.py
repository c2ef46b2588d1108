import re
import unicodedata

from mizan.core.text import normalize_digits

MASK = "•••"

# Direction marks, zero-width characters, tatweel, and the two marks that turn a digit into an emoji.
INVISIBLE = r"\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufe0f\u20e3"
SEPARATOR = rf"[\s\-\u2010-\u2015\u2212._,،/\\|()*{INVISIBLE}]{{0,5}}"
DIGIT = rf"{SEPARATOR}\d"
COUNTRY_CODE = rf"9{SEPARATOR}7{SEPARATOR}[02]{SEPARATOR}(?:0{SEPARATOR})?"
MOBILE = rf"5(?:{DIGIT}){{8}}"
LANDLINE = rf"[2489]{SEPARATOR}[2-9](?:{DIGIT}){{6}}"
PHONE_FORMS = [
    rf"(?:\+|00){SEPARATOR}{COUNTRY_CODE}(?:{MOBILE}|{LANDLINE})",
    rf"{COUNTRY_CODE}{MOBILE}",
    rf"0{SEPARATOR}(?:{MOBILE}|{LANDLINE})",
    # Without the leading zero only the usual groupings count, since prices can have the same digits.
    r"5[69](?:\d[ -]?\d{6}|\d \d{3} \d{3}|\d-\d{3}-\d{3}| \d{3} ?\d{4})",
    # Typed from the last group to the first, so that it displays in order inside right-to-left text.
    r"\d{3} ?\d{3} 05[69]\d",
    rf"(?:\+|00)[1-9](?:{DIGIT}){{9,14}}",
]
PHONE = rf"(?<!\d)(?:{'|'.join(PHONE_FORMS)})(?!\d)"

EMAIL = r"(?<![a-z0-9._+-])[a-z0-9._+-]++(?:@| ?@ ?(?=[a-z]))[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}"
URL = r"(?:https?://|(?<![a-z])www\.)\S+"
DOMAIN_SUFFIXES = "com|net|org|ps|io|co|il|jo|info|biz|app|xyz"
# These count only before a path, because a missing space can produce them: "leak.it", "help.me".
AMBIGUOUS_SUFFIXES = "me|it|in|to|be|us|ly|gl|gg|ee|tv|link|page|site|shop|store|online"
DOMAIN = (
    r"(?<![a-z0-9])(?<![a-z0-9][.-])(?:[a-z0-9][a-z0-9-]*+\.)+"
    rf"(?:(?:{AMBIGUOUS_SUFFIXES})/\S+|(?:{DOMAIN_SUFFIXES})(?![a-z0-9])(?:/\S*)?)"
)

# Matched before PHONE and kept, so that their digits cannot start a phone number.
DAY = r"(?:0?[1-9]|[12]\d|3[01])"
MONTH = r"(?:0?[1-9]|1[0-2])"
DATE = rf"{DAY}[./-]{MONTH}[./-]20\d\d|{DAY}/{MONTH}/\d\d|20\d\d[./-]{MONTH}[./-]{DAY}"
GROUPED_PRICE = r"[1-9]\d?,\d{3}(?:\.\d\d?)?"
DECIMAL_PRICE = r"[1-9]\d{0,4}\.\d0"
DATE_OR_PRICE = rf"(?<!\d)(?:{DATE}|(?:{GROUPED_PRICE}|{DECIMAL_PRICE})(?![.,]\d))(?!\d)"

CONTACT_OR_KEPT = re.compile(rf"{EMAIL}|{URL}|{DOMAIN}|(?P<kept>{DATE_OR_PRICE})|{PHONE}", re.IGNORECASE)


def normalize_character(character: str) -> str:
    """Map a full-width or circled form to its plain character, unless that would change an index."""
    normalized = unicodedata.normalize("NFKC", character)
    return normalized if len(normalized) == 1 else character


def mask_contacts(text: str) -> str:
    """Replace phone numbers, email addresses and links with MASK. Prices and dates stay."""
    normalized_text = normalize_digits("".join(map(normalize_character, text)))
    matches = [match for match in CONTACT_OR_KEPT.finditer(normalized_text) if not match["kept"]]
    for match in reversed(matches):
        text = text[: match.start()] + MASK + text[match.end() :]
    return text
