import pytest

from mizan.assistant.description import clean_description


@pytest.mark.parametrize("greeting", ["مرحبا يعطيكم العافية، ", "السلام عليكم ورحمة الله ", "Hi there, "])
def test_leading_greeting_is_removed(greeting):
    assert clean_description(f"{greeting}الحنفية بتنقط") == "الحنفية بتنقط."


def test_word_that_starts_like_a_greeting_is_kept():
    assert clean_description("hinge is loose") == "hinge is loose."


def test_text_that_is_only_a_greeting_is_kept():
    assert clean_description("مرحبا!") == "مرحبا!"


def test_typing_noise_is_removed():
    assert clean_description("الحنفيـــة \n  بتنقط !!!") == "الحنفية بتنقط!"


def test_full_stop_is_not_added_past_the_length_limit():
    assert len(clean_description("a" * 1000)) == 1000
