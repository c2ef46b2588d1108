import pytest

from mizan.models.enums import ProviderStatus
from tests.support.factories import AREA, OTHER_AREA, OTHER_CITY_AREA
from tests.support.responses import get_ids, get_invalid_fields


async def get_names(guest, **query):
    return [item["displayName"] for item in await guest.get_items("/providers", **query)]


async def test_guest_sees_providers_of_field_and_area(factory, guest):
    await factory.create_provider("Match")
    await factory.create_provider("Other field", fields=["electric"])
    await factory.create_provider("Other area", areas=[OTHER_AREA])

    assert await get_names(guest, field="plumbing", area=AREA) == ["Match"]


async def test_city_covers_all_its_areas(factory, guest):
    await factory.create_provider("Same city", areas=[OTHER_AREA])
    await factory.create_provider("Other city", areas=[OTHER_CITY_AREA])

    assert await get_names(guest, city="nablus") == ["Same city"]


async def test_list_without_location_merges_cities_in_order(factory, guest):
    await factory.create_provider("Second", jobs_done=2)
    await factory.create_provider("First", areas=[OTHER_CITY_AREA], jobs_done=3)
    await factory.create_provider("Third", areas=[OTHER_CITY_AREA], jobs_done=1)

    assert await get_names(guest, sort="jobs") == ["First", "Second", "Third"]


@pytest.mark.parametrize(
    "status", [ProviderStatus.PENDING, ProviderStatus.REJECTED, ProviderStatus.SUSPENDED]
)
async def test_unapproved_provider_is_not_listed(factory, guest, status):
    await factory.create_provider(status=status)

    assert await get_names(guest, area=AREA) == []


async def test_unavailable_provider_stays_listed(factory, guest):
    await factory.create_provider(available=False)

    assert [item["available"] for item in await guest.get_items("/providers", area=AREA)] == [False]


async def test_rating_sort_uses_average_then_count_with_unrated_last(factory, guest):
    await factory.create_provider("Unrated", jobs_done=90)
    await factory.create_provider("4.0 of 2", rating_sum=8, rating_count=2)
    await factory.create_provider("5.0 of 1", rating_sum=5, rating_count=1)
    await factory.create_provider("4.0 of 9", rating_sum=36, rating_count=9)

    assert await get_names(guest, area=AREA) == ["5.0 of 1", "4.0 of 9", "4.0 of 2", "Unrated"]


@pytest.mark.parametrize("sort", ["rating", "jobs"])
async def test_pages_cover_every_provider_once_despite_ties(factory, guest, sort):
    for rating_count in (0, 0, 0, 1, 1, 2, 2):
        await factory.create_provider(
            rating_sum=4 * rating_count, rating_count=rating_count, jobs_done=rating_count
        )
    query = {"area": AREA, "sort": sort}

    pages = [await guest.get_json("/providers", **query, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await guest.get_json("/providers", **query, limit=2, cursor=cursor))

    assert len(pages) == 4
    paged_ids = [item["id"] for page in pages for item in page["items"]]
    assert paged_ids == get_ids(await guest.get_items("/providers", **query))


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("أحمد عودة", "احمد"),
        ("احمد عودة", "أَحْمَد"),
        ("أحمد عودة", "عـــوده"),
        ("مصطفى إسماعيل", "مصطفي اسماعيل"),
        ("عبد الله ناصر", "عبدالله"),
        ("عبدالله ناصر", "عبد الله"),
        ("Samer Odeh", "  ODEH sam "),
        ("100% Clean", "%"),
        ("Fix_it", "_"),
        ("A\\B Repairs", "\\"),
    ],
)
async def test_name_search_finds_only_the_matching_provider(factory, guest, name, query):
    await factory.create_provider(name)
    await factory.create_provider("Khaled")

    assert await get_names(guest, city="nablus", q=query) == [name]


async def test_name_search_covers_the_city_of_the_area(factory, guest):
    await factory.create_provider("Samer of Nablus", areas=[OTHER_AREA])
    await factory.create_provider("Samer of Jerusalem", areas=[OTHER_CITY_AREA])

    assert await get_names(guest, area=AREA, q="samer") == ["Samer of Nablus"]


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"area": "atlantis"}, "area"),
        ({"area": AREA, "city": "jerusalem"}, "area"),
        ({"city": "atlantis"}, "city"),
        ({"field": "magic"}, "field"),
        ({"q": "a\x00"}, "q"),
        ({"q": "a" * 101}, "q"),
        ({"cursor": "nonsense"}, "cursor"),
        ({"cursor": f"NaN_1_{'0' * 32}"}, "cursor"),
        ({"cursor": f"4.5_99999999999_{'0' * 32}"}, "cursor"),
    ],
)
async def test_invalid_query_names_its_parameter(guest, query, field):
    assert get_invalid_fields(await guest.get("/providers", params=query)) == [field]
