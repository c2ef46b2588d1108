"""Splits text into words, and removes prefixes and suffixes from a word."""

import re
from collections import defaultdict
from itertools import product

from mizan.core.text import normalize_search_text

# Dialect writes these letters interchangeably: ثلاجة and تلاجة, تنظيف and تنضيف.
DIALECT_LETTERS = {"ث": "ت", "ذ": "د", "ظ": "ض", "ڤ": "ف", "پ": "ب", "چ": "ج"}
# Arabizi writes 3' and 7' for the dotted letters غ and خ. Other apostrophes are dropped.
REPLACEMENTS = {"3'": "8", "7'": "5", "'": "", "’": "", **DIALECT_LETTERS}
ELONGATION = re.compile(r"(\D)\1\1+")
CONJUNCTION_BEFORE_ARTICLE = re.compile(r"و(?<!\wو)(?=(?:[بفعه]?ال|لل)\w\w)")
ARTICLE = re.compile(r"\b(?:(?:[بفعه]?ال|لل)(?=\w\w))+|\b(?:[eia]l|l)\b")
# Arabizi writes ad-han to keep d and h apart.
HYPHEN_BEFORE_H = re.compile(r"-(?<=[dt]-)(?=h[aei]n)")
WORD_OR_PUNCTUATION = re.compile(r"[ء-ي]+|[a-z0-9]+|[^\W_]+|[.,;:!?،؛؟()]")
PUNCTUATION = frozenset(".,;:!?،؛؟()")
MIN_STEM_LENGTH = 3


class Affixes:
    """Each suffix maps to the endings that the stem may have lost: خزانتي is خزانه + ي."""

    def __init__(self, prefixes: str, suffixes: dict[str, tuple[str, ...]]) -> None:
        self.prefixes_by_first_letter: dict[str, list[str]] = defaultdict(list)
        for prefix in prefixes.split():
            self.prefixes_by_first_letter[prefix[0]].append(prefix)
        self.suffixes_by_last_letter: dict[str, list[tuple[str, str]]] = defaultdict(list)
        for group, endings in suffixes.items():
            for suffix, ending in product(group.split(), endings):
                self.suffixes_by_last_letter[suffix[-1]].append((suffix, ending))

    def list_stems(self, word: str) -> list[str]:
        """Return `word` and its possible stems, longest first."""
        stems = [word]
        for suffix, ending in self.suffixes_by_last_letter.get(word[-1], ()):
            if word.endswith(suffix) and len(stem := word.removesuffix(suffix) + ending) >= MIN_STEM_LENGTH:
                stems.append(stem)
        forms_with_prefix = tuple(stems)
        for prefix in filter(word.startswith, self.prefixes_by_first_letter.get(word[0], ())):
            for form in forms_with_prefix:
                if len(stem := form[len(prefix) :]) >= MIN_STEM_LENGTH:
                    stems.append(stem)
        stems.sort(key=len, reverse=True)
        return stems


ARABIC_AFFIXES = Affixes(
    prefixes="و ب ل ف ع وب ول فب ا ت ي ن م وا وت وي ون وم بت بي بن با وبت وبي وبن لت لي لا ات مت",
    suffixes={
        "ه ها هم هن كم كو ي ك نا و وا ين ان ون ني لي لنا ولي ولنا يه ش تني تهم له لها تلي": ("",),
        "ا ات اتي اتها اتنا اته ت تي ته تها تنا تو تين تان": ("", "ه"),
    },
)
ENGLISH_AFFIXES = Affixes(
    prefixes="re",
    suffixes={
        "s es": ("",),
        "ed ing": ("", "e"),
        "ies ied": ("y",),
        "ped ping ged ging ted ting ned ning med ming led ling bed bing": ("",),
    },
)
ARABIZI_AFFIXES = Affixes(
    prefixes="w l el il al wel wil bel bil bl lal lel lil 3al fel fil b bi be bt bti bte bet bit by byi bye "
    "y yi ye t ti te n ni ne a m ma me mi "
    "wl wal la li ll 3a 3l fl bn bni bne bin ben bat ba bta ta ya yo yu mu mo it et",
    suffixes={
        "h a e i o u ah eh ha na li le ly lna en in een ein an on "
        "ak ek kom hom ni ne tni tne atni atne etni etne itni atha etha tha ato eto": ("",),
        "at aat et it t ti ty to tna": ("", "e"),
    },
)


def normalize_spelling(text: str) -> str:
    normalized = normalize_search_text(text.replace("\n", " . "))
    normalized = HYPHEN_BEFORE_H.sub("", normalized)
    for old, new in REPLACEMENTS.items():
        normalized = normalized.replace(old, new)
    return ELONGATION.sub(r"\1", normalized)


def split_words(normalized_text: str) -> list[str]:
    """Return the words and punctuation marks of a result of `normalize_spelling`, without articles."""
    separated = CONJUNCTION_BEFORE_ARTICLE.sub("و ", normalized_text)
    return WORD_OR_PUNCTUATION.findall(ARTICLE.sub("", separated))
