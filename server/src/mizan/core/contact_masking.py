import re

from mizan.core.text import normalize_digits

MASK = "•••"

SEPARATOR = r"[\s\-\u2010-\u2015._/()*\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069]{0,3}"
DIGIT = rf"{SEPARATOR}\d"
COUNTRY_CODE = rf"(?:\+|00)?{SEPARATOR}9{SEPARATOR}7{SEPARATOR}[02]{SEPARATOR}"
MOBILE = rf"5(?:{DIGIT}){{8}}"
LANDLINE = rf"[2489]{SEPARATOR}[2-9](?:{DIGIT}){{6}}"
PHONE_FORMS = [
    rf"(?=[+\d]){COUNTRY_CODE}0?{SEPARATOR}(?:{MOBILE}|{LANDLINE})",
    rf"0{SEPARATOR}(?:{MOBILE}|{LANDLINE})",
    r"5[69]\d(?:\d{6}| \d{6}| \d{3} \d{3}|-\d{3}-\d{3})",
    rf"(?:\+|00)[1-9](?:{DIGIT}){{9,14}}",
]
PHONE = rf"(?<!\d)(?:{'|'.join(PHONE_FORMS)})(?!\d)"
DATE = r"(?<!\d)(?:0?[1-9]|[12]\d|3[01])[./-](?:0?[1-9]|1[0-2])[./-]20\d\d(?!\d)"
EMAIL = r"(?<![a-z0-9._+-])[a-z0-9._+-]+ ?@ ?[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}"
URL = r"(?:https?://|www\.)\S+"
# Suffixes that are also English words ("leak.it", "help.me") count only before a path.
DOMAIN = (
    r"(?<![a-z0-9.-])(?:[a-z0-9-]+\.)+"
    r"(?:[a-z]{2,}/[a-z0-9+@]\S{2,}|(?:com|net|org|ps|io|co|il|jo|info|biz|app|xyz)(?![a-z0-9])(?:/\S*)?)"
)
CONTACT_OR_DATE = re.compile(rf"(?P<date>{DATE})|{EMAIL}|{URL}|{DOMAIN}|{PHONE}", re.IGNORECASE)


def mask_contacts(text: str) -> str:
    """Replace phone numbers, email addresses and links with MASK. Prices and dates stay."""
    matches = [match for match in CONTACT_OR_DATE.finditer(normalize_digits(text)) if not match["date"]]
    for match in reversed(matches):
        text = text[: match.start()] + MASK + text[match.end() :]
    return text
