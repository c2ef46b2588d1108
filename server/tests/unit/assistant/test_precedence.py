import pytest

from tests.support.assistant import get_field


@pytest.mark.parametrize("text", ["دهان صالون حلاقة", "عنا عزومة وبدي اطرش الدار"])
def test_named_work_outweighs_an_everyday_topic(text):
    assert get_field(text) == "painting"


def test_fault_outweighs_an_everyday_topic_in_another_phrase():
    assert get_field("عنا عزومة والباب مكسور") == "carpentry"


@pytest.mark.parametrize("text", ["بدي تنظيف اسنان", "اخوي نجار", "مكيف السيارة خربان"])
def test_everyday_phrase_hides_the_term_inside_it(text):
    assert get_field(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("تنظيف مرشحات المكيف", "hvac"), ("رواسب في قاع الخزان", "cleaning"), ("الحيط مفسخ", "general")],
)
def test_pair_replaces_the_meanings_of_its_words(text, expected):
    assert get_field(text) == expected


def test_pair_does_not_include_a_location():
    assert get_field("بدي اركب ضو فوق المراية") == "electric"


def test_tradesperson_with_an_article_is_not_the_request():
    assert get_field("الكهربجي وسخ الدار بدنا تنظيف") == "cleaning"


def test_remaining_work_outweighs_earlier_work():
    assert get_field("مبارح كان التبليط وضل الدهان") == "painting"


def test_source_of_a_hazard_outweighs_the_activity():
    assert get_field("I was mopping and the socket sparked") == "electric"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("I smell gas in the kitchen", "plumbing"), ("طلعت نار من مفتاح الصالون", "electric")],
)
def test_hazard_with_a_weak_term_gets_a_field(text, expected):
    assert get_field(text) == expected


@pytest.mark.parametrize("text", ["inta bot?", "بتقبلو فيزا", "eza ebni bdo shway"])
def test_everyday_word_does_not_match_a_similar_term(text):
    assert get_field(text) is None


@pytest.mark.parametrize(
    ("text", "expected"), [("بدي خزانة خشب تغطي الطبلون", "carpentry"), ("بدي قفص للمكيف", "metalwork")]
)
def test_housing_outweighs_the_appliance_inside_it(text, expected):
    assert get_field(text) == expected


def test_weak_term_is_enough_as_the_first_word():
    assert get_field("الكنب عليه شوكلاتة") == "cleaning"


@pytest.mark.parametrize("text", ["بشتري ماتور مي", "Purchase paint rollers", "wen ala2i 7anafye"])
def test_purchase_verb_in_any_form_is_supplies(text):
    assert get_field(text) == "supplies"


@pytest.mark.parametrize("text", ["بدي عشر لمبات", "بدي 100 بلوكة"])
def test_request_for_a_quantity_of_goods_is_supplies(text):
    assert get_field(text) == "supplies"


def test_connecting_is_not_read_as_delivery():
    assert get_field("توصيل لوحة كهرباء") == "electric"


@pytest.mark.parametrize("text", ["tanzeef", "tantheef", "tandheef", "taazeel", "3'aseel"])
def test_regional_arabizi_spelling_matches_its_arabic_word(text):
    assert get_field(text) == "cleaning"


def test_hyphen_between_two_letters_of_an_arabizi_word_is_ignored():
    assert get_field("bdi ad-han") == "painting"
