from tests.support.responses import get_error


async def test_provider_sees_only_the_customers_first_name(factory, customer, provider):
    request = await factory.create_request(customer)

    (notification,) = await provider.get_items("/notifications")

    expected = {"actorName": "Layla", "field": "plumbing", "requestId": request["id"], "category": "requests"}
    assert notification.items() >= expected.items()


async def test_customer_sees_the_providers_full_name(factory):
    job = await factory.create_job("open")

    (notification,) = await job.customer.get_items("/notifications")

    assert (notification["actorName"], notification["providerId"]) == ("Samer Odeh", job.provider.id)


async def test_list_pages_newest_first(factory):
    job = await factory.create_job("inspecting")

    first_page = await job.customer.get_json("/notifications", limit=2)
    second_page = await job.customer.get_items("/notifications", cursor=first_page["nextCursor"])

    types = [item["type"] for item in first_page["items"] + second_page]
    assert types == ["inspection_started", "provider_on_the_way", "offer_received"]


async def test_marking_one_read_leaves_the_others(factory):
    job = await factory.create_job("inspecting")
    notification = (await job.customer.get_items("/notifications"))[0]

    assert await job.customer.post_json(f"/notifications/{notification['id']}/read") == {"unreadCount": 2}


async def test_another_users_notification_is_not_found(factory):
    job = await factory.create_job("open")
    (notification,) = await job.customer.get_items("/notifications")

    response = await job.provider.post(f"/notifications/{notification['id']}/read")

    assert get_error(response) == (404, "not_found")


async def test_marking_a_request_read_leaves_other_requests(factory, customer, provider):
    request = await factory.create_request(customer)
    await factory.create_request(customer)

    assert await provider.post_json("/notifications/read", requestId=request["id"]) == {"unreadCount": 1}


async def test_marking_all_read_leaves_other_users(factory):
    job = await factory.create_job("open")

    assert await job.customer.post_json("/notifications/read") == {"unreadCount": 0}
    assert await job.provider.get_json("/notifications/unread-count") == {"unreadCount": 1}


async def test_settings_keep_the_switches_that_an_update_omits(customer):
    await customer.patch("/me/notification-settings", json={"offers": False, "jobs": False})

    await customer.patch("/me/notification-settings", json={"jobs": True, "email": False})

    settings = await customer.get_json("/me/notification-settings")
    assert {name for name, is_enabled in settings.items() if not is_enabled} == {"offers", "email"}
