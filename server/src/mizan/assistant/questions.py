from mizan.assistant.data_files import COMMON_QUESTIONS, FIELD_QUESTIONS, Question
from mizan.assistant.pairs import create_list_lexicon
from mizan.assistant.tokens import Token
from mizan.models.enums import Locale, ServiceField
from mizan.schemas.assistant import MAX_QUESTION_COUNT, AssistantQuestion

QUESTIONS_BY_FIELD = {
    field: [*file.questions, *COMMON_QUESTIONS.questions] for field, file in FIELD_QUESTIONS.items()
}
LEXICON_BY_FIELD = {
    field: create_list_lexicon(terms for question in questions for terms in (question.when, question.unless))
    for field, questions in QUESTIONS_BY_FIELD.items()
}


def localize_question(question: Question, locale: Locale) -> AssistantQuestion:
    wording = question.ar if locale is Locale.AR else question.en
    return AssistantQuestion(
        text=wording.text, options=list(wording.answers), answers=list(wording.answers.values())
    )


def select_questions(
    field: ServiceField, tokens: list[Token], absent_indexes: set[int], locale: Locale
) -> list[AssistantQuestion]:
    """Return the first questions that fit the symptom and that the text does not already answer."""
    matches = LEXICON_BY_FIELD[field].find_matches(tokens)
    mentioned = {terms for match in matches for terms in match.labels}
    affirmed = {terms for match in matches if match.start not in absent_indexes for terms in match.labels}
    questions = [
        question
        for question in QUESTIONS_BY_FIELD[field]
        if (not question.when or question.when in affirmed) and question.unless not in mentioned
    ]
    return [localize_question(question, locale) for question in questions[:MAX_QUESTION_COUNT]]


def create_field_question(tied_fields: list[ServiceField], locale: Locale) -> AssistantQuestion:
    """Ask for one of `tied_fields`, or for any field if that list is empty."""
    texts = COMMON_QUESTIONS.tied_fields if tied_fields else COMMON_QUESTIONS.unknown_field
    choices = [FIELD_QUESTIONS[field].choice[locale] for field in tied_fields or ServiceField]
    return AssistantQuestion(
        text=texts[locale],
        options=[choice.option for choice in choices],
        answers=[choice.answer for choice in choices],
    )
