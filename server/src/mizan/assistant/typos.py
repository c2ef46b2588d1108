"""Corrects one typing error per word, with an index of single-letter deletions."""

from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz.distance import OSA

MIN_TYPO_LENGTH = 4
MIN_OMISSION_LENGTH = 5
MIN_ANY_EDIT_LENGTH_ARABIC = 5
MIN_ANY_EDIT_LENGTH_LATIN = 7


def list_deletions(word: str) -> list[str]:
    return [word[:index] + word[index + 1 :] for index in range(1, len(word))]


def is_probable_typo(typed: str, keyword: str) -> bool:
    """Replacing a letter of a short word usually gives another real word: paint, point."""
    if OSA.distance(typed, keyword) != 1:
        return False
    if len(keyword) >= (MIN_ANY_EDIT_LENGTH_LATIN if keyword.isascii() else MIN_ANY_EDIT_LENGTH_ARABIC):
        return True
    is_omission = len(typed) < len(keyword) and len(keyword) >= MIN_OMISSION_LENGTH
    is_transposition_or_repetition = set(typed) == set(keyword)
    return is_omission or is_transposition_or_repetition


class TypoIndex:
    """The first letter is assumed to be right."""

    def __init__(self, keywords: Iterable[str]) -> None:
        self.keywords_by_variant: dict[str, list[str]] = defaultdict(list)
        for keyword in keywords:
            if len(keyword) >= MIN_TYPO_LENGTH:
                for variant in (keyword, *list_deletions(keyword)):
                    self.keywords_by_variant[variant].append(keyword)

    def find_corrections(self, word: str) -> list[str]:
        if len(word) < MIN_TYPO_LENGTH:
            return []
        return [
            keyword
            for variant in self.keywords_by_variant.keys() & (word, *list_deletions(word))
            for keyword in self.keywords_by_variant[variant]
            if is_probable_typo(word, keyword)
        ]
