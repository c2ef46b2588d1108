"""Splits text into words, and removes prefixes and suffixes from a word."""

import re

from mizan.core.text import normalize_search_text

# Dialect writes these letters interchangeably: ثلاجة and تلاجة, تنظيف and تنضيف.
DIALECT_LETTERS = str.maketrans(
    {"ث": "ت", "ذ": "د", "ظ": "ض", "ڤ": "ف", "پ": "ب", "چ": "ج", "'": None, "’": None}
)
ELONGATION = re.compile(r"([^\W\d])\1{2,}")
ARTICLE = re.compile(r"\b(?:و?(?:[بفعه]?ال|لل)(?=\w\w))+|\b(?:[eia]l|l)\b")
WORD_OR_PUNCTUATION = re.compile(r"[ء-ي]+|[a-z0-9]+|[^\W_]+|[.,;:!?،؛؟()]")
PUNCTUATION = frozenset(".,;:!?،؛؟()")


class Affixes:
    """Each suffix maps to the endings that the stem may have lost: خزانتي is خزانه + ي."""

    def __init__(self, prefixes: str, suffixes: dict[str, tuple[str, ...]]) -> None:
        self.prefixes = frozenset(["", *prefixes.split()])
        self.suffixes = {suffix: endings for group, endings in suffixes.items() for suffix in group.split()}
        self.suffixes[""] = ("",)

    def list_stems(self, word: str) -> list[str]:
        """Return `word` and its possible stems of 3 letters or more, longest first."""
        length = len(word)
        starts = [index for index in range(5) if word[:index] in self.prefixes]
        ends = [index for index in range(length, max(length - 5, 1), -1) if word[index:] in self.suffixes]
        stems = [
            word[start:end] + ending
            for start in starts
            for end in ends
            for ending in self.suffixes[word[end:]]
            if end - start + len(ending) >= 3
        ]
        return sorted(stems, key=len, reverse=True) or [word]


ARABIC_AFFIXES = Affixes(
    prefixes="و ب ل ف ع وب ول ا ت ي ن م وا وت وي ون وم بت بي بن با وبت وبي وبن لت لي لا",
    suffixes={
        "ه ها هم ي ك نا و وا ين ان ون ا لي لنا ولي ولنا يه ش": ("",),
        "ات اتي اتها اتنا اته ت تي ته تها تنا تو تين تان": ("", "ه"),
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
    "y yi ye t ti te n ni ne a m ma me mi",
    suffixes={"h a e i o u ah eh ha na li le ly lna at aat et it t ti ty tna en in een ein": ("",)},
)


def split_words(text: str) -> list[str]:
    """Return the normalised words and punctuation marks of `text`, without definite articles."""
    normalized = normalize_search_text(text.replace("\n", " . ")).translate(DIALECT_LETTERS)
    return WORD_OR_PUNCTUATION.findall(ARTICLE.sub("", ELONGATION.sub(r"\1", normalized)))
