"""Sends every operation the valid and invalid requests that Schemathesis generates from the OpenAPI document."""

from datetime import timedelta

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode

from dev.billing.fake import FakePurchaseVerifier, create_receipt
from dev.push.fake import FakePushSender
from dev.users import create_session_token
from offangle.billing.models import Product, PurchaseStatus
from offangle.core.rate_limits import RateLimiter
from offangle.users.models import Role
from tests.media.support import upload_media
from tests.moderation.support import create_reports, list_cases
from tests.posts.support import create_comment

SEED = 1
CASE_COUNTS = {GenerationMode.POSITIVE: 12, GenerationMode.NEGATIVE: 6}
# These run after the other operations, in this order, because they remove what the others need.
FINAL_OPERATION_IDS = ["leave_room", "delete_post", "resolve_moderation_case", "block_user", "delete_current_user"]
# Valid in JSON and Python, but not in a PostgreSQL text or integer column. Random generation rarely produces them.
UNSTORABLE_VALUES = ["a\x00b", ["a\x00b"], 2**63]


@pytest.fixture
async def owner(create_player, clock):
    return await create_player(role=Role.MODERATOR, pro_until=clock.now + timedelta(days=1))


@pytest.fixture
async def stored_values(context, owner, player, resource_ids):
    """Values that exist in the database or in a list of choices, by parameter or field name."""
    context.services.purchase_verifier = FakePurchaseVerifier(context.redis)
    context.services.push_sender = FakePushSender(context.redis)
    await create_reports([player], "user", resource_ids["user_id"])
    await create_comment(player, {"id": resource_ids["post_id"]})
    [case] = await list_cases(owner)
    items = (await owner.client.get("/store-items")).raise_for_status().json()["items"]
    notifications = (await owner.client.get("/notifications")).raise_for_status().json()["items"]
    return {name: str(value) for name, value in resource_ids.items()} | {
        "case_id": case["id"],
        "item_id": items[0]["item"]["id"],
        "target_id": player.id,
        "user_ids": [player.id],
        "media_keys": [(await upload_media(owner))["key"]],
        "redirect_uri": "offangle://link",
        "notification_id": notifications[0]["id"],
        "receipt": await create_receipt(context.redis, Product.PRO_YEAR, PurchaseStatus.PAID),
        "target_type": "user",
        "capacity": 5,
        "min_tier": 0,
        "country": "DE",
        "language": "en",
        "languages": ["en"],
        "agent": "Jett",
        "main_agents": ["Jett"],
        "cursor": None,
    }


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    async def allow_request(*_arguments):
        pass

    monkeypatch.setattr(RateLimiter, "consume_limit", allow_request)


def generate_cases(operation, mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=CASE_COUNTS[mode],
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_values(value, stored_values):
    if not isinstance(value, dict):
        return value
    return {name: stored_values.get(name, replace_values(item, stored_values)) for name, item in value.items()}


def build_request(case, stored_values):
    case = case.operation.Case(
        path_parameters=replace_values(case.path_parameters, stored_values),
        query=replace_values(case.query, stored_values),
        body=replace_values(case.body, stored_values),
        media_type=case.media_type,
    )
    return requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()


def list_field_names(document):
    operations = [operation for path_item in document["paths"].values() for operation in path_item.values()]
    parameter_names = {item["name"] for operation in operations for item in operation.get("parameters", [])}
    return parameter_names.union(*(model.get("properties", {}) for model in document["components"]["schemas"].values()))


def build_unstorable_requests(cases, stored_values, field_names):
    """Build a request for each declared field of `cases` and each of `UNSTORABLE_VALUES`."""
    cases_by_field_name = {
        name: case
        for case in cases
        for part in (case.path_parameters, case.query, case.body)
        if isinstance(part, dict) and case.media_type != "multipart/form-data"
        for name in part
        if name in field_names
    }
    return [
        build_request(case, stored_values | {name: value})
        for name, case in cases_by_field_name.items()
        for value in UNSTORABLE_VALUES
    ]


def get_execution_order(operation):
    operation_id = operation.definition.raw["operationId"]
    final_index = FINAL_OPERATION_IDS.index(operation_id) if operation_id in FINAL_OPERATION_IDS else -1
    return final_index, operation.method.upper() == "DELETE"


async def find_failure(client, request, token):
    """Return a description of the response if it is a 5xx, or an error without a code."""
    headers = {"Authorization": f"Bearer {token}", "Content-Type": request.headers.get("Content-Type", "")}
    try:
        response = await client.request(request.method, request.url, content=request.body, headers=headers)
    except Exception as error:
        return repr(error)
    if response.is_server_error or (response.is_client_error and set(response.json()) != {"code", "detail"}):
        return f"{response.status_code} {response.text}"
    return None


async def list_failures(context, caller, prepared_requests):
    # A new session, because the previous operation may have ended the last one.
    token = await create_session_token(context, caller.user)
    return [
        f"{request.method} {request.url} {request.body!r:.300}: {failure:.300}"
        for request in prepared_requests
        if (failure := await find_failure(caller.client, request, token))
    ]


async def test_no_generated_request_causes_a_server_error(app, context, owner, player, stored_values, mail_inbox):
    schema = schemathesis.openapi.from_dict(app.openapi())
    field_names = list_field_names(app.openapi())
    failures = []

    for operation in sorted((result.ok() for result in schema.get_all_operations()), key=get_execution_order):
        valid_cases = generate_cases(operation, GenerationMode.POSITIVE)
        has_input = operation.path_parameters or operation.query or operation.body
        cases = [*valid_cases, *(generate_cases(operation, GenerationMode.NEGATIVE) if has_input else [])]
        owner_requests = build_unstorable_requests(valid_cases, stored_values, field_names)
        owner_requests += [build_request(case, stored_values) for case in cases]
        failures += await list_failures(context, player, [build_request(case, {}) for case in cases])
        failures += await list_failures(context, owner, owner_requests)

    assert failures == []
