"""Corrects one typing error per word, with an index of single-letter deletions."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise, permutations

from rapidfuzz.distance import OSA

MIN_TYPO_LENGTH = 4
MIN_OMISSION_LENGTH = 5
MIN_ANY_EDIT_LENGTH = 8
KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm", "ضصقفغعهخحج", "شسيبلاتنمك", "طدزرو")
SIMILAR_SOUNDS = ("aeiu", "iy", "ck", "cs", "sz", "قك", "سص", "تط", "دض", "زض", "هاء", "هت", "جغ")
CONFUSABLE_LETTERS = {
    *(pair for row in KEYBOARD_ROWS for keys in pairwise(row) for pair in permutations(keys)),
    *(pair for letters in SIMILAR_SOUNDS for pair in permutations(letters, 2)),
}


def list_deletions(word: str) -> list[str]:
    return [word[:index] + word[index + 1 :] for index in range(1, len(word))]


def is_probable_typo(typed: str, keyword: str) -> bool:
    """An arbitrary edit of a short word usually gives another real word: paint, point."""
    if OSA.distance(typed, keyword) != 1:
        return False
    if len(keyword) >= MIN_ANY_EDIT_LENGTH:
        return True
    if len(typed) < len(keyword):
        return len(keyword) >= MIN_OMISSION_LENGTH
    if len(typed) > len(keyword):
        is_repetition = any(first == second for first, second in pairwise(typed))
        return is_repetition and set(typed) == set(keyword)
    differences = [pair for pair in zip(typed, keyword, strict=True) if pair[0] != pair[1]]
    is_transposition = len(differences) == 2
    return is_transposition or differences[0] in CONFUSABLE_LETTERS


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
