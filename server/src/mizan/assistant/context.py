"""Marks the tokens that are negated, belong to a finished job or only give background."""

from dataclasses import dataclass, field
from itertools import pairwise

from mizan.assistant.data_files import CONTEXT
from mizan.assistant.lexicon import Lexicon
from mizan.assistant.tokens import Token
from mizan.assistant.words import PUNCTUATION

SCOPE_LENGTH = 3
CONTEXT_LEXICON = Lexicon[str](CONTEXT)


@dataclass
class Context:
    """Sets of token indexes. data/context.toml describes each kind."""

    absent: set[int] = field(default_factory=set)
    rejected: set[int] = field(default_factory=set)
    finished: set[int] = field(default_factory=set)
    background: set[int] = field(default_factory=set)

    def is_negated(self, index: int) -> bool:
        return index in self.absent or index in self.rejected


def analyze_context(tokens: list[Token]) -> Context:
    matches = CONTEXT_LEXICON.find_matches(tokens)
    fillers = {i for match in matches if "fillers" in match.labels for i in range(match.start, match.end)}
    boundaries = {0, len(tokens)}
    boundaries |= {index for index, token in enumerate(tokens) if token.word in PUNCTUATION}
    boundaries |= {match.start for match in matches if "clause_starts" in match.labels}
    clauses = [range(start, end) for start, end in pairwise(sorted(boundaries))]
    clause_by_index = [clause for clause in clauses for _ in clause]

    context = Context()
    for start, end, labels in matches:
        clause = clause_by_index[end - 1]
        following = range(end, clause.stop)
        continues_absence = "alternatives" in labels and not context.absent.isdisjoint((start - 1, start - 2))
        if "absence" in labels or continues_absence:
            for index in following:
                context.absent.add(index)
                if index not in fillers:
                    break
        if "rejection" in labels:
            context.rejected.update(following[:SCOPE_LENGTH])
        if "background" in labels:
            context.background.update(following[:SCOPE_LENGTH])
        if "finished" in labels and not context.is_negated(start):
            context.finished.update(clause)
    return context
