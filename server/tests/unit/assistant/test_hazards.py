import pytest

from mizan.assistant.suggestion import create_suggestion
from mizan.models.enums import Locale


def is_hazard(text):
    return create_suggestion(text, Locale.AR).is_hazard


@pytest.mark.parametrize(
    "text",
    [
        "الفيشة بتطلع شرار",
        "يتصاعد الدخان من اللوحة",
        "ريحة شي عم يحترق",
        "شامم غاز بالمطبخ",
        "في تهريب غاز من سخان المي",
        "الغسالة بتكهرب",
        "الأسلاك مكشوفة",
        "الابريز ساح",
        "fi ri7et ghaz",
        "el breez bitalle3 sharar",
        "aslak makshofe",
        "الحنفية فيها كهربا",
        "The switch is arcing",
        "It smells like something is burning",
        "I got a shock from the oven",
        "Bare wires in the hallway",
    ],
)
def test_hazard_is_flagged(text):
    assert is_hazard(text)


@pytest.mark.parametrize(
    "text", ["شراار من الفيشه", "ريحة غاااز", "ريحه حريئ", "smoek", "sprking", "burnig smell"]
)
def test_misspelt_hazard_is_flagged(text):
    assert is_hazard(text)


@pytest.mark.parametrize(
    "text",
    [
        "ما في شرار ولا دخان ولا ريحة حريق",
        "لا توجد رائحة غاز",
        "ما حدا تكهرب",
        "ma fi sharar",
        "No sparks, smoke or burning smell",
        "I don't see any smoke",
        "It isn't sparking or smoking",
    ],
)
def test_negated_hazard_is_not_flagged(text):
    assert not is_hazard(text)


@pytest.mark.parametrize(
    "text",
    [
        "ما في دخان بس في شرار",
        "ما في كهربا وفي ريحة حريق",
        "المكيف لا يعمل ويصدر دخاناً",
        "ما بطلع هوا وبطلع دخان",
        "كل ما اشغله بطلع شرار",
        "اول ما طلع دخان طفيته",
        "No power and smoke from the panel",
        "No sparks, just smoke",
        "It does not stop sparking",
        "The outlet won't stop smoking",
    ],
)
def test_negation_of_something_else_does_not_hide_a_hazard(text):
    assert is_hazard(text)


@pytest.mark.parametrize("text", ["الفيش بطلع شرار", "el may btkahreb"])
def test_word_that_resembles_a_negation_does_not_hide_a_hazard(text):
    assert is_hazard(text)


@pytest.mark.parametrize("text", ["بدي اعبي غاز للمكيف", "المكيف بهرب غاز", "The AC is leaking gas"])
def test_refrigerant_is_not_a_hazard(text):
    assert not is_hazard(text)


def test_gas_leak_next_to_a_fridge_is_flagged():
    assert is_hazard("في تسريب غاز جنب الثلاجة")


@pytest.mark.parametrize(
    "text",
    [
        "اللمبة محروقة",
        "ريحة مجاري بالحمام",
        "الجو نار",
        "The smoke detector chirps",
        "Sewer gas smell in the basement",
        "Does the bare wire go to the green screw?",
    ],
)
def test_harmless_use_of_a_hazard_word_is_not_flagged(text):
    assert not is_hazard(text)


@pytest.mark.parametrize("fixture", ["الابريز", "كيزرنا", "الحنفية", "الشتر"])
@pytest.mark.parametrize("cue", ["بلسع", "لسعتني", "عم ينتع", "نملت ايدي منه", "سايح", "ولع"])
def test_cue_near_any_fixture_is_flagged(fixture, cue):
    assert is_hazard(f"{fixture} {cue}")


@pytest.mark.parametrize("text", ["لسعتني نحلة", "My foot is numb"])
def test_cue_without_a_fixture_is_not_flagged(text):
    assert not is_hazard(text)


def test_negated_cue_is_not_flagged():
    assert not is_hazard("الابريز ما بلسع")


def test_word_with_an_article_is_not_a_negation():
    assert is_hazard("el fish bi6alle3 shrar")
