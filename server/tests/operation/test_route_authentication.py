import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /account-deletion",
    "GET /cities",
    "GET /health",
    "GET /health/ready",
    "GET /media/{media_id}",
    "GET /openapi.json",
    "GET /privacy",
    "GET /providers",
    "GET /providers/{provider_id}",
    "GET /providers/{provider_id}/reviews",
    "GET /support",
    "GET /terms",
    "POST /assistant",
    "POST /auth/google",
}


def list_http_routes(app):
    return [
        (method, route.path)
        for route in iter_route_contexts(app.routes)
        for method in (route.methods or set()) - {"HEAD"}
    ]


async def get_status_code(user, method, path):
    return (await user.request(method, re.sub(r"{\w+}", str(uuid4()), path))).status_code


async def test_only_the_listed_routes_answer_a_guest(app, guest):
    open_routes = {
        f"{method} {path}"
        for method, path in list_http_routes(app)
        if await get_status_code(guest, method, path) != 401
    }

    assert open_routes == PUBLIC_ROUTES


@pytest.mark.parametrize("role", ["customer", "provider"])
async def test_every_reviewer_route_refuses_other_roles(app, factory, role):
    user = await factory.create_user(role, "Rami Hamdan")

    status_codes = {
        await get_status_code(user, method, path)
        for method, path in list_http_routes(app)
        if path.startswith("/reviewer")
    }

    assert status_codes == {403}
