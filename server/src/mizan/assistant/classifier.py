"""Chooses the field from the scores and from what the user asks for."""

from collections.abc import Set

from mizan.assistant.context import Context
from mizan.assistant.hazards import FIXTURE_FIELDS
from mizan.assistant.intents import find_intents
from mizan.assistant.pairs import find_index_pairs
from mizan.assistant.scoring import Evidence, collect_evidence
from mizan.assistant.terms import FieldMatch
from mizan.assistant.tokens import Token
from mizan.models.enums import ServiceField

MIN_STRENGTH = 2.5
LENIENT_MIN_STRENGTH = 1.5
# A long text on any topic contains some terms by chance, so it needs more, unless its title has one.
MIN_STRENGTH_PER_TOKEN = 0.04
# Just under 2, so that a related topic (school) loses to an object (socket).
UNRELATED_FACTOR_WITHOUT_INTENT = 1.9
# The source of a hazard matters more than what the customer was doing at the time.
HAZARD_FIXTURE_FACTOR = 2.5
MAX_JOB_DISTANCE = 3
JOB_INTENTS = ("request", "labour", "fault")
SPECIFIC_SECTIONS = ("trades", "decisive", "main_objects", "materials", "objects")


def find_section_indexes(matches: list[FieldMatch], *sections: str) -> set[int]:
    return {
        start for start, _, labels in matches for field, section in labels if field and section in sections
    }


def states_job(matches: list[FieldMatch], job_indexes: set[int], context: Context) -> bool:
    """Return whether the text opens with named work, or has a trade's term near one of `job_indexes`.

    A term that everyday speech shares counts only in a phrase without an everyday topic.
    """
    if 0 in find_section_indexes(matches, "decisive", "main_objects"):
        return True
    topics = [start for start, _, labels in matches for field, _ in labels if field is None]
    specific = find_section_indexes(matches, *SPECIFIC_SECTIONS)
    terms = (specific | find_section_indexes(matches, "related")) - context.rejected
    return any(
        index in specific or all(context.has_separator(index, topic) for topic in topics)
        for index, job_index in find_index_pairs(terms, job_indexes, MAX_JOB_DISTANCE)
        if index != job_index or index in specific
    )


def has_subject_in_title(matches: list[FieldMatch], context: Context) -> bool:
    """Return whether a long text has a title that contains a term of `SPECIFIC_SECTIONS`."""
    return context.title_length is not None and any(
        map(context.is_in_opening, find_section_indexes(matches, *SPECIFIC_SECTIONS))
    )


def is_purchase(intents: Set[str], evidence: list[Evidence], has_symptom: bool) -> bool:
    needs_labour = "labour" in intents or any(item.names_trade for item in evidence)
    if needs_labour and "own_labour" not in intents:
        return False
    if not evidence:
        return "purchase" in intents
    asks_item_price = "price" in intents and "fault" not in intents and not has_symptom
    requests_item = asks_item_price or not intents.isdisjoint(("purchase", "availability"))
    return evidence[0].field is not None and requests_item


def calculate_min_strength(matches: list[FieldMatch], token_count: int, has_intent: bool) -> float:
    """A weak term is enough with an intent, or as the first word, which is the subject."""
    is_lenient = has_intent or 0 in find_section_indexes(matches, "related")
    return max(LENIENT_MIN_STRENGTH if is_lenient else MIN_STRENGTH, token_count * MIN_STRENGTH_PER_TOKEN)


def select_best_fields(evidence: list[Evidence], min_strength: float, context: Context) -> list[ServiceField]:
    if not evidence or evidence[0].field is None or evidence[0].strength < min_strength:
        return []
    best = evidence[0]
    # Within one phrase the first term is the subject, so "the socket of the sink" is not a tie.
    return [
        item.field
        for item in evidence
        if item.field
        and item.score == best.score
        and (
            item.first_index == best.first_index or context.has_separator(best.first_index, item.first_index)
        )
    ]


def classify_tokens(
    tokens: list[Token], matches: list[FieldMatch], context: Context, is_hazard: bool
) -> list[ServiceField]:
    """Return the best field, several fields for a tie, or none if the text names no job."""
    indexes_by_intent = find_intents(tokens, context)
    intents = indexes_by_intent.keys() | ({"fault"} if is_hazard else set())
    has_intent = bool(intents - {"own_labour"} or context.absent)
    open_matches = [match for match in matches if match.start not in context.finished]
    symptom_indexes = find_section_indexes(open_matches, "symptoms")
    job_indexes = symptom_indexes.union(*(indexes_by_intent.get(intent, ()) for intent in JOB_INTENTS))

    factor_by_field: dict[ServiceField | None, float] = {}
    if states_job(open_matches, job_indexes, context):
        factor_by_field[None] = 0
    elif not has_intent and not symptom_indexes:
        factor_by_field[None] = UNRELATED_FACTOR_WITHOUT_INTENT
    has_subject = has_subject_in_title(open_matches, context)
    if is_hazard and not has_subject:
        factor_by_field |= dict.fromkeys(FIXTURE_FIELDS, HAZARD_FIXTURE_FACTOR)

    evidence = collect_evidence(open_matches, tokens, context, factor_by_field)
    if is_purchase(intents, evidence, bool(symptom_indexes)):
        return [ServiceField.SUPPLIES]

    token_count = context.opening_length if has_subject else len(tokens)
    min_strength = calculate_min_strength(open_matches, token_count, has_intent)
    fields = select_best_fields(evidence, min_strength, context)
    if not fields and not intents.isdisjoint(("fault", "request", "question")):
        # The fault has returned after a repair: "the tap was fixed, but it broke again".
        evidence = collect_evidence(matches, tokens, context, factor_by_field)
        fields = select_best_fields(evidence, min_strength, context)
    return fields
