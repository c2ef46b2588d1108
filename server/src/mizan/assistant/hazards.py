from collections import defaultdict

from mizan.assistant.context import Context
from mizan.assistant.data_files import HAZARDS, HazardPair, Term
from mizan.assistant.lexicon import Lexicon
from mizan.assistant.tokens import Token

PAIR_TERM_LISTS = [terms for pair in HAZARDS.pairs for terms in (pair.first, pair.second, pair.unless)]
# A label is the term list that contains the matched term.
HAZARD_LEXICON = Lexicon[frozenset[Term]](
    (terms, terms) for terms in (HAZARDS.signs, HAZARDS.harmless, *PAIR_TERM_LISTS)
)


def has_pair(pair: HazardPair, indexes_by_list: dict[frozenset[Term], set[int]], context: Context) -> bool:
    is_exempt = bool(indexes_by_list[pair.unless] - context.locations)
    return not is_exempt and any(
        index + offset in indexes_by_list[pair.second]
        for index in indexes_by_list[pair.first]
        for offset in range(-pair.max_distance, pair.max_distance + 1)
    )


def detect_hazard(tokens: list[Token], context: Context) -> bool:
    """Return whether a sign, or both parts of a pair, occur without a negation."""
    indexes_by_list: dict[frozenset[Term], set[int]] = defaultdict(set)
    for match in HAZARD_LEXICON.find_matches(tokens):
        if match.start not in context.absent:
            for terms in match.labels:
                indexes_by_list[terms].add(match.start)
    has_sign = bool(indexes_by_list[HAZARDS.signs])
    return has_sign or any(has_pair(pair, indexes_by_list, context) for pair in HAZARDS.pairs)
