from mizan.assistant.context import Context
from mizan.assistant.data_files import HAZARD_PAIRS, HAZARDS, HazardPair
from mizan.assistant.pairs import TermList, create_list_lexicon, find_index_pairs, group_indexes
from mizan.assistant.terms import FieldMatch
from mizan.assistant.tokens import Token
from mizan.models.enums import ServiceField

MAX_CUE_DISTANCE = 10
# Their fixtures carry current, gas or water, or conduct current.
FIXTURE_FIELDS = (ServiceField.ELECTRIC, ServiceField.PLUMBING, ServiceField.HVAC, ServiceField.METALWORK)

PAIR_TERM_LISTS = [terms for pair in HAZARD_PAIRS for terms in (pair.first, pair.second, pair.unless)]
HAZARD_LEXICON = create_list_lexicon([HAZARDS.signs, HAZARDS.cues, HAZARDS.harmless, *PAIR_TERM_LISTS])


def has_pair(pair: HazardPair, indexes_by_list: dict[TermList, set[int]], context: Context) -> bool:
    if indexes_by_list[pair.unless] - context.locations:
        return False
    return bool(
        find_index_pairs(indexes_by_list[pair.first], indexes_by_list[pair.second], pair.max_distance)
    )


def find_fixture_indexes(matches: list[FieldMatch]) -> set[int]:
    return {start for start, _, labels in matches for field, _ in labels if field in FIXTURE_FIELDS}


def detect_hazard(tokens: list[Token], matches: list[FieldMatch], context: Context) -> bool:
    """Return whether a sign, a cue near a fixture, or both parts of a pair occur without a negation."""
    indexes_by_list = group_indexes(
        match for match in HAZARD_LEXICON.find_matches(tokens) if match.start not in context.absent
    )
    return bool(
        indexes_by_list[HAZARDS.signs]
        or find_index_pairs(indexes_by_list[HAZARDS.cues], find_fixture_indexes(matches), MAX_CUE_DISTANCE)
        or any(has_pair(pair, indexes_by_list, context) for pair in HAZARD_PAIRS)
    )
