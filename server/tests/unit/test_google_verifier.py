"""The real verifier, with tokens signed here and a transport adapter in place of Google's endpoint."""

import io
import json
import time
from email.utils import formatdate

import jwt
import pytest
import requests
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from requests.adapters import HTTPAdapter
from urllib3 import HTTPResponse

from mizan.core.errors import UnauthorizedError, UnavailableError
from mizan.integrations.google import GoogleIdentity, GoogleTokenVerifier

KEY_ID = "test-key"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY_PEM = PRIVATE_KEY.public_key().public_bytes(
    serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
)


class ResponseBody(io.BytesIO):
    """Closes at its end, as http.client's response does. CacheControl stores a response at that moment."""

    def read(self, size=-1):
        data = super().read(size)
        if self.tell() == len(self.getvalue()):
            self.close()
        return data


class StubCertificateEndpoint:
    def __init__(self):
        self.status = 200
        self.is_reachable = True
        self.timeouts = []

    def send(self, adapter, request, timeout):
        if not self.is_reachable:
            raise requests.ConnectionError
        self.timeouts.append(timeout)
        body = json.dumps({KEY_ID: PUBLIC_KEY_PEM.decode()}).encode()
        headers = {"Cache-Control": "public, max-age=3600", "Date": formatdate(usegmt=True)}
        response = HTTPResponse(ResponseBody(body), headers, self.status, preload_content=False)
        return adapter.build_response(request, response)


@pytest.fixture
def endpoint(monkeypatch):
    stub = StubCertificateEndpoint()

    def send(adapter, request, stream=False, timeout=None, *_, **__):
        return stub.send(adapter, request, timeout)

    monkeypatch.setattr(HTTPAdapter, "send", send)
    return stub


@pytest.fixture
def verifier(endpoint):
    return GoogleTokenVerifier(["ios-client", "web-client"], requests.Session())


def sign_token(private_key=PRIVATE_KEY, age_seconds=0, **overrides):
    issued_at = int(time.time()) - age_seconds
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "web-client",
        "sub": "1001",
        "email": "layla@example.com",
        "email_verified": True,
        "name": "Layla Khalil",
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(claims | overrides, jwt.Key.load(private_key, "RS256"), "RS256", {"kid": KEY_ID})


@pytest.mark.parametrize("audience", ["ios-client", "web-client"])
async def test_token_for_a_configured_client_yields_its_identity(verifier, audience):
    identity = await verifier.verify_token(sign_token(aud=audience))

    assert identity == GoogleIdentity("1001", "layla@example.com", "Layla Khalil")


async def test_unverified_email_is_dropped(verifier):
    assert (await verifier.verify_token(sign_token(email_verified=False))).email is None


async def test_small_clock_skew_is_tolerated(verifier):
    assert (await verifier.verify_token(sign_token(age_seconds=-10))).subject == "1001"


@pytest.mark.parametrize(
    "overrides",
    [{"aud": "another-app"}, {"iss": "https://example.com"}, {"age_seconds": 4000}, {"age_seconds": -600}],
)
async def test_token_with_an_invalid_claim_is_rejected(verifier, overrides):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(sign_token(**overrides))


async def test_token_signed_with_another_key_is_rejected(verifier):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(sign_token(other_key))


@pytest.mark.parametrize("token", ["dev:layla", "a.b.c", "e30.e30.", "رمز.غير.صالح"])
async def test_malformed_token_is_rejected_without_being_quoted(verifier, token):
    with pytest.raises(UnauthorizedError) as error:
        await verifier.verify_token(token)

    assert token not in error.value.message


async def test_unreachable_certificates_are_a_temporary_error(verifier, endpoint):
    endpoint.is_reachable = False

    with pytest.raises(UnavailableError):
        await verifier.verify_token(sign_token())


async def test_failing_certificate_endpoint_is_a_temporary_error(verifier, endpoint):
    endpoint.status = 500

    with pytest.raises(UnavailableError):
        await verifier.verify_token(sign_token())


async def test_certificates_are_fetched_once_with_a_timeout(verifier, endpoint):
    await verifier.verify_token(sign_token())
    await verifier.verify_token(sign_token())

    assert endpoint.timeouts == [5]
