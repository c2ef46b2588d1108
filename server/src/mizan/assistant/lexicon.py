"""Finds terms of one or more words in a list of tokens."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

from mizan.assistant.data_files import Term
from mizan.assistant.tokens import Token

LabelT = TypeVar("LabelT")


class Match(NamedTuple, Generic[LabelT]):
    start: int
    end: int
    labels: set[LabelT]


class Lexicon(Generic[LabelT]):
    def __init__(self, terms_by_label: Iterable[tuple[LabelT, Iterable[Term]]]) -> None:
        self.labels_by_term: dict[Term, set[LabelT]] = defaultdict(set)
        for label, terms in terms_by_label:
            for term in terms:
                self.labels_by_term[term].add(label)
        self.prefixes = {term[: index + 1] for term in self.labels_by_term for index in range(len(term))}
        self.first_words = {term[0] for term in self.labels_by_term}

    def find_longest_match(self, tokens: list[Token], start: int) -> Match[LabelT] | None:
        match = None
        prefixes: list[Term] = [()]
        for index in range(start, len(tokens)):
            extended = [(*prefix, stem) for prefix in prefixes for stem in tokens[index].stems]
            prefixes = [prefix for prefix in extended if prefix in self.prefixes]
            if not prefixes:
                break
            if labels := {label for prefix in prefixes for label in self.labels_by_term.get(prefix, ())}:
                match = Match(start, index + 1, labels)
        return match

    def find_matches(self, tokens: list[Token]) -> list[Match[LabelT]]:
        """A term hides the terms inside it: "water heater" does not also match "heater"."""
        matches: list[Match[LabelT]] = []
        for start, token in enumerate(tokens):
            if self.first_words.isdisjoint(token.stems):
                continue
            match = self.find_longest_match(tokens, start)
            if match and (not matches or match.end > matches[-1].end):
                matches.append(match)
        return matches
