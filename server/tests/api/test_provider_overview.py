from datetime import UTC, datetime


async def test_overview_totals_closed_jobs_and_counts_pending_offers(factory, provider):
    await factory.create_job("closed", provider=provider, price=150.5, inspectionFee=50)
    await factory.create_job("closed", provider=provider, price=100, inspectionFee=0)
    await factory.create_job("done", provider=provider)
    await factory.create_job("open", provider=provider)
    await factory.create_job("closed")

    assert await provider.get_json("/me/provider/overview") == {
        "monthTotal": 300.5,
        "monthJobCount": 2,
        "ratingAverage": None,
        "ratingCount": 0,
        "jobsDone": 2,
        "pendingOfferCount": 1,
    }


async def test_month_starts_at_midnight_in_hebron(factory, provider, clock):
    clock.time = datetime(2027, 1, 31, 21, 59, tzinfo=UTC)
    await factory.create_job("closed", provider=provider, price=100, inspectionFee=0)
    clock.advance(minutes=2)
    await factory.create_job("closed", provider=provider, price=200, inspectionFee=0)

    assert (await provider.get_json("/me/provider/overview"))["monthTotal"] == 200


async def test_overview_is_not_found_before_applying(factory):
    user = await factory.create_user("provider", "Rami")

    assert (await user.get("/me/provider/overview")).status_code == 404
