"""Maps each word of a text to the words of the data files that it can stand for."""

import re
from functools import lru_cache
from typing import NamedTuple

from mizan.assistant.arabizi import ArabiziIndex, convert_latin_to_sounds
from mizan.assistant.data_files import (
    CONTEXT,
    HAZARD_PAIRS,
    HAZARDS,
    INTENTS,
    KEYWORDS,
    KNOWN_WORDS,
    LANGUAGES,
    UNRELATED_VOCABULARY,
    VOCABULARIES,
    collect_words,
)
from mizan.assistant.typos import TypoIndex
from mizan.assistant.words import (
    ARABIC_AFFIXES,
    ARABIZI_AFFIXES,
    ENGLISH_AFFIXES,
    normalize_spelling,
    split_words,
)

MAX_WORD_LENGTH = 20
MAX_SHORT_WORD_LENGTH = 4
MAX_TYPO_STEM_COUNT = 3
MIN_TYPO_STEM_LENGTH = 5
ARABIZI_SPELLING = re.compile(r"[a-z][23578][a-z]|\b[357][a-z]{3}|\b[eia]l\b")
ENGLISH_SPELLING = re.compile(r"ck|wh|tion|ing\b|ment\b")
DEFINITE_WORD = re.compile(r"\b(?:و?ال|(?:w?[ei]l|the|my|our)[ -])(\w+)")
ENGLISH_WORDS = frozenset(word for (word,) in LANGUAGES.english)
ARABIZI_WORDS = frozenset(word for (word,) in LANGUAGES.arabizi)
ORDINARY_WORDS = ENGLISH_WORDS | {word for (word,) in LANGUAGES.ordinary}
STANDALONE_WORDS = ORDINARY_WORDS | {
    term[0]
    for file in (*VOCABULARIES.values(), UNRELATED_VOCABULARY, CONTEXT, INTENTS)
    for _, terms in file
    for term in terms
    if len(term) == 1
}
# No longer word may hide these, since a missed hazard costs more than a false warning.
HAZARD_WORDS = collect_words(*HAZARD_PAIRS) - STANDALONE_WORDS | {
    term[0] for term in HAZARDS.cues if len(term) == 1
}
# Latin spellings of short everyday words collide with keywords: "daw" is ضو (light) or دوا (medicine).
SHORT_UNRELATED_WORDS = {
    word for word in collect_words(UNRELATED_VOCABULARY) - KEYWORDS if len(word) <= MAX_SHORT_WORD_LENGTH
}
# Arabizi is dialect, which has no final hamza: "ma" is ما, never ماء.
ARABIZI_INDEX = ArabiziIndex(
    word for word in KNOWN_WORDS - SHORT_UNRELATED_WORDS if not word.isascii() and not word.endswith("ء")
)
TYPO_INDEX = TypoIndex(KEYWORDS)


class Token(NamedTuple):
    word: str
    stems: frozenset[str]
    is_typo: bool = False
    is_definite: bool = False


def select_arabic_stems(stems: list[str]) -> list[str]:
    """A word with a meaning by itself hides shorter stems: خزانه (wardrobe) is not خزان (tank)."""
    min_length = max((len(stem) for stem in stems if stem in STANDALONE_WORDS), default=0)
    return [stem for stem in stems if len(stem) >= min_length or stem in HAZARD_WORDS]


def find_arabizi_stems(word: str) -> list[str]:
    """Remove as few affixes as it takes to reach a word that has a meaning by itself.

    Regional variants count only if no word matches in its usual spelling.
    """
    stems: list[str] = []
    variants: list[str] = []
    for spelling in ARABIZI_AFFIXES.list_stems(convert_latin_to_sounds(word)):
        for entry in ARABIZI_INDEX.find_entries(spelling):
            (variants if entry.is_variant else stems).append(entry.word)
        if not STANDALONE_WORDS.isdisjoint(stems):
            break
    return stems or variants


@lru_cache(maxsize=20_000)
def create_token(word: str, is_english: bool) -> Token:
    if word in ORDINARY_WORDS:
        return Token(word, frozenset([word]))
    is_latin = word.isascii()
    candidates = (ENGLISH_AFFIXES if is_latin else ARABIC_AFFIXES).list_stems(word)
    stems = [stem for stem in candidates if stem in KNOWN_WORDS]
    if is_latin and not (is_english and word.isalpha()):
        stems += find_arabizi_stems(word)
    elif not is_latin and len(stems) > 1:
        stems = select_arabic_stems(stems)
    # A word with a digit is a number, or Arabizi that was already matched by its sounds.
    if stems or not word.isalpha():
        return Token(word, frozenset(stems))
    corrections = TYPO_INDEX.find_corrections(word)
    for stem in candidates[1:MAX_TYPO_STEM_COUNT]:
        if len(stem) >= MIN_TYPO_STEM_LENGTH:
            corrections += TYPO_INDEX.find_corrections(stem)
    return Token(word, frozenset(corrections), is_typo=True)


# Terms such as "table" that no Arabic word sounds like. Arabizi borrows some, so two make one English word.
ENGLISH_TERMS = frozenset(
    word for word in KEYWORDS if word.isascii() and word.isalpha() and not find_arabizi_stems(word)
)


def count_words(words: list[str], vocabulary: frozenset[str]) -> int:
    return sum(map(words.count, vocabulary.intersection(words)))


def is_english_text(text: str, words: list[str]) -> bool:
    lowercase = text.lower()
    english_count = count_words(words, ENGLISH_WORDS) + len(ENGLISH_SPELLING.findall(lowercase))
    english_count += count_words(words, ENGLISH_TERMS) // 2
    arabizi_count = count_words(words, ARABIZI_WORDS) + len(ARABIZI_SPELLING.findall(lowercase))
    return english_count > arabizi_count


def tokenize_text(text: str) -> list[Token]:
    normalized_text = normalize_spelling(text)
    words = [word[:MAX_WORD_LENGTH] for word in split_words(normalized_text)]
    is_english = is_english_text(text, words)
    definite_words = set(DEFINITE_WORD.findall(normalized_text))
    tokens = [create_token(word, is_english) for word in words]
    return [
        Token(token.word, token.stems, token.is_typo, is_definite=True)
        if token.word in definite_words
        else token
        for token in tokens
    ]
