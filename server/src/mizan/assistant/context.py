"""Marks the tokens that are negated, belong to a finished job or only give background."""

from dataclasses import dataclass, field
from itertools import pairwise

from mizan.assistant.data_files import CONTEXT
from mizan.assistant.lexicon import Lexicon
from mizan.assistant.tokens import Token
from mizan.assistant.words import PUNCTUATION

SCOPE_LENGTH = 3
FINISHED_RADIUS = 4
# In a long text the opening words name the subject, and the rest is mostly history.
OPENING_LENGTH = 20
MIN_TITLE_LENGTH = 3
MIN_BODY_LENGTH = 25
CONTEXT_LEXICON = Lexicon[str](CONTEXT)


@dataclass
class Context:
    """Sets of token indexes. data/context.toml describes each kind."""

    title_length: int | None
    absent: set[int] = field(default_factory=set)
    rejected: set[int] = field(default_factory=set)
    finished: set[int] = field(default_factory=set)
    locations: set[int] = field(default_factory=set)
    circumstances: set[int] = field(default_factory=set)
    superseded: set[int] = field(default_factory=set)
    separators: set[int] = field(default_factory=set)

    @property
    def opening_length(self) -> int:
        return self.title_length or OPENING_LENGTH

    def is_in_opening(self, index: int) -> bool:
        return index < self.opening_length

    def is_negated(self, index: int) -> bool:
        return index in self.absent or index in self.rejected

    def has_separator(self, first_index: int, second_index: int) -> bool:
        start, end = sorted((first_index, second_index))
        return not self.separators.isdisjoint(range(start + 1, end + 1))


def find_title_length(tokens: list[Token]) -> int | None:
    """Return the token count of a short first sentence that a longer body follows."""
    indexes = range(MIN_TITLE_LENGTH, min(OPENING_LENGTH, len(tokens) - MIN_BODY_LENGTH))
    return next((index for index in indexes if tokens[index].word in (".", "?", "؟")), None)


def list_negated_indexes(following: range, fillers: set[int], conjunctions: set[int]) -> list[int]:
    """A negation covers fillers and one more word, and ends at a conjunction: لا يعمل ويصدر دخان."""
    indexes = []
    for index in following:
        if index in conjunctions and index != following.start:
            break
        indexes.append(index)
        if index not in fillers:
            break
    return indexes


def analyze_context(tokens: list[Token]) -> Context:
    matches = [match for match in CONTEXT_LEXICON.find_matches(tokens) if "neutral" not in match.labels]
    fillers = {index for start, end, labels in matches if "fillers" in labels for index in range(start, end)}
    boundaries = {0, len(tokens)}
    boundaries |= {index for index, token in enumerate(tokens) if token.word in PUNCTUATION}
    boundaries |= {match.start for match in matches if "clause_starts" in match.labels}
    clauses = [range(start, end) for start, end in pairwise(sorted(boundaries))]
    clause_by_index = [clause for clause in clauses for _ in clause]

    # An attached و ("and") is part of the word but not of its stem.
    attached_conjunctions = {
        index
        for index, token in enumerate(tokens)
        if token.word.startswith("و") and token.word not in token.stems
    }

    context = Context(title_length=find_title_length(tokens), separators=boundaries | attached_conjunctions)
    for start, end, labels in matches:
        clause = clause_by_index[end - 1]
        following = range(end, clause.stop)
        preceding = range(start - SCOPE_LENGTH, start)
        continues_absence = "alternatives" in labels and not context.absent.isdisjoint(preceding)
        if continues_absence:
            context.absent.update(range(min(context.absent.intersection(preceding)), start))
        # A negation takes no article: "el fish" is الفيش (the socket), not فش (there is no).
        if ("absence" in labels and not tokens[start].is_definite) or continues_absence:
            context.absent.update(list_negated_indexes(following, fillers, attached_conjunctions))
        if "rejection" in labels:
            context.rejected.update(following[:SCOPE_LENGTH])
        if "locations" in labels:
            context.locations.update(following[:SCOPE_LENGTH])
        if "circumstances" in labels:
            context.circumstances.update(following[:SCOPE_LENGTH])
        if "remainders" in labels:
            context.superseded.update(range(start))
        if "conjunctions" in labels:
            context.separators.add(start)
        if "finished" in labels and not context.is_negated(start):
            nearby = range(start - FINISHED_RADIUS, end + FINISHED_RADIUS)
            context.finished.update(index for index in clause if index in nearby)
    return context
