"""Jobs run from chat to confirmation while one part of the deployment fails and recovers."""

import asyncio
from uuid import uuid4

import pytest

from tests.faults.clients import EventSubscriber
from tests.support.factories import STAGES
from tests.support.polling import wait_until

JOURNEY_COUNT = 3


class Journey:
    def __init__(self, deployment, factory, job):
        self.factory = factory
        self.job = job
        self.subscriber = EventSubscriber(deployment.apis, job.customer, job.id)
        self.acknowledged_ids = []

    async def run(self, fault_started, fault_ended):
        """The first stages coincide with the fault, and the messages last until it has ended."""

        async def advance_job():
            await fault_started.wait()
            await self.factory.advance_job(self.job, "done")

        async def send_messages():
            while not fault_ended.is_set():
                body = {"id": str(uuid4()), "providerId": self.job.provider.id, "text": "Hello"}
                await self.job.customer.post_json(f"{self.job.path}/messages", **body)
                self.acknowledged_ids.append(body["id"])
                await asyncio.sleep(0.2)

        await asyncio.gather(advance_job(), send_messages())
        await self.factory.advance_job(self.job, "closed")

    async def has_received_message_event(self):
        return any(event["type"] == "message" for event in self.subscriber.events)

    async def has_received_closed_event(self):
        return self.subscriber.events[-1]["status"] == "closed"


async def run_journeys_with_restart(journeys, process):
    fault_started, fault_ended = asyncio.Event(), asyncio.Event()
    async with asyncio.TaskGroup() as group:
        subscriptions = [group.create_task(journey.subscriber.run()) for journey in journeys]
        for journey in journeys:
            group.create_task(journey.run(fault_started, fault_ended))
        for journey in journeys:
            await wait_until(journey.has_received_message_event)
        fault_started.set()
        await asyncio.sleep(0.1)
        await process.stop()
        await asyncio.sleep(1)
        await process.start()
        fault_ended.set()
        for journey in journeys:
            await wait_until(journey.has_received_closed_event)
        for subscription in subscriptions:
            subscription.cancel()


@pytest.mark.parametrize("process_name", ["api", "postgres", "redis"])
async def test_restart_loses_and_duplicates_nothing_and_clients_converge(deployment, factory, process_name):
    process = deployment.apis[0] if process_name == "api" else getattr(deployment, process_name)
    journeys = [Journey(deployment, factory, await factory.create_job("open")) for _ in range(JOURNEY_COUNT)]

    await run_journeys_with_restart(journeys, process)

    for journey in journeys:
        messages = await journey.job.customer.get_all_items(f"{journey.job.path}/messages")
        events = await journey.job.customer.get_all_items(f"{journey.job.path}/events")
        assert [message["id"] for message in reversed(messages)] == journey.acknowledged_ids
        assert [event["status"] for event in events if event["type"] == "status"] == ["open", *STAGES]
        assert journey.subscriber.events == events
