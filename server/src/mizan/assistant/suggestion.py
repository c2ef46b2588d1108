from mizan.assistant.classifier import classify_tokens
from mizan.assistant.context import analyze_context
from mizan.assistant.description import clean_description
from mizan.assistant.hazards import detect_hazard
from mizan.assistant.questions import create_field_question, select_questions
from mizan.assistant.terms import find_field_matches
from mizan.assistant.tokens import tokenize_text
from mizan.models.enums import Locale
from mizan.schemas.assistant import AssistantResponse


def create_suggestion(text: str, locale: Locale) -> AssistantResponse:
    tokens = tokenize_text(text)
    context = analyze_context(tokens)
    matches = find_field_matches(tokens, context)
    is_hazard = detect_hazard(tokens, matches, context)
    fields = classify_tokens(tokens, matches, context, is_hazard)
    field = fields[0] if len(fields) == 1 else None
    return AssistantResponse(
        field=field,
        candidate_fields=[] if field else fields,
        description=clean_description(text),
        questions=(
            select_questions(field, tokens, context.absent, locale)
            if field
            else [create_field_question(fields, locale)]
        ),
        is_hazard=is_hazard,
    )
