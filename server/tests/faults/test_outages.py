import asyncio
import re
import signal

import pytest

from tests.faults.servers import wait_until
from tests.faults.traffic import ACKNOWLEDGED, DISCONNECTED
from tests.support import get_error


async def wait_for_refusals(traffic):
    await asyncio.gather(
        traffic.comments.wait_for_outcome("503 service_unavailable", count=2),
        traffic.messages.wait_for_outcome("service_unavailable"),
    )


async def assert_recovery(deployment, traffic):
    """Writes succeed again, every acknowledged one is stored exactly once, and the Celery worker runs new jobs."""
    await traffic.finish()
    assert await traffic.list_stored_texts() == traffic.get_acknowledged_texts()
    await wait_until(lambda: traffic.messages.acknowledged_texts[-1] in deployment.list_pushed_texts())


def assert_only_unavailable_errors(traffic):
    assert set(traffic.comments.outcomes) == {ACKNOWLEDGED, "503 service_unavailable"}
    assert set(traffic.messages.outcomes) == {ACKNOWLEDGED, "service_unavailable"}


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGQUIT], ids=["shutdown", "crash"])
async def test_service_resumes_after_postgres_restarts(deployment, traffic, signal_number):
    await deployment.postgres.stop(signal_number)
    await wait_for_refusals(traffic)
    await deployment.postgres.start()

    await assert_recovery(deployment, traffic)
    assert_only_unavailable_errors(traffic)


async def test_jobs_that_fail_while_postgres_is_down_run_later(deployment, traffic):
    with deployment.worker.suspend():
        await traffic.finish()
        await deployment.postgres.stop()
        failure_count = deployment.read_log().count("job_failed")
    await wait_until(lambda: deployment.read_log().count("job_failed") >= failure_count + 3)
    await deployment.postgres.start()

    await wait_until(lambda: set(traffic.messages.acknowledged_texts) <= set(deployment.list_pushed_texts()))


async def test_service_resumes_after_redis_restarts_empty(deployment, traffic):
    await deployment.redis.stop()
    await wait_for_refusals(traffic)
    await deployment.redis.start()

    await assert_recovery(deployment, traffic)
    assert_only_unavailable_errors(traffic)


async def test_requests_time_out_while_redis_does_not_reply(deployment, traffic):
    with deployment.redis.suspend():
        await wait_for_refusals(traffic)

    await assert_recovery(deployment, traffic)
    assert_only_unavailable_errors(traffic)


async def test_requests_time_out_while_postgres_does_not_reply(deployment, traffic):
    with deployment.postgres.suspend():
        await asyncio.gather(
            traffic.comments.wait_for_outcome("503 service_unavailable"),
            traffic.messages.wait_for_outcome("service_unavailable"),
        )

    await assert_recovery(deployment, traffic)
    assert_only_unavailable_errors(traffic)


async def test_first_request_after_postgres_restarts_succeeds(deployment, player):
    await player.client.get("/posts")
    await deployment.postgres.stop()
    await deployment.postgres.start()

    assert (await player.client.get("/posts")).status_code == 200


async def test_reads_work_while_redis_is_down(deployment, player):
    await deployment.redis.stop()

    assert (await player.client.get("/posts")).status_code == 200


@pytest.mark.parametrize(("server_name", "setting_name"), [("postgres", "DATABASE_URL"), ("redis", "REDIS_URL")])
async def test_health_names_the_setting_of_the_stopped_server(deployment, client, server_name, setting_name):
    await getattr(deployment, server_name).stop()

    response = await client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
    assert setting_name in response.json()["detail"]


async def test_smtp_outage_refuses_only_new_sign_in_codes(deployment, traffic, client):
    await client.post("/sign-in-codes", json={"email": "before@example.com"})
    code = re.search(r"\d{6}", deployment.smtp.messages[-1]["Subject"])[0]

    await deployment.smtp.stop()
    refusal = await client.post("/sign-in-codes", json={"email": "during@example.com"})
    sign_in = await client.post("/sessions", json={"email": "before@example.com", "code": code})
    await traffic.finish()
    await deployment.smtp.start()
    await client.post("/sign-in-codes", json={"email": "during@example.com"})

    assert get_error(refusal) == (503, "mail_unavailable")
    assert sign_in.status_code == 200
    assert deployment.smtp.messages[-1]["To"] == "during@example.com"
    assert {*traffic.comments.outcomes, *traffic.messages.outcomes} == {ACKNOWLEDGED}


async def test_second_api_worker_takes_over_from_a_killed_one(deployment, traffic):
    await deployment.apis[0].stop()
    await traffic.wait_for_acknowledgements()
    await deployment.apis[0].start()
    restart_index = len(traffic.comments.outcomes) + 1

    await assert_recovery(deployment, traffic)
    assert set(traffic.comments.outcomes) == set(traffic.messages.outcomes) == {ACKNOWLEDGED, DISCONNECTED}
    assert set(traffic.comments.outcomes[restart_index:]) == {ACKNOWLEDGED}
