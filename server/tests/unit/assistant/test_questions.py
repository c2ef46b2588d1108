import pytest

from mizan.assistant.suggestion import create_suggestion
from mizan.models.enums import Locale, ServiceField


def list_question_texts(text):
    return [question.text for question in create_suggestion(text, Locale.EN).questions]


def test_questions_fit_the_symptom():
    assert list_question_texts("The drain is blocked")[0] == "Does the water drain at all?"


def test_question_that_the_text_answers_is_skipped():
    assert "When does it leak?" not in list_question_texts("The tap leaks all the time")


def test_negated_symptom_gets_no_question():
    assert "When does it leak?" not in list_question_texts("The tap is stiff but there is no leak")


@pytest.mark.parametrize("locale", Locale)
def test_any_answer_brings_a_short_symptom_to_20_characters(locale):
    suggestion = create_suggestion("الحنفية بتنقط", locale)

    answers = [answer for question in suggestion.questions for answer in question.answers]

    assert min(len(f"{suggestion.description} {answer}") for answer in answers) >= 20


def test_unusable_text_gets_one_question_with_every_field():
    (question,) = create_suggestion("hello", Locale.EN).questions

    assert len(question.options) == len(ServiceField)


def test_tie_gets_one_question_with_the_tied_fields():
    (question,) = create_suggestion("the tap and the socket", Locale.EN).questions

    assert question.options == ["Plumbing", "Electrical"]


@pytest.mark.parametrize("locale", Locale)
def test_answer_to_the_field_question_selects_that_field(locale):
    (question,) = create_suggestion("hello", locale).questions

    fields = [create_suggestion(f"hello. {answer}", locale).field for answer in question.answers]

    assert fields == list(ServiceField)
