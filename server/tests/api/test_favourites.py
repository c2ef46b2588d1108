from tests.support.api_calls import suspend_provider
from tests.support.responses import get_ids


async def test_favourites_come_newest_first_across_pages(factory, customer):
    providers = [await factory.create_provider() for _ in range(3)]
    for provider in providers:
        await customer.put(f"/favourites/{provider.id}")

    first_page = await customer.get_json("/favourites", limit=2)
    remaining_items = await customer.get_items("/favourites", cursor=first_page["nextCursor"])

    assert get_ids(first_page["items"] + remaining_items) == [provider.id for provider in reversed(providers)]


async def test_adding_twice_keeps_one_favourite(customer, provider):
    await customer.put(f"/favourites/{provider.id}")

    assert (await customer.put(f"/favourites/{provider.id}")).status_code == 204
    assert get_ids(await customer.get_items("/favourites")) == [provider.id]


async def test_favourites_are_private(factory, customer, provider):
    await customer.put(f"/favourites/{provider.id}")

    assert await (await factory.create_customer()).get_items("/favourites") == []


async def test_suspended_favourite_stays_as_unavailable(customer, provider, reviewer):
    await customer.put(f"/favourites/{provider.id}")
    await suspend_provider(reviewer, provider)

    (item,) = await customer.get_items("/favourites")

    assert (item["isListed"], item["available"], item["bio"]) == (False, False, "")


async def test_suspended_favourite_can_be_removed(customer, provider, reviewer):
    await customer.put(f"/favourites/{provider.id}")
    await suspend_provider(reviewer, provider)

    await customer.delete(f"/favourites/{provider.id}")

    assert await customer.get_items("/favourites") == []


async def test_applicant_cannot_be_added(customer, applicant):
    assert (await customer.put(f"/favourites/{applicant.id}")).status_code == 404
