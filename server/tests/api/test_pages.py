import re

import pytest

from mizan.services.application_decisions import IDENTITY_PHOTO_RETENTION
from mizan.services.attachments import UNATTACHED_LIFETIME
from mizan.services.retention import NOTIFICATION_RETENTION
from mizan.services.sessions import SESSION_LIFETIME
from mizan.services.visibility import CONTACT_RETENTION

PATHS = ["/terms", "/privacy", "/support", "/account-deletion"]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(
    ("query", "root_element"),
    [({}, '<html lang="ar" dir="rtl">'), ({"lang": "en"}, '<html lang="en" dir="ltr">')],
)
async def test_guest_reads_the_page_in_both_languages(guest, path, query, root_element):
    response = await guest.get(path, params=query)

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert root_element in response.text


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("lang", ["ar", "en"])
async def test_page_names_the_operator_and_their_address(guest, path, lang):
    html = (await guest.get(path, params={"lang": lang})).text

    assert "Test Operator" in html
    assert "mailto:support@example.com" in html


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("lang", ["ar", "en"])
async def test_page_refers_to_no_external_resource(guest, path, lang):
    assert not re.search(r"https?://|src=|url\(", (await guest.get(path, params={"lang": lang})).text)


async def test_operator_name_stays_text(app, guest):
    app.state.context.settings.operator_name = "<script>A & B</script>"

    assert "&lt;script&gt;A &amp; B&lt;/script&gt;" in (await guest.get("/terms")).text


@pytest.mark.parametrize("lang", ["ar", "en"])
async def test_privacy_policy_states_the_retention_periods_that_the_server_applies(guest, lang):
    html = (await guest.get("/privacy", params={"lang": lang})).text

    periods = [
        CONTACT_RETENTION,
        IDENTITY_PHOTO_RETENTION,
        UNATTACHED_LIFETIME,
        SESSION_LIFETIME,
        NOTIFICATION_RETENTION,
    ]
    assert re.findall(r"(\d+) (?:days|أيام|يوماً)", html) == [str(period.days) for period in periods]
