"""`mizan serve` with its production adapters, except that sign-in needs no Google account."""

from unittest.mock import patch

from mizan import cli
from mizan_dev.fakes import FakeTokenVerifier

if __name__ == "__main__":
    with patch("mizan.integrations.adapters.GoogleTokenVerifier", return_value=FakeTokenVerifier()):
        cli.app(["serve"])
