"""The model-written sample text in data/. Every person and shop in it is fictitious."""

import json
from pathlib import Path
from typing import Any


def load_data(name: str) -> Any:
    return json.loads((Path(__file__).parent / "data" / f"{name}.json").read_bytes())


NAMES = load_data("names")
REVIEWS = load_data("reviews")
TRADES = load_data("trades")
