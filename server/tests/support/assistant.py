from mizan.assistant.suggestion import create_suggestion
from mizan.models.enums import Locale


def get_field(text):
    return create_suggestion(text, Locale.AR).field
