from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mizan.assistant.data_files import HAZARDS, KNOWN_WORDS, QUESTIONS, VOCABULARIES
from mizan.assistant.suggestion import create_suggestion
from mizan.models.enums import Locale, ServiceField

WORDS = st.sampled_from(sorted(KNOWN_WORDS)) | st.text(max_size=8)


@pytest.mark.parametrize("field", ServiceField)
def test_term_is_in_one_section_of_its_field(field):
    counts = Counter(term for _, terms in VOCABULARIES[field] for term in terms)

    assert [term for term, count in counts.items() if count > 1] == []


def test_every_hazard_sign_is_flagged_by_itself():
    texts = [" ".join(term) for term in HAZARDS.signs]

    assert [text for text in texts if not create_suggestion(text, Locale.AR).is_hazard] == []


def test_question_has_the_same_answer_count_in_both_languages():
    assert [item.en.text for item in QUESTIONS if len(item.ar.answers) != len(item.en.answers)] == []


def test_no_answer_reads_as_a_hazard():
    answers = [
        answer for item in QUESTIONS for answer in (*item.ar.answers.values(), *item.en.answers.values())
    ]

    assert [answer for answer in answers if create_suggestion(answer, Locale.AR).is_hazard] == []


@given(st.lists(WORDS, max_size=30).map(" ".join))
def test_any_text_gets_a_field_or_a_question(text):
    suggestion = create_suggestion(text, Locale.AR)

    assert suggestion.field or suggestion.questions
