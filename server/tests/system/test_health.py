import pytest

from offangle.core.context import open_context
from offangle.core.errors import UnavailableError
from offangle.system.router import check_connections
from tests.support import find_free_port


async def test_health_succeeds_when_both_services_answer(client):
    assert (await client.get("/health")).status_code == 204


@pytest.mark.parametrize(("variable", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")])
async def test_unreachable_service_is_named_by_its_variable(settings, services, variable, scheme):
    broken_settings = settings.model_copy(update={variable.lower(): f"{scheme}://127.0.0.1:{find_free_port()}/0"})

    async with open_context(broken_settings, services) as context:
        with pytest.raises(UnavailableError, match=variable):
            await check_connections(context)


async def test_database_url_may_use_the_postgres_scheme_and_sslmode(settings, services):
    address = settings.database_url.partition("://")[2]
    database_url = f"postgres://{address}{'&' if '?' in address else '?'}sslmode=prefer"

    async with open_context(settings.model_copy(update={"database_url": database_url}), services) as context:
        assert await check_connections(context) is None
