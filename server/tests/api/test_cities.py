from tests.support.factories import AREA


async def test_guest_lists_cities_with_their_areas(guest):
    cities = {city["id"]: city for city in await guest.get_items("/cities")}

    assert {"id": AREA, "nameAr": "رفيديا", "nameEn": "Rafidia"} in cities["nablus"]["areas"]
