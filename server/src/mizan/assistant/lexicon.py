"""Finds terms of one or more words in a list of tokens."""

from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

from mizan.assistant.data_files import Term
from mizan.assistant.tokens import Token

LabelT = TypeVar("LabelT")


class Match(NamedTuple, Generic[LabelT]):
    start: int
    end: int
    labels: frozenset[LabelT]


def is_redundant(match: Match[LabelT], previous: Match[LabelT]) -> bool:
    """Return whether `match` is inside `previous`, or overlaps it and means the same."""
    return match.end <= previous.end or (match.start < previous.end and match.labels == previous.labels)


class TrieNode(Generic[LabelT]):
    def __init__(self) -> None:
        self.children: dict[str, TrieNode[LabelT]] = {}
        self.labels: frozenset[LabelT] = frozenset()


class Lexicon(Generic[LabelT]):
    def __init__(self, terms_by_label: Iterable[tuple[LabelT, Iterable[Term]]]) -> None:
        self.root = TrieNode[LabelT]()
        for label, terms in terms_by_label:
            for term in terms:
                node = self.root
                for word in term:
                    node = node.children.setdefault(word, TrieNode())
                node.labels |= {label}
        self.first_words = frozenset(self.root.children)

    def find_longest_match(self, tokens: list[Token], start: int) -> Match[LabelT] | None:
        """Search the trie breadth-first, since a token can have several stems."""
        longest_end = start
        labels: frozenset[LabelT] = frozenset()
        pending = [(self.root, start)]
        for node, index in pending:
            if node.labels:
                labels = labels | node.labels if index == longest_end else node.labels
                longest_end = index
            if node.children and index < len(tokens):
                for stem in tokens[index].stems:
                    if child := node.children.get(stem):
                        pending.append((child, index + 1))
        return Match(start, longest_end, labels) if labels else None

    def find_matches(self, tokens: list[Token]) -> list[Match[LabelT]]:
        """A term hides the terms inside it: "water heater" does not also match "heater"."""
        matches: list[Match[LabelT]] = []
        for start, token in enumerate(tokens):
            if self.first_words.isdisjoint(token.stems):
                continue
            match = self.find_longest_match(tokens, start)
            if match and not (matches and is_redundant(match, matches[-1])):
                matches.append(match)
        return matches
