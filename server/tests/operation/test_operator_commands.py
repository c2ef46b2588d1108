import pytest

from mizan.core.errors import ConflictError, NotFoundError
from mizan.services.operator_commands import grant_reviewer, revoke_reviewer


@pytest.fixture
def run_role_command(database, clock):
    async def run_command(command, email):
        async with database.begin_transaction() as session:
            await command(session, email, clock.get_time())

    return run_command


async def test_granted_reviewer_opens_the_console_without_onboarding(factory, run_role_command):
    user = await factory.sign_in("nour")

    await run_role_command(grant_reviewer, " Nour@Example.com ")

    (entry,) = await user.get_items("/reviewer/audit-log")
    assert (entry["action"], entry["reviewerId"]) == ("grant_reviewer", None)


async def test_revoked_reviewer_loses_access_at_once(reviewer, run_role_command):
    await run_role_command(revoke_reviewer, f"{reviewer.subject}@example.com")

    assert (await reviewer.get("/reviewer/providers")).status_code == 403


async def test_grant_to_unknown_email_is_not_found(run_role_command):
    with pytest.raises(NotFoundError):
        await run_role_command(grant_reviewer, "nobody@example.com")


@pytest.mark.parametrize("command", [grant_reviewer, revoke_reviewer])
async def test_role_command_refuses_an_approved_provider(provider, run_role_command, command):
    with pytest.raises(ConflictError):
        await run_role_command(command, f"{provider.subject}@example.com")
