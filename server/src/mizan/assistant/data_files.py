"""Reads and validates the TOML files under data/. An unknown key fails at import."""

import re
import tomllib
from importlib.resources import files
from typing import Annotated, Literal, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict

from mizan.assistant.words import normalize_spelling, split_words
from mizan.models.enums import Locale, ServiceField

TERM_SEPARATOR = re.compile(r"[,،\n]")
PAIR_PRECEDENCE = "plumbing carpentry metalwork hvac general cleaning painting unrelated supplies electric"

Term = tuple[str, ...]
ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_terms(text: str) -> set[Term]:
    """Split `text` at commas and line ends."""
    return {
        tuple(split_words(normalize_spelling(entry))) for entry in TERM_SEPARATOR.split(text) if entry.strip()
    }


Terms = Annotated[frozenset[Term], BeforeValidator(parse_terms)]


class DataModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Pair(DataModel):
    first: Terms
    second: Terms
    max_distance: int


class HazardPair(Pair):
    unless: Terms = frozenset()


class FieldPair(Pair):
    section: Literal["decisive", "main_objects", "materials", "objects", "related"]


class HazardFile(DataModel):
    signs: Terms
    cues: Terms
    harmless: Terms


class HazardPairFile(DataModel):
    pairs: list[HazardPair]


class QuestionWording(DataModel):
    text: str
    answers: dict[str, str]


class Question(DataModel):
    when: Terms = frozenset()
    unless: Terms = frozenset()
    ar: QuestionWording
    en: QuestionWording


class FieldChoice(DataModel):
    option: str
    answer: str


class FieldQuestionFile(DataModel):
    choice: dict[Locale, FieldChoice]
    questions: list[Question]


class CommonQuestionFile(DataModel):
    unknown_field: dict[Locale, str]
    tied_fields: dict[Locale, str]
    questions: list[Question]


def read_data_file(name: str, model: type[ModelT]) -> ModelT:
    text = files("mizan.assistant").joinpath(f"data/{name}.toml").read_text(encoding="utf-8")
    return model.model_validate(tomllib.loads(text))


class VocabularyFile(DataModel):
    trades: Terms = frozenset()
    decisive: Terms = frozenset()
    main_objects: Terms = frozenset()
    materials: Terms = frozenset()
    objects: Terms = frozenset()
    symptoms: Terms = frozenset()
    related: Terms = frozenset()
    hints: Terms = frozenset()


class ContextFile(DataModel):
    clause_starts: Terms
    absence: Terms
    fillers: Terms
    alternatives: Terms
    rejection: Terms
    finished: Terms
    locations: Terms
    circumstances: Terms
    remainders: Terms
    conjunctions: Terms
    neutral: Terms


class IntentFile(DataModel):
    purchase: Terms
    availability: Terms
    price: Terms
    wanting: Terms
    quantities: Terms
    goods: Terms
    labour: Terms
    own_labour: Terms
    request: Terms
    question: Terms
    fault: Terms
    neutral: Terms


class FieldPairFile(DataModel):
    pairs: list[FieldPair]


class LanguageFile(DataModel):
    english: Terms
    arabizi: Terms
    ordinary: Terms


VOCABULARIES = {field: read_data_file(f"vocabulary/{field}", VocabularyFile) for field in ServiceField}
UNRELATED_VOCABULARY = read_data_file("vocabulary/unrelated", VocabularyFile)
FIELD_PAIRS = [
    (None if name == "unrelated" else ServiceField(name), pair)
    for name in PAIR_PRECEDENCE.split()
    for pair in read_data_file(f"pairs/{name}", FieldPairFile).pairs
]
FIELD_QUESTIONS = {field: read_data_file(f"questions/{field}", FieldQuestionFile) for field in ServiceField}
COMMON_QUESTIONS = read_data_file("questions/common", CommonQuestionFile)
CONTEXT = read_data_file("context", ContextFile)
INTENTS = read_data_file("intents", IntentFile)
HAZARDS = read_data_file("hazards", HazardFile)
HAZARD_PAIRS = read_data_file("hazard_pairs", HazardPairFile).pairs
LANGUAGES = read_data_file("languages", LanguageFile)

QUESTIONS = [question for file in FIELD_QUESTIONS.values() for question in file.questions]
QUESTIONS += COMMON_QUESTIONS.questions


def collect_words(*models: DataModel) -> frozenset[str]:
    """Return every word of every term list in `models`."""
    term_lists = [value for model in models for _, value in model if isinstance(value, frozenset)]
    return frozenset(word for terms in term_lists for term in terms for word in term)


KEYWORDS = collect_words(
    *VOCABULARIES.values(), HAZARDS, *HAZARD_PAIRS, INTENTS, *(pair for _, pair in FIELD_PAIRS)
)
KNOWN_WORDS = KEYWORDS | collect_words(UNRELATED_VOCABULARY, CONTEXT, LANGUAGES, *QUESTIONS)
