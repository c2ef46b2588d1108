from sqlalchemy import text

from mizan.models import Base
from tests.support.api_calls import (
    add_portfolio_photo,
    create_applicant,
    create_report,
    delete_account,
    get_pending_change_id,
    send_message,
    suspend_customer,
    suspend_provider,
)
from tests.support.factories import ADDRESS, Job, get_json
from tests.support.photos import get_stored_paths, upload_photo

# The tables in which a deleted user's id remains, as the other party's record.
HISTORY_TABLES = {"users", "providers", "requests", "offers", "threads", "messages", "events", "reviews"}
ID_ONLY_TABLES = {"audit_entries", "notifications", "reports"}


async def find_tables_containing(database, value):
    tables = set()
    for table in Base.metadata.sorted_tables:
        statement = text(
            f"SELECT 1 FROM {table.name} t WHERE strpos(lower(to_jsonb(t)::text), lower(:value)) > 0"
        )
        if (await database.execute(statement, {"value": value})).first():
            tables.add(table.name)
    return tables


async def write_in_every_text_column(factory, customer, provider, note):
    """Both parties write `note` wherever the product takes free text."""
    photos = [await upload_photo(customer)]
    request = await factory.create_request(
        customer, description=note, photos=photos, lat=32.2211, lng=35.2544
    )
    offer = await factory.create_offer(provider, request["id"], note=note)
    job = Job(request["id"], offer["id"], customer, provider)
    await factory.advance_job(job, "price_set")
    await provider.post_json(f"{job.path}/price-changes", amount=300, reason=note)
    await customer.post_json(f"/price-changes/{await get_pending_change_id(job)}/approve")
    for sender, recipient in ((customer, provider), (provider, customer)):
        message = await send_message(job, sender, text=note, photo=await upload_photo(sender, "message"))
        await create_report(recipient, "message", message["id"], note=note)
    await factory.advance_job(job, "done")
    await customer.post_json(f"{job.path}/reopen", reason=note)
    await factory.advance_job(job, "closed")
    review = await customer.post_json("/reviews", requestId=job.id, stars=5, comment=note)
    get_json(await provider.put(f"/reviews/{review['id']}/reply", json={"reply": note}))
    await create_report(provider, "review", review["id"], note=note)

    cancelled_job = await factory.create_job(customer=customer, provider=provider)
    await provider.post_json(f"{cancelled_job.path}/cancel", reason=note)
    direct_request = await factory.create_request(customer, mode="direct", targetProviderId=provider.id)
    await provider.post_json(f"/requests/{direct_request['id']}/decline", reason=note)
    await customer.put(f"/favourites/{provider.id}")
    await customer.put(f"/blocks/{provider.id}")
    await provider.put(f"/blocks/{customer.id}")
    return job


def get_identifiers(user, name):
    return [name, user.phone.removeprefix("+970"), f"{user.subject}@example.com"]


async def assert_absent(database, user, values):
    for value in (*values, user.subject):
        assert await find_tables_containing(database, value) == set(), value
    assert await find_tables_containing(database, user.id) <= HISTORY_TABLES | ID_ONLY_TABLES


async def test_deleted_customers_personal_data_is_in_no_table(
    factory, database, customer, provider, reviewer
):
    values = [*get_identifiers(customer, "Layla Khalil"), ADDRESS]
    job = await write_in_every_text_column(factory, customer, provider, " / ".join(values))
    await suspend_customer(reviewer, job, "Complaints about Layla Khalil")
    assert len(await find_tables_containing(database, "Layla Khalil")) == 8

    await delete_account(customer)

    await assert_absent(database, customer, [*values, "32.2211", "35.2544"])


async def test_deleted_providers_personal_data_is_in_no_table(factory, database, customer, reviewer):
    provider = await create_applicant(
        factory, displayName="رامي (أبو أحمد) حمدان", bio="رامي (أبو أحمد) حمدان، سبّاك"
    )
    await reviewer.post_json(f"/reviewer/providers/{provider.id}/approve")
    values = get_identifiers(provider, "رامي (أبو أحمد) حمدان")
    await write_in_every_text_column(factory, customer, provider, " / ".join(values))
    await suspend_provider(reviewer, provider, values[0])
    assert len(await find_tables_containing(database, values[0])) == 9

    await delete_account(provider)

    await assert_absent(database, provider, [*values, "رامي"])


async def test_deletion_removes_only_the_users_files(app, customer, applicant):
    await add_portfolio_photo(applicant)
    await upload_photo(applicant, "message")
    kept_path = await upload_photo(customer)

    await delete_account(applicant)

    assert get_stored_paths(app) == {kept_path}
