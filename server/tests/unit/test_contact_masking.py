import pytest
from hypothesis import given
from hypothesis import strategies as st

from mizan.core.contact_masking import MASK, mask_contacts

PHONES = [
    *("0599123456", "0599-123-456", "0599 123 456", "059 912 3456", "056.912.3456", "0599,123,456"),
    *("٠٥٩٩ ١٢٣ ٤٥٦", "۰۵۹۹۱۲۳۴۵۶", "０５９９１２３４５６", "⓪⑤⑨⑨①②③④⑤⑥", "05٩٩123٤٥٦"),
    *("+970599123456", "+972 59-912-3456", "00970 599 123 456", "970599123456", "+970 (0) 599 123456"),
    *("599123456", "599 123 456", "569-123456", "59 912 3456", "456 123 0599"),
    *("0 5 9 9 1 2 3 4 5 6", "0599 - 123 - 456", "0599\n123\n456", "0599ـ123ـ456", "0599/12/34/56"),
    *("0599\u200f \u200e123\u200b456", "0\ufe0f\u20e35\ufe0f\u20e399123456"),
    *("09-2345678", "02 298 1234", "+970 9 234 5678", "052-1234567", "+962 79 123 4567"),
]
EMAILS = ["samer@gmail.com", "Samer.Odeh+work@mail.example.PS", "samer @ gmail.com", "samer＠gmail．com"]
LINKS = [
    *("https://example.org/a?b=1", "HTTP://EXAMPLE.ORG", "www.samer.shop", "samer-fix.ps", "samer.co.il"),
    *("wa.me/970599123456", "t.me/ab", "bit.ly/3xYz", "facebook.com/سامر", "linktr.ee/samer"),
]
PRICES = [
    *("1500-2000", "١٥٠٠-٢٠٠٠", "₪1,250.50", "150 200 250 300", "550-600", "50000", "12,500 - 15,000"),
    *(
        "1,050 - 1,200 - 300",
        "970 - 2500 - 3000",
        "100.00 - 250.00 - 1500.00",
        "0.5 - 1.5",
        "150.50 1200 3000",
    ),
]
DATES = [
    "10/1/2027",
    "05/10/2027 10:30",
    "05/10/27 1500",
    "2027-05-10 150-200",
    "٠٥-٠٩-٢٠٢٧ ١٠",
    "09:30 - 10:30",
]
OTHER_TEXTS = [
    *("It has a leak.It drips", "please help.me", "tap.hot/cold", "100.ils/hour", "meet @ 5.pm", "awww.nice"),
    *("220V 16A, 3/4 inch", "60x120x240", "model RT38K5530S8", "بدي سباك بكرا الساعة 5", "…½ ﷺ 🔧"),
]

digit_scripts = st.sampled_from(["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])
amounts = st.decimals(min_value=1, max_value=50_000, places=2)


@pytest.mark.parametrize("contact", PHONES + EMAILS + LINKS)
@pytest.mark.parametrize("template", ["{}", "Reach me on {} today", "تواصل معي {} بعد الظهر"])
def test_contact_is_masked_and_the_rest_is_kept(contact, template):
    assert mask_contacts(template.format(contact)) == template.format(MASK)


@pytest.mark.parametrize("text", PRICES + DATES + OTHER_TEXTS)
def test_text_without_contacts_is_unchanged(text):
    assert mask_contacts(text) == text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("رقمي0599123456اتصل", "رقمي•••اتصل"),
        ("0599123456/0569123456", "•••/•••"),
        ("150 0599123456", "150 •••"),
        ("1,500 0599123456 2", "1,500 ••• 2"),
        ("10/1/2027 0599123456", "10/1/2027 •••"),
        ("1.0599123456", "1.•••"),
        ("see...example.com", "see...•••"),
        ("½ ﷺ 🔧 0599123456 ٣", "½ ﷺ 🔧 ••• ٣"),
    ],
)
def test_contact_next_to_other_text_is_masked(text, expected_text):
    assert mask_contacts(text) == expected_text


@given(
    number=st.from_regex(r"05[69][0-9]{7}", fullmatch=True),
    separators=st.lists(st.sampled_from(["", " ", "-", ".", " - ", "\u200f"]), min_size=10, max_size=10),
    script=digit_scripts,
)
def test_mobile_number_is_masked_in_any_grouping_and_script(number, separators, script):
    text = "".join(
        separator + script[int(digit)] for separator, digit in zip(separators, number, strict=True)
    )

    assert mask_contacts(text) == separators[0] + MASK


@given(
    low=amounts,
    high=amounts,
    amount_format=st.sampled_from(["{:.0f}", "{:,.0f}", "{:.2f}", "{:,.2f}"]),
    separator=st.sampled_from(["-", " - ", " – ", " ", "/"]),
)
def test_price_range_is_unchanged(low, high, amount_format, separator):
    text = amount_format.format(low) + separator + amount_format.format(high)

    assert mask_contacts(text) == text


@given(st.text())
def test_masking_never_lengthens_text(text):
    assert len(mask_contacts(text)) <= len(text)
