import asyncio
from uuid import uuid4

import pytest

from tests.support.api_calls import create_applicant, suspend_provider
from tests.support.responses import get_error, get_ids, get_status_codes
from tests.support.rows import get_notification_types


async def test_queue_lists_pending_applications_oldest_first(factory, reviewer, provider):
    applicants = [await create_applicant(factory) for _ in range(3)]

    first_page = await reviewer.get_json("/reviewer/providers", status="pending", limit=2)
    remaining_items = await reviewer.get_items(
        "/reviewer/providers", status="pending", cursor=first_page["nextCursor"]
    )

    assert get_ids(first_page["items"] + remaining_items) == [applicant.id for applicant in applicants]


async def test_search_finds_a_suspended_provider_by_name(factory, reviewer, provider):
    match = await factory.create_provider("أحمد ناصر")
    await suspend_provider(reviewer, match)

    assert get_ids(await reviewer.get_items("/reviewer/providers", q="احمد")) == [match.id]


async def test_reviewer_sees_the_applicants_phone(reviewer, applicant):
    assert (await reviewer.get_json(f"/reviewer/providers/{applicant.id}"))["phone"] == applicant.phone


async def test_approval_lists_the_provider(reviewer, applicant, guest):
    await reviewer.post_json(f"/reviewer/providers/{applicant.id}/approve")

    assert get_ids(await guest.get_items("/providers", q="hamdan")) == [applicant.id]


@pytest.mark.parametrize(
    ("decision", "expected_type"), [("approve", "application_approved"), ("reject", "application_rejected")]
)
async def test_decision_notifies_the_applicant(database, reviewer, applicant, decision, expected_type):
    await reviewer.post_json(f"/reviewer/providers/{applicant.id}/{decision}", reason="Blurred")

    assert await get_notification_types(database, applicant) == [expected_type]


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_second_decision_is_a_conflict(reviewer, provider, decision):
    response = await reviewer.post(
        f"/reviewer/providers/{provider.id}/{decision}", json={"reason": "Blurred"}
    )

    assert get_error(response) == (409, "application_already_decided")


async def test_one_of_two_concurrent_decisions_succeeds(reviewer, applicant):
    path = f"/reviewer/providers/{applicant.id}"

    responses = await asyncio.gather(
        reviewer.post(f"{path}/approve"), reviewer.post(f"{path}/reject", json={"reason": "Blurred"})
    )

    assert get_status_codes(responses) == [200, 409]


@pytest.mark.parametrize("action", ["reject", "suspend"])
async def test_blank_reason_is_refused(reviewer, applicant, action):
    response = await reviewer.post(f"/reviewer/providers/{applicant.id}/{action}", json={"reason": " "})

    assert response.status_code == 422


@pytest.mark.parametrize("action", ["approve", "reject", "suspend", "reinstate"])
async def test_action_on_a_user_who_is_no_provider_is_not_found(reviewer, customer, action):
    for user_id in (uuid4(), customer.id):
        response = await reviewer.post(f"/reviewer/providers/{user_id}/{action}", json={"reason": "Fraud"})

        assert response.status_code == 404


async def test_audit_log_records_each_action_newest_first(reviewer, applicant):
    await reviewer.post_json(f"/reviewer/providers/{applicant.id}/approve")
    await suspend_provider(reviewer, applicant, "Fraud")
    await reviewer.post_json(f"/reviewer/providers/{applicant.id}/reinstate")

    entries = await reviewer.get_items("/reviewer/audit-log")

    assert [(entry["action"], entry["reason"]) for entry in entries] == [
        ("reinstate_user", None),
        ("suspend_user", "Fraud"),
        ("approve_provider", None),
    ]
    assert {(entry["reviewerName"], entry["targetName"]) for entry in entries} == {
        ("Nour Haddad", "Rami Hamdan")
    }
