"""Finds what the user asks for: goods, labour, advice or the repair of a fault."""

from collections import defaultdict
from itertools import pairwise

from mizan.assistant.context import Context
from mizan.assistant.data_files import INTENTS
from mizan.assistant.lexicon import Lexicon, Match
from mizan.assistant.tokens import Token

INTENT_LEXICON = Lexicon[str](INTENTS)
# These lists mean nothing by themselves.
AUXILIARY_LABELS = frozenset(["wanting", "quantities", "goods"])


def is_incidental(intent: str, index: int, context: Context) -> bool:
    """Return whether buying is mentioned too late in the text to be its subject."""
    if context.is_in_opening(index):
        return False
    return intent in ("availability", "price") or (intent == "purchase" and context.title_length is not None)


def find_goods_requests(matches: list[Match[str]], tokens: list[Token]) -> list[int]:
    """Return the indexes of goods that follow a word of wanting, with only a quantity between."""
    quantities = {match.start for match in matches if "quantities" in match.labels}
    others = [match for match in matches if match.start not in quantities]
    return [
        second.start
        for first, second in pairwise(others)
        if "wanting" in first.labels
        and "goods" in second.labels
        and all(
            index in quantities or tokens[index].word.isdigit() for index in range(first.end, second.start)
        )
    ]


def find_intents(tokens: list[Token], context: Context) -> dict[str, set[int]]:
    """Map the name of each matching list of data/intents.toml to the indexes of its terms."""
    matches = [
        match
        for match in INTENT_LEXICON.find_matches(tokens)
        if "neutral" not in match.labels
        and not context.is_negated(match.start)
        and match.start not in context.finished
    ]
    occurrences = [(label, match.start) for match in matches for label in match.labels - AUXILIARY_LABELS]
    occurrences += [("price", index) for index in find_goods_requests(matches, tokens)]
    indexes_by_intent = defaultdict(set)
    for intent, index in occurrences:
        if not is_incidental(intent, index, context):
            indexes_by_intent[intent].add(index)
    return dict(indexes_by_intent)
