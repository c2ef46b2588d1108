"""Maps each word of a text to the words of the data files that it can stand for."""

import re
from functools import lru_cache
from typing import NamedTuple

from mizan.assistant.arabizi import ArabiziIndex, convert_latin_to_sounds
from mizan.assistant.data_files import KEYWORDS, KNOWN_WORDS, LANGUAGES
from mizan.assistant.typos import TypoIndex
from mizan.assistant.words import ARABIC_AFFIXES, ARABIZI_AFFIXES, ENGLISH_AFFIXES, split_words

MAX_WORD_LENGTH = 20
MAX_TYPO_STEM_COUNT = 2
ARABIZI_DIGIT = re.compile(r"[a-z][23578][a-z]|^[357][a-z]{3}")
ENGLISH_WORDS = frozenset(word for (word,) in LANGUAGES.english)
ARABIZI_WORDS = frozenset(word for (word,) in LANGUAGES.arabizi)
ARABIZI_INDEX = ArabiziIndex(word for word in KNOWN_WORDS if not word.isascii())
TYPO_INDEX = TypoIndex(KEYWORDS)


class Token(NamedTuple):
    word: str
    stems: frozenset[str]
    is_typo: bool = False


def find_arabic_stems(candidates: list[str]) -> list[str]:
    """Keep only the longest stems, so that خزانه (wardrobe) is not read as خزان (tank)."""
    stems = [stem for stem in candidates if stem in KNOWN_WORDS]
    return [stem for stem in stems if len(stem) == len(stems[0])]


def find_arabizi_stems(word: str) -> list[str]:
    for candidate in ARABIZI_AFFIXES.list_stems(convert_latin_to_sounds(word)):
        if stems := ARABIZI_INDEX.find_words(candidate):
            return find_arabic_stems(sorted(stems, key=len, reverse=True))
    return []


@lru_cache(maxsize=20_000)
def create_token(word: str, is_english: bool) -> Token:
    if word.isascii():
        candidates = ENGLISH_AFFIXES.list_stems(word)
        stems = [stem for stem in candidates if stem in KNOWN_WORDS]
        if not is_english and word not in ENGLISH_WORDS:
            stems += find_arabizi_stems(word)
    else:
        candidates = ARABIC_AFFIXES.list_stems(word)
        stems = find_arabic_stems(candidates)
    if stems:
        return Token(word, frozenset(stems))
    corrections = [
        keyword for stem in candidates[:MAX_TYPO_STEM_COUNT] for keyword in TYPO_INDEX.find_corrections(stem)
    ]
    return Token(word, frozenset(corrections), is_typo=True)


def tokenize_text(text: str) -> list[Token]:
    words = [word[:MAX_WORD_LENGTH] for word in split_words(text)]
    english_count = sum(word in ENGLISH_WORDS for word in words)
    arabizi_count = sum(word in ARABIZI_WORDS or bool(ARABIZI_DIGIT.search(word)) for word in words)
    return [create_token(word, english_count > arabizi_count) for word in words]
