"""Finds the terms of each field's vocabulary, and the pairs of data/pairs/."""

from mizan.assistant.context import Context
from mizan.assistant.data_files import FIELD_PAIRS, UNRELATED_VOCABULARY, VOCABULARIES
from mizan.assistant.lexicon import Lexicon, Match
from mizan.assistant.pairs import create_list_lexicon, find_index_pairs, group_indexes
from mizan.assistant.tokens import Token
from mizan.models.enums import ServiceField

# A field and a section of its vocabulary. The field None stands for everyday topics.
FieldLabel = tuple[ServiceField | None, str]
FieldMatch = Match[FieldLabel]

FIELD_LEXICON = Lexicon[FieldLabel](
    ((field, section), terms)
    for field, vocabulary in [*VOCABULARIES.items(), (None, UNRELATED_VOCABULARY)]
    for section, terms in vocabulary
)
PAIR_LEXICON = create_list_lexicon(terms for _, pair in FIELD_PAIRS for terms in (pair.first, pair.second))


def label_paired_words(tokens: list[Token], context: Context) -> dict[int, FieldLabel]:
    """Return the field and section of each token that forms a pair within one phrase."""
    indexes_by_list = group_indexes(
        match
        for match in PAIR_LEXICON.find_matches(tokens)
        if not context.is_negated(match.start) and match.start not in context.locations
    )
    label_by_index: dict[int, FieldLabel] = {}
    for field, pair in FIELD_PAIRS:
        first_indexes, second_indexes = indexes_by_list[pair.first], indexes_by_list[pair.second]
        for first, second in find_index_pairs(first_indexes, second_indexes, pair.max_distance):
            if first != second and not context.has_separator(first, second):
                label_by_index.setdefault(first, (field, pair.section))
                label_by_index.setdefault(second, (field, pair.section))
    return label_by_index


def demote_definite_trade(match: FieldMatch, tokens: list[Token]) -> FieldMatch:
    """A customer requests "a plumber", whereas "the plumber" is usually part of the story."""
    if match.end - match.start > 1 or not tokens[match.start].is_definite:
        return match
    labels = frozenset(
        (field, "related" if section == "trades" else section) for field, section in match.labels
    )
    return match._replace(labels=labels)


def find_field_matches(tokens: list[Token], context: Context) -> list[FieldMatch]:
    """A pair replaces the meanings that its words have by themselves, but not a listed phrase."""
    match_by_start = {
        match.start: demote_definite_trade(match, tokens) for match in FIELD_LEXICON.find_matches(tokens)
    }
    phrase_indexes = {
        index for start, end, _ in match_by_start.values() if end - start > 1 for index in range(start, end)
    }
    for index, label in label_paired_words(tokens, context).items():
        if index not in phrase_indexes:
            match_by_start[index] = Match(index, index + 1, frozenset([label]))
    return list(match_by_start.values())
