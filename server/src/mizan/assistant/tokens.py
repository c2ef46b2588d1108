"""Maps each word of a text to the words of the data files that it can stand for."""

import re
from functools import lru_cache
from typing import NamedTuple

from mizan.assistant.arabizi import ArabiziIndex, convert_latin_to_sounds
from mizan.assistant.data_files import (
    CONTEXT,
    HAZARDS,
    KEYWORDS,
    KNOWN_WORDS,
    LANGUAGES,
    UNRELATED_VOCABULARY,
    VOCABULARIES,
    collect_words,
)
from mizan.assistant.typos import TypoIndex
from mizan.assistant.words import ARABIC_AFFIXES, ARABIZI_AFFIXES, ENGLISH_AFFIXES, split_words

MAX_WORD_LENGTH = 20
MAX_TYPO_STEM_COUNT = 3
MIN_TYPO_STEM_LENGTH = 5
ARABIZI_DIGIT = re.compile(r"[a-z][23578][a-z]|\b[357][a-z]{3}")
ENGLISH_WORDS = frozenset(word for (word,) in LANGUAGES.english)
ARABIZI_WORDS = frozenset(word for (word,) in LANGUAGES.arabizi)
ORDINARY_WORDS = ENGLISH_WORDS | {word for (word,) in LANGUAGES.ordinary}
STANDALONE_WORDS = ORDINARY_WORDS | {
    term[0]
    for file in (*VOCABULARIES.values(), UNRELATED_VOCABULARY, CONTEXT)
    for _, terms in file
    for term in terms
    if len(term) == 1
}
# No longer word may hide these, since a missed hazard costs more than a false warning.
HAZARD_PAIR_WORDS = collect_words(*HAZARDS.pairs) - STANDALONE_WORDS
# Latin spellings of short everyday words collide with keywords: "daw" is ضو (light) or دوا (medicine).
SHORT_UNRELATED_WORDS = {word for word in collect_words(UNRELATED_VOCABULARY) - KEYWORDS if len(word) < 5}
# Arabizi is dialect, which has no final hamza: "ma" is ما, never ماء.
ARABIZI_INDEX = ArabiziIndex(
    word for word in KNOWN_WORDS - SHORT_UNRELATED_WORDS if not word.isascii() and not word.endswith("ء")
)
TYPO_INDEX = TypoIndex(KEYWORDS)


class Token(NamedTuple):
    word: str
    stems: frozenset[str]
    is_typo: bool = False


def select_longest_stems(candidates: list[str], words: frozenset[str]) -> list[str]:
    stems = [stem for stem in candidates if stem in words]
    return [stem for stem in stems if len(stem) == len(stems[0])]


def find_arabic_stems(candidates: list[str]) -> list[str]:
    """خزانه (wardrobe) hides خزان (tank), but a word that occurs only in a phrase hides no field term."""
    return [
        *select_longest_stems(candidates, KNOWN_WORDS),
        *select_longest_stems(candidates, STANDALONE_WORDS),
        *HAZARD_PAIR_WORDS.intersection(candidates),
    ]


def find_arabizi_stems(word: str) -> list[str]:
    """Remove as few affixes as it takes to reach a word that has a meaning by itself."""
    stems = []
    for spelling in ARABIZI_AFFIXES.list_stems(convert_latin_to_sounds(word)):
        stems += ARABIZI_INDEX.find_words(spelling)
        if not STANDALONE_WORDS.isdisjoint(stems):
            break
    return stems


@lru_cache(maxsize=20_000)
def create_token(word: str, is_english: bool) -> Token:
    if word in ORDINARY_WORDS:
        return Token(word, frozenset([word]))
    if word.isascii():
        candidates = ENGLISH_AFFIXES.list_stems(word)
        stems = [stem for stem in candidates if stem in KNOWN_WORDS]
        if not is_english:
            stems += find_arabizi_stems(word)
    else:
        candidates = ARABIC_AFFIXES.list_stems(word)
        stems = find_arabic_stems(candidates)
    if stems:
        return Token(word, frozenset(stems))
    corrections = TYPO_INDEX.find_corrections(word)
    for stem in candidates[1:MAX_TYPO_STEM_COUNT]:
        if len(stem) >= MIN_TYPO_STEM_LENGTH:
            corrections += TYPO_INDEX.find_corrections(stem)
    return Token(word, frozenset(corrections), is_typo=True)


def tokenize_text(text: str) -> list[Token]:
    words = [word[:MAX_WORD_LENGTH] for word in split_words(text)]
    english_count = sum(word in ENGLISH_WORDS for word in words)
    arabizi_count = sum(word in ARABIZI_WORDS for word in words) + len(ARABIZI_DIGIT.findall(" ".join(words)))
    return [create_token(word, english_count > arabizi_count) for word in words]
