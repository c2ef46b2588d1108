import pytest

from tests.support.assistant import get_field

TEXTS_BY_FIELD = {
    "electric": ["الابريز ما فيه كهربا", "المصباح لا يضيء", "el lamba btermesh", "GFCI won't reset"],
    "plumbing": ["النياجرا بتضل تعبي", "انسداد في المغسلة", "el majla masdood", "P-trap drips"],
    "carpentry": ["الجارور علق", "إصلاح سرير خشبي", "el ta5et maksoor", "Sistering a cracked joist"],
    "hvac": ["المزجان ما ببرد", "الثلاجة لا تعمل", "el tallaje 5arbane", "Thermostat has no C wire"],
    "painting": ["بدي اطرش الدار", "طلاء غرفتين", "bdi adhan el 7eet", "Which primer hides knots?"],
    "metalwork": ["الاباجور وقع", "لحام بوابة", "el darabzin msaddi", "Wrought iron gate sags"],
    "general": ["البلاط مطبل", "عزل السطح", "bdi 2sara lal 7eet", "Patching a hole in drywall"],
    "cleaning": ["بدي تعزيل", "غسل السجاد", "bdi tandeef daraj", "End of tenancy clean"],
    "supplies": ["وين ببيعو براغي", "أريد شراء طلاء", "bdi ashtri lambat", "Who sells PEX?"],
}


@pytest.mark.parametrize(
    ("text", "expected"), [(text, field) for field, texts in TEXTS_BY_FIELD.items() for text in texts]
)
def test_field_is_found_in_each_variety(text, expected):
    assert get_field(text) == expected


@pytest.mark.parametrize(
    "text", ["وبالحنفية", "حنفيتنا", "للحنفيات", "الحَنَفِيَّة", "حنفيـــة", "حنفييييه", "FAUCETS"]
)
def test_affixes_and_spelling_variants_do_not_change_the_field(text):
    assert get_field(text) == "plumbing"


@pytest.mark.parametrize("text", ["الحنفبة", "المغسله", "المسورة", "toilte", "tolet", "toillet", "plumbr"])
def test_one_typo_does_not_change_the_field(text):
    assert get_field(text) == "plumbing"


@pytest.mark.parametrize("text", ["I need a point", "I need a train", "بدي تعليم", "بدي تقرير"])
def test_ordinary_word_is_not_corrected_into_a_keyword(text):
    assert get_field(text) is None


def test_corrected_related_term_is_too_weak_to_choose_a_field():
    assert get_field("I need a valv") is None


@pytest.mark.parametrize("text", ["7anafiye", "hanafiyeh", "el7anafeye", "7anafiyet el matba5"])
def test_arabizi_spellings_match_the_arabic_vocabulary(text):
    assert get_field(text) == "plumbing"


@pytest.mark.parametrize(("text", "expected"), [("خزانتي", "carpentry"), ("خزاننا", "plumbing")])
def test_longest_arabic_stem_is_used(text, expected):
    assert get_field(text) == expected


def test_phrase_matches_a_conjugated_verb():
    assert get_field("بدي اركب مطبخ") == "carpentry"


@pytest.mark.parametrize("text", ["المكيف بنزل مي", "Water is leaking from the AC", "بدي تنظيف للمكيف"])
def test_anything_from_an_air_conditioner_is_hvac(text):
    assert get_field(text) == "hvac"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("باب الخشب ما بسكر", "carpentry"),
        ("باب الحديد ما بسكر", "metalwork"),
        ("الباب ما بسكر", "carpentry"),
        ("مش باب خشب، باب حديد", "metalwork"),
    ],
)
def test_material_determines_the_field_of_a_door(text, expected):
    assert get_field(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("بوابة الحديد بدها دهان", "painting"),
        ("Metal gate needs painting", "painting"),
        ("خزان المي بدو تعقيم", "cleaning"),
    ],
)
def test_action_outweighs_its_object(text, expected):
    assert get_field(text) == expected


@pytest.mark.parametrize("text", ["بدي اشتري مكيف", "I want to buy a tap and I will fit it myself"])
def test_purchase_without_labour_is_supplies(text):
    assert get_field(text) == "supplies"


@pytest.mark.parametrize("text", ["بدي اسمنت", "لازمنا لمبات", "I need screws"])
def test_request_for_consumables_is_supplies(text):
    assert get_field(text) == "supplies"


def test_price_of_an_item_is_supplies():
    assert get_field("قديش سعر الحنفية") == "supplies"


def test_price_of_a_fault_selects_the_trade():
    assert get_field("الحنفية بتنقط قديش السعر") == "plumbing"


def test_purchase_with_labour_selects_the_trade():
    assert get_field("بدي اشتري مكيف مع تركيب") == "hvac"


@pytest.mark.parametrize("text", ["ما بدي سباك، اللمبة خربانة", "I don't need a plumber, the socket is dead"])
def test_rejected_trade_does_not_count(text):
    assert get_field(text) == "electric"


@pytest.mark.parametrize("text", ["ما في تسريب", "There is no leak", "The tap is already fixed"])
def test_absent_or_finished_fault_has_no_field(text):
    assert get_field(text) is None


@pytest.mark.parametrize(("text", "expected"), [("ما في كهربا", "electric"), ("No hot water", "plumbing")])
def test_absent_utility_is_a_fault(text, expected):
    assert get_field(text) == expected


def test_open_job_outweighs_a_finished_job():
    assert get_field("The plumber has finished, now the ceiling needs repainting") == "painting"


def test_fault_that_returns_after_a_repair_counts():
    assert get_field("صلحنا الحنفية ورجعت خربت") == "plumbing"


@pytest.mark.parametrize("text", ["Under the sink the socket is dead", "القاطع بنزل لما اشغل المكيف"])
def test_location_or_circumstance_counts_less_than_the_subject(text):
    assert get_field(text) == "electric"


def test_first_term_of_one_phrase_breaks_a_tie():
    assert get_field("ابريز المجلى") == "electric"


def test_purchase_in_the_body_of_a_long_text_is_not_its_subject():
    text = (
        "Low flow from the kitchen faucet. I need to buy a part, probably, but I am not sure which one. "
        "Hot and cold are both weak, and the valves under the sink are fully open."
    )

    assert get_field(text) == "plumbing"


def test_opening_of_a_long_text_outweighs_its_history():
    text = (
        "Why does the toilet refill by itself? We moved into this house last spring and have been working "
        "through a long list ever since. The previous owner left a new outlet there and I may buy a mirror."
    )

    assert get_field(text) == "plumbing"


@pytest.mark.parametrize(
    "text",
    [
        "صباح الخير",
        "عندي مشكلة",
        "بدي اشتري سيارة",
        "فتحت الباب لابوي",
        "shu el a5bar",
        "We sat at the table and talked",
        "Why does my Python socket close?",
        "😀 ؟؟ 123",
    ],
)
def test_text_without_a_job_has_no_field(text):
    assert get_field(text) is None
