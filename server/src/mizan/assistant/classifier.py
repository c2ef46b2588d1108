"""Scores each field by the vocabulary terms that a text contains."""

from collections import defaultdict

from mizan.assistant.context import Context
from mizan.assistant.data_files import INTENTS, UNRELATED_VOCABULARY, VOCABULARIES
from mizan.assistant.lexicon import Lexicon
from mizan.assistant.tokens import Token
from mizan.models.enums import ServiceField

WEIGHT_BY_SECTION = {"trades": 10, "decisive": 8, "objects": 4, "symptoms": 3, "related": 2, "hints": 1}
MIN_SCORE = 3
MIN_SCORE_WITH_INTENT = 1.5
# In a long text the opening words name the subject, and the rest is mostly history.
OPENING_TOKEN_COUNT = 20

# The field None collects the terms of everyday topics.
Scores = dict[ServiceField | None, float]

FIELD_LEXICON = Lexicon[tuple[ServiceField | None, str]](
    ((field, section), terms)
    for field, vocabulary in [*VOCABULARIES.items(), (None, UNRELATED_VOCABULARY)]
    for section, terms in vocabulary
)
INTENT_LEXICON = Lexicon[str](INTENTS)


def calculate_weight(section: str, index: int, token: Token, context: Context) -> float:
    # An absent symptom is no fault ("no leak"), but an absent object can be one ("no light").
    is_absent = index in context.absent
    if index in context.rejected or (is_absent and section in ("trades", "symptoms")):
        return 0
    halving_count = sum([is_absent, token.is_typo, index in context.background, index >= OPENING_TOKEN_COUNT])
    return WEIGHT_BY_SECTION[section] * 0.5**halving_count


def calculate_scores(tokens: list[Token], context: Context, skipped_indexes: set[int]) -> Scores:
    """A field's strongest term counts in full and the others half, so an action outweighs its objects."""
    weights: dict[ServiceField | None, dict[int, float]] = defaultdict(dict)
    for start, _, labels in FIELD_LEXICON.find_matches(tokens):
        if start not in skipped_indexes:
            for field, section in labels:
                weight = calculate_weight(section, start, tokens[start], context)
                weights[field][start] = max(weight, weights[field].get(start, 0))
    return {field: (max(terms.values()) + sum(terms.values())) / 2 for field, terms in weights.items()}


def find_intents(tokens: list[Token], context: Context) -> set[str]:
    return {
        label
        for match in INTENT_LEXICON.find_matches(tokens)
        if not context.is_negated(match.start) and match.start not in context.finished
        for label in match.labels
    }


def select_best_fields(scores: Scores, min_score: float) -> list[ServiceField]:
    best_score = max(scores.values(), default=0)
    if best_score < min_score or scores.get(None) == best_score:
        return []
    return [field for field in ServiceField if scores.get(field) == best_score]


def classify_tokens(tokens: list[Token], context: Context) -> list[ServiceField]:
    """Return the best field, several fields for a tie, or none if the text names no job."""
    intents = find_intents(tokens, context)
    scores = calculate_scores(tokens, context, skipped_indexes=context.finished)
    needs_labour = "labour" in intents and "own_labour" not in intents
    if "purchase" in intents and not needs_labour and select_best_fields(scores, min_score=1):
        return [ServiceField.SUPPLIES]

    min_score = MIN_SCORE_WITH_INTENT if intents - {"neutral"} else MIN_SCORE
    fields = select_best_fields(scores, min_score)
    if not fields and "fault" in intents:
        # The fault has returned after a repair: "the tap was fixed, but it broke again".
        return select_best_fields(calculate_scores(tokens, context, skipped_indexes=set()), min_score)
    return fields
