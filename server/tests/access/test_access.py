"""Calls every operation as each kind of caller, and compares the refusals with `ROUTE_ACCESS`."""

import json
import re
from uuid import uuid4

import pytest

from tests.access.routes import ROUTE_ACCESS, Level
from tests.support import get_error

NO_PROFILE_COLUMNS = {"handle": None, "country": None, "region": None, "playstyle": None}
OWNER_OPERATION_IDS = [
    name for name, access in ROUTE_ACCESS.items() if access.refusal and access.level < Level.MODERATOR
]


@pytest.fixture
def operations(app):
    return {
        operation["operationId"]: (method, path)
        for path, path_item in app.openapi()["paths"].items()
        for method, operation in path_item.items()
    }


@pytest.fixture
def call_operation(operations, resource_ids):
    def fill_parameters(template):
        return re.sub(r"\{(\w+)\}", lambda match: str(resource_ids.get(match[1], uuid4())), template)

    async def call_operation(client, operation_id):
        method, path = operations[operation_id]
        body = ROUTE_ACCESS[operation_id].body
        return await client.request(method, fill_parameters(path), json=json.loads(fill_parameters(json.dumps(body))))

    return call_operation


@pytest.fixture
def collect_errors(create_player, call_operation):
    """Returns a function that maps each failing operation to its status and code, for a user with `columns`."""

    async def collect_errors(**columns):
        errors = {}
        for operation_id in ROUTE_ACCESS:
            # A new user for each call, because some operations end the session.
            response = await call_operation((await create_player(**columns)).client, operation_id)
            assert response.status_code != 500, operation_id
            if response.is_error:
                errors[operation_id] = get_error(response)
        return errors

    return collect_errors


def select_operation_ids(min_level):
    return {operation_id for operation_id, access in ROUTE_ACCESS.items() if access.level >= min_level}


def select_refused_ids(errors, expected_error):
    return {operation_id for operation_id, error in errors.items() if error == expected_error}


def test_table_has_a_row_for_every_operation(operations):
    assert set(ROUTE_ACCESS) == set(operations)


async def test_anonymous_caller_reaches_only_public_routes(client, call_operation):
    refused_ids = {name for name in ROUTE_ACCESS if (await call_operation(client, name)).status_code == 401}

    assert refused_ids == select_operation_ids(Level.SIGNED_IN)


async def test_user_without_a_profile_reaches_only_account_routes(collect_errors):
    errors = await collect_errors(**NO_PROFILE_COLUMNS)

    assert select_refused_ids(errors, (403, "profile_required")) == select_operation_ids(Level.PROFILE)


async def test_banned_user_is_refused_only_social_writes_and_moderation(collect_errors):
    errors = await collect_errors(is_banned=True, role="moderator")

    assert select_refused_ids(errors, (403, "banned")) == select_operation_ids(Level.UNBANNED) | {"save_profile"}


async def test_player_is_refused_only_moderation_and_the_resources_of_others(collect_errors):
    expected_refusals = {name: access.refusal for name, access in ROUTE_ACCESS.items() if access.refusal}

    errors = await collect_errors()

    refusals = {name: error for name, error in errors.items() if name in expected_refusals or error[0] in (401, 403)}
    assert refusals == expected_refusals


async def test_moderator_role_opens_only_moderation_routes(collect_errors):
    errors = await collect_errors(role="moderator")

    refused_ids = {
        name for name, access in ROUTE_ACCESS.items() if access.refusal and errors.get(name) == access.refusal
    }
    assert refused_ids == set(OWNER_OPERATION_IDS)


@pytest.mark.parametrize("operation_id", OWNER_OPERATION_IDS)
async def test_owner_succeeds_with_the_request_that_another_user_is_refused(owner, call_operation, operation_id):
    response = await call_operation(owner.client, operation_id)

    assert response.is_success, response.text
