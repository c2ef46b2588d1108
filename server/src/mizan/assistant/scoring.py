"""Scores each field by the vocabulary terms that a text contains."""

from collections import defaultdict
from typing import NamedTuple

from mizan.assistant.context import Context
from mizan.assistant.data_files import UNRELATED_VOCABULARY, VOCABULARIES
from mizan.assistant.lexicon import Lexicon, Match
from mizan.assistant.tokens import Token
from mizan.models.enums import ServiceField

WEIGHT_BY_SECTION = {
    "trades": 12,
    "decisive": 10,
    "main_objects": 8,
    "materials": 5,
    "objects": 4,
    "symptoms": 3,
    "related": 2,
    "hints": 1,
}
TYPO_FACTOR = 0.7
BODY_FACTOR = 0.25

# A field and a section of its vocabulary. The field None stands for everyday topics.
FieldLabel = tuple[ServiceField | None, str]

FIELD_LEXICON = Lexicon[FieldLabel](
    ((field, section), terms)
    for field, vocabulary in [*VOCABULARIES.items(), (None, UNRELATED_VOCABULARY)]
    for section, terms in vocabulary
)


class Evidence(NamedTuple):
    """`score` ranks the fields. `strength` is the same sum without the discounts for context."""

    field: ServiceField | None
    score: float
    strength: float
    first_index: int
    names_trade: bool


def is_cancelled(section: str, index: int, context: Context) -> bool:
    """An absent symptom is no fault ("no leak"), but an absent object can be one ("no light")."""
    return index in context.rejected or (index in context.absent and section in ("trades", "symptoms"))


def calculate_discount(index: int, context: Context) -> float:
    position_factor = 1 if context.is_in_opening(index) else BODY_FACTOR
    if index in context.circumstances:
        return position_factor * 0.25
    return position_factor * 0.5 ** sum([index in context.absent, index in context.locations])


def combine_weights(weights: list[float]) -> float:
    """The largest weight counts in full and the others half, so an action outweighs its objects."""
    return (max(weights) + sum(weights)) / 2


def collect_evidence(
    matches: list[Match[FieldLabel]], tokens: list[Token], context: Context, unrelated_factor: float
) -> list[Evidence]:
    """Return the best score first. Among equals, everyday topics come first, then the earliest term."""
    weights_by_field: dict[ServiceField | None, dict[int, float]] = defaultdict(dict)
    fields_with_trade = set()
    for start, _, labels in matches:
        for field, section in labels:
            if is_cancelled(section, start, context):
                continue
            weight = WEIGHT_BY_SECTION[section] * (TYPO_FACTOR if tokens[start].is_typo else 1)
            weights_by_field[field][start] = max(weight, weights_by_field[field].get(start, 0))
            if section == "trades":
                fields_with_trade.add(field)

    evidence = [
        Evidence(
            field=field,
            score=(1 if field else unrelated_factor)
            * combine_weights(
                [weight * calculate_discount(index, context) for index, weight in weights.items()]
            ),
            strength=combine_weights(list(weights.values())),
            first_index=min(weights),
            names_trade=field in fields_with_trade,
        )
        for field, weights in weights_by_field.items()
    ]
    return sorted(evidence, key=lambda item: (-item.score, bool(item.field), item.first_index, item.field))
