"""Chooses the field from the scores and from what the user asks for."""

from itertools import pairwise

from mizan.assistant.context import Context
from mizan.assistant.data_files import INTENTS
from mizan.assistant.lexicon import Lexicon
from mizan.assistant.scoring import FIELD_LEXICON, Evidence, collect_evidence
from mizan.assistant.tokens import Token
from mizan.models.enums import ServiceField

MIN_STRENGTH = 2.5
MIN_STRENGTH_WITH_INTENT = 1.5
# A long text on any topic contains some terms by chance, so it needs more of them.
MIN_STRENGTH_PER_TOKEN = 0.04
UNRELATED_FACTOR_WITHOUT_INTENT = 2.5

INTENT_LEXICON = Lexicon[str](INTENTS)


def is_incidental(intent: str, index: int, context: Context) -> bool:
    """Return whether buying is mentioned too late in the text to be its subject."""
    if context.is_in_opening(index):
        return False
    return intent in ("availability", "price") or (intent == "purchase" and context.title_length is not None)


def find_intents(tokens: list[Token], context: Context) -> set[str]:
    """Return the names of the matching lists of data/intents.toml."""
    matches = [
        match
        for match in INTENT_LEXICON.find_matches(tokens)
        if not context.is_negated(match.start) and match.start not in context.finished
    ]
    intents = {
        label for start, _, labels in matches for label in labels if not is_incidental(label, start, context)
    }
    wants_goods = any(
        "wanting" in first.labels and "goods" in second.labels and first.end == second.start
        for first, second in pairwise(matches)
        if context.is_in_opening(first.start)
    )
    return (intents - {"neutral", "wanting", "goods"}) | ({"price"} if wants_goods else set())


def is_purchase(intents: set[str], evidence: list[Evidence], has_symptom: bool) -> bool:
    needs_labour = "labour" in intents or any(item.names_trade for item in evidence)
    if needs_labour and "own_labour" not in intents:
        return False
    if not evidence:
        return "purchase" in intents
    asks_item_price = "price" in intents and "fault" not in intents and not has_symptom
    wants_item = asks_item_price or not intents.isdisjoint(("purchase", "availability"))
    return evidence[0].field is not None and wants_item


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


def classify_tokens(tokens: list[Token], context: Context, is_hazard: bool) -> list[ServiceField]:
    """Return the best field, several fields for a tie, or none if the text names no job."""
    intents = find_intents(tokens, context) | ({"fault"} if is_hazard else set())
    matches = FIELD_LEXICON.find_matches(tokens)
    open_matches = [match for match in matches if match.start not in context.finished]
    has_symptom = any(section == "symptoms" for match in open_matches for _, section in match.labels)
    has_intent = bool(intents - {"own_labour"} or context.absent)
    unrelated_factor = 1 if has_intent or has_symptom else UNRELATED_FACTOR_WITHOUT_INTENT
    evidence = collect_evidence(open_matches, tokens, context, unrelated_factor)
    if is_purchase(intents, evidence, has_symptom):
        return [ServiceField.SUPPLIES]

    min_strength = max(
        MIN_STRENGTH_WITH_INTENT if has_intent else MIN_STRENGTH, len(tokens) * MIN_STRENGTH_PER_TOKEN
    )
    fields = select_best_fields(evidence, min_strength, context)
    if not fields and not intents.isdisjoint(("fault", "request")):
        # The fault has returned after a repair: "the tap was fixed, but it broke again".
        evidence = collect_evidence(matches, tokens, context, unrelated_factor)
        return select_best_fields(evidence, min_strength, context)
    return fields
