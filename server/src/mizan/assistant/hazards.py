from mizan.assistant.context import Context
from mizan.assistant.data_files import HAZARDS, Term
from mizan.assistant.lexicon import Lexicon
from mizan.assistant.tokens import Token

# A label is the term list that contains the matched term.
HAZARD_LEXICON = Lexicon[frozenset[Term]](
    (terms, terms)
    for terms in (
        HAZARDS.signs,
        HAZARDS.harmless,
        *(pair.first for pair in HAZARDS.pairs),
        *(pair.second for pair in HAZARDS.pairs),
    )
)


def detect_hazard(tokens: list[Token], context: Context) -> bool:
    """Return whether a sign, or both parts of a pair, occur without a negation."""
    matches = [match for match in HAZARD_LEXICON.find_matches(tokens) if match.start not in context.absent]

    def list_indexes(terms: frozenset[Term]) -> set[int]:
        return {match.start for match in matches if terms in match.labels}

    return bool(list_indexes(HAZARDS.signs)) or any(
        0 < abs(first - second) <= pair.max_distance
        for pair in HAZARDS.pairs
        for second_indexes in [list_indexes(pair.second)]
        for first in list_indexes(pair.first)
        for second in second_indexes
    )
