import pytest

from mizan.assistant.suggestion import create_suggestion
from mizan.models.enums import Locale

# A sentence without a vocabulary term.
FILLER = "We moved here last year and have been going through it bit by bit, as most new owners tend to do. "


def create_post(title, body):
    return create_suggestion(f"{title}\n{body}", Locale.EN)


def test_one_term_in_the_title_is_enough_for_a_long_text():
    assert create_post("Question about a faucet", FILLER * 8).field == "plumbing"


def test_one_term_in_the_body_is_not_enough_for_a_long_text():
    assert create_post("A question for you", f"{FILLER * 8} There is a faucet.").field is None


def test_term_early_in_the_body_outweighs_a_stronger_term_at_its_end():
    body = f"The shower valve is stiff. {FILLER * 6} We also own a furnace."

    assert create_post("A question for you", body).field == "plumbing"


def test_hazard_in_the_body_is_flagged_without_overriding_the_title():
    suggestion = create_post("Advice on a wardrobe", f"The light switch sparked once. {FILLER * 2}")

    assert (suggestion.field, suggestion.is_hazard) == ("carpentry", True)


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Replacing a cast iron waste stack", "plumbing"),
        ("Hanging a painting on a brick wall", "general"),
        ("Solar panels on the roof", "electric"),
        ("I spilled some paint in the hall", "cleaning"),
    ],
)
def test_subject_of_a_title_outweighs_another_fields_word(title, expected):
    assert create_post(title, FILLER * 2).field == expected
