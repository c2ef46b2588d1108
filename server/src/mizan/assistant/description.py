import re

from mizan.core.text import collapse_whitespace
from mizan.schemas.assistant import MAX_TEXT_LENGTH

LEADING_GREETINGS = re.compile(
    r"^(?:(?:السلام عليكم(?: ورحم[ةه] الله(?: وبركاته)?)?|مرحباً?|يعطيكم? العافي[ةه]|(?:صباح|مساء?) الخير"
    r"|(?:hello|hi|hey)(?: there| all| everyone)?|good (?:morning|afternoon|evening)|mar[7h]aba)[ ,،.!]+)+",
    re.IGNORECASE,
)
TATWEEL_OR_CONTROL = re.compile("[ـ\x00-\x08\x0e-\x1b\x7f\u200b\u202a-\u202e\u2066-\u2069\ufeff]")
REPEATED_PUNCTUATION = re.compile(r"([!?؟,،.])\1+")
SPACE_BEFORE_PUNCTUATION = re.compile(r" (?=[!?؟,،.](?: |$))")


def clean_description(text: str) -> str:
    """Remove greetings and typing noise, and end the sentence. No word is added or changed."""
    description = collapse_whitespace(TATWEEL_OR_CONTROL.sub("", text))
    description = SPACE_BEFORE_PUNCTUATION.sub("", REPEATED_PUNCTUATION.sub(r"\1", description))
    description = LEADING_GREETINGS.sub("", description) or description
    needs_full_stop = description[-1:].isalnum() and len(description) < MAX_TEXT_LENGTH
    return f"{description}." if needs_full_stop else description
