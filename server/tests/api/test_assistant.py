import pytest

from tests.support.responses import get_invalid_fields


async def test_guest_gets_field_description_and_questions(guest):
    suggestion = await guest.post_json("/assistant", text="water leaking under the sink", locale="en")

    assert suggestion["field"] == "plumbing"
    assert suggestion["candidateFields"] == []
    assert suggestion["description"] == "water leaking under the sink."
    assert suggestion["isHazard"] is False
    assert suggestion["questions"][0] == {
        "text": "When does it leak?",
        "options": ["All the time", "When the tap is on"],
        "answers": ["It leaks all the time.", "It leaks only when the tap is on."],
    }


async def test_questions_are_arabic_by_default(guest):
    suggestion = await guest.post_json("/assistant", text="water leaking under the sink")

    assert suggestion["questions"][0]["text"] == "متى يحدث التسريب؟"


async def test_tie_returns_null_with_the_candidate_fields(guest):
    suggestion = await guest.post_json("/assistant", text="بدي سباك وكهربجي")

    assert (suggestion["field"], suggestion["candidateFields"]) == (None, ["plumbing", "electric"])


async def test_hazard_is_flagged_without_a_field(guest):
    suggestion = await guest.post_json("/assistant", text="في ريحة حريق")

    assert (suggestion["field"], suggestion["isHazard"]) == (None, True)


async def test_text_of_1000_characters_is_accepted(guest):
    response = await guest.post("/assistant", json={"text": "ب" * 1000})

    assert response.status_code == 200


@pytest.mark.parametrize("text", ["", "   ", "ب" * 1001, "tap\x00"], ids=["empty", "blank", "long", "nul"])
async def test_invalid_text_is_rejected_with_a_field_error(guest, text):
    response = await guest.post("/assistant", json={"text": text})

    assert get_invalid_fields(response) == ["text"]


async def test_unknown_locale_is_rejected_with_a_field_error(guest):
    response = await guest.post("/assistant", json={"text": "tap", "locale": "fr"})

    assert get_invalid_fields(response) == ["locale"]
