"""Finds the Arabic words that a word in Latin letters and digits can spell: 7anafiye is حنفيه."""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

# Both scripts map to one symbol per consonant sound. Arabizi does not distinguish the merged letters.
ARABIC_SOUNDS = str.maketrans("بتطجحهخدضرزسصشعغفقكلمن", "bttjhh5ddrzss438fqklmn", "ء")
LATIN_SOUNDS = str.maketrans("7692cgpv", "htsqkjbf")
DIGRAPHS = {"sh": "4", "ch": "4", "kh": "5", "gh": "8", "th": "t"}
# Regional sounds of a letter: تنضيف is also tanzeef or tantheef, and قصاره is also ksara or gsara.
LETTER_VARIANTS = {"ض": ("ز", "ده", "ت"), "ق": ("ك", "ج"), "ك": ("ق",), "غ": ("ج",), "ع": ("ا",)}
MIN_VARIANT_LENGTH = 4
DOUBLED_CONSONANT = re.compile(r"([^aeiou])(?=\1)")
ARABIC_CONSONANT = re.compile("[^أاوية]")
LATIN_CONSONANT = re.compile("[^aeiouwy]")
VOWELS = "أاويةaeiouwy"
DELETE_VOWELS = str.maketrans("", "", VOWELS)
LATIN_VOWELS = {"أ": set("aeiou"), "ا": set("a"), "و": set("ouw"), "ي": set("iey"), "ة": set("aei")}
LONG_VOWEL = re.compile("w|y|[aeiou]{2}")


def convert_latin_to_sounds(word: str) -> str:
    for digraph, sound in DIGRAPHS.items():
        word = word.replace(digraph, sound)
    return DOUBLED_CONSONANT.sub("", word.translate(LATIN_SOUNDS))


def convert_arabic_to_sounds(word: str) -> str:
    """An initial alef can carry any vowel, and a final heh is a vowel."""
    return re.sub("^ا", "أ", re.sub("ه$", "ة", word)).translate(ARABIC_SOUNDS)


def list_variant_spellings(word: str) -> list[str]:
    return [
        word.replace(letter, variant)
        for letter, variants in LETTER_VARIANTS.items()
        if letter in word and len(word) >= MIN_VARIANT_LENGTH
        for variant in variants
    ]


def create_index_key(sounds: str) -> tuple[str, bool]:
    """Return what both scripts always write: the consonants, and whether the word ends in a vowel."""
    return sounds.translate(DELETE_VOWELS), sounds[-1] in VOWELS


def has_matching_vowels(arabic_groups: list[str], latin_groups: list[str]) -> bool:
    """Compare the vowels between consonants. Arabic omits only short vowels."""
    for index, arabic in enumerate(arabic_groups):
        latin = latin_groups[index]
        for vowel in arabic:
            if LATIN_VOWELS[vowel].isdisjoint(latin):
                return False
        if latin and not arabic and LONG_VOWEL.search(latin):
            return False
        # A lone alef is no diphthong: "may" is مي (water), not the negation ما.
        if arabic == "ا" and latin[-1] in "iy":
            return False
    return True


class ArabiziEntry(NamedTuple):
    word: str
    vowel_groups: list[str]
    is_variant: bool


class ArabiziIndex:
    def __init__(self, arabic_words: Iterable[str]) -> None:
        self.entries_by_key: dict[tuple[str, bool], list[ArabiziEntry]] = defaultdict(list)
        for word in arabic_words:
            for spelling in (word, *list_variant_spellings(word)):
                sounds = convert_arabic_to_sounds(spelling)
                entry = ArabiziEntry(word, ARABIC_CONSONANT.split(sounds), is_variant=spelling != word)
                self.entries_by_key[create_index_key(sounds)].append(entry)

    def find_entries(self, sounds: str) -> list[ArabiziEntry]:
        """Return the entries that match `sounds`, a result of `convert_latin_to_sounds`."""
        entries = self.entries_by_key.get(create_index_key(sounds))
        if not entries:
            return []
        latin_groups = LATIN_CONSONANT.split(sounds)
        return [entry for entry in entries if has_matching_vowels(entry.vowel_groups, latin_groups)]
