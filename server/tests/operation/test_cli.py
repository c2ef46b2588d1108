import asyncio

import pytest
from typer.testing import CliRunner

from mizan import cli


async def run_command(*arguments, **environment):
    return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=environment)


async def test_serve_names_each_missing_setting():
    result = await run_command("serve", SESSION_SECRET=None, REDIS_URL=None)

    assert result.exit_code == 1
    assert {"SESSION_SECRET", "REDIS_URL"} <= {line.split(":")[0] for line in result.output.splitlines()}


async def test_invalid_secret_is_not_printed():
    result = await run_command("serve", SESSION_SECRET="short-secret")

    assert ("SESSION_SECRET" in result.output, "short-secret" in result.output) == (True, False)


async def test_unreachable_database_is_one_line_without_the_password(unused_tcp_port):
    address = f"127.0.0.1:{unused_tcp_port}/mizan"

    result = await run_command("migrate", DATABASE_URL=f"postgresql://mizan:hunter2@{address}")

    (line,) = result.output.splitlines()
    assert f"mizan:***@{address}" in line
    assert "DATABASE_URL" in line


async def test_operator_grants_the_reviewer_role(customer, database_url):
    await run_command("grant-reviewer", f"{customer.subject}@example.com", DATABASE_URL=database_url)

    assert (await customer.get_json("/me"))["role"] == "reviewer"


async def test_operator_revokes_the_reviewer_role(reviewer, database_url):
    await run_command("revoke-reviewer", f"{reviewer.subject}@example.com", DATABASE_URL=database_url)

    assert (await reviewer.get_json("/me"))["role"] == "customer"


async def test_unknown_email_is_named(database_url):
    result = await run_command("grant-reviewer", "nobody@example.com", DATABASE_URL=database_url)

    assert (result.exit_code, result.output) == (1, "email=nobody@example.com was not found\n")


@pytest.mark.parametrize(("options", "expected_status"), [(["--yes"], 401), ([], 200)])
async def test_operator_deletes_an_account_only_after_confirming(
    customer, database_url, options, expected_status
):
    await run_command(
        "delete-account", f"{customer.subject}@example.com", *options, DATABASE_URL=database_url
    )

    assert (await customer.get("/me")).status_code == expected_status
