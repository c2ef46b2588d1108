"""Scores each field by the vocabulary terms that a text contains."""

from collections import defaultdict
from typing import NamedTuple

from mizan.assistant.context import Context
from mizan.assistant.terms import FieldMatch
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
ABSENCE_FACTOR = 0.5
SUPERSEDED_FACTOR = 0.5
LOCATION_FACTOR = 0.375
BODY_FACTOR = 0.25
# A term this many tokens after the opening counts half of BODY_FACTOR.
BODY_HALVING_DISTANCE = 60
CIRCUMSTANCE_FACTOR = 0.25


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
    body_offset = index - context.opening_length
    factor = 1 if body_offset < 0 else BODY_FACTOR / (1 + body_offset / BODY_HALVING_DISTANCE)
    if index in context.circumstances:
        factor *= CIRCUMSTANCE_FACTOR
    elif index in context.locations:
        factor *= LOCATION_FACTOR
    if index in context.absent:
        factor *= ABSENCE_FACTOR
    if index in context.superseded:
        factor *= SUPERSEDED_FACTOR
    return factor


def combine_weights(weights: list[float]) -> float:
    """The largest weight counts in full and the others half, so an action outweighs its objects."""
    return (max(weights) + sum(weights)) / 2


def collect_evidence(
    matches: list[FieldMatch],
    tokens: list[Token],
    context: Context,
    factor_by_field: dict[ServiceField | None, float],
) -> list[Evidence]:
    """Return the best score first. Among equals, everyday topics come first, then the earliest term."""
    weights_by_field: dict[ServiceField | None, dict[int, float]] = defaultdict(dict)
    fields_with_trade = set()
    for start, _, labels in matches:
        for field, section in labels:
            # An ambiguous word takes its trade's meaning: dawaye is دوايه (lamp holder), not medicine.
            is_secondary = field is None and any(other for other, _ in labels)
            if is_secondary or is_cancelled(section, start, context):
                continue
            weight = WEIGHT_BY_SECTION[section] * (TYPO_FACTOR if tokens[start].is_typo else 1)
            weights_by_field[field][start] = max(weight, weights_by_field[field].get(start, 0))
            if section == "trades":
                fields_with_trade.add(field)

    evidence = [
        Evidence(
            field=field,
            score=factor_by_field.get(field, 1)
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
