"""Extracts the compared values from API responses."""


def get_error(response):
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return list(response.json()["fieldErrors"])


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


def get_ids(items):
    return [item["id"] for item in items]
