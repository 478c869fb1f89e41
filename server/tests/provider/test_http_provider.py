from datetime import UTC, datetime, timedelta

import pytest
from fastapi import Response
from fastapi.responses import JSONResponse
from httpx import URL

from offangle.provider.accounts import ActRank, PlayerCredentials, PlayerIdentity
from offangle.provider.errors import (
    ConsentRejectedError,
    MalformedRecordError,
    OperatorKeyRejectedError,
    ProviderTimeoutError,
    ProviderUnavailableError,
    RateLimitedError,
    StoreUnsupportedError,
    TokenRejectedError,
)
from offangle.provider.http.backoff import parse_retry_after
from tests.provider.mock_server import API_KEY_HEADER, NO_RESPONSE, open_consent_page

CONSENT = {"code_verifier": "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk", "redirect_uri": "offangle://link"}


async def request_code(provider):
    return (await open_consent_page(await provider.start_consent(state="state-1", **CONSENT)))["code"]


@pytest.fixture
async def consent(http_provider):
    return await http_provider.complete_consent(code=await request_code(http_provider), **CONSENT)


@pytest.fixture
def credentials(consent):
    return PlayerCredentials(player_id="red1", shard="eu", access_token=consent.tokens.access_token)


async def test_consent_url_has_the_state_and_the_s256_challenge(create_http_provider, mock):
    provider = await create_http_provider(authorization_url=f"{mock.base_url}/authorize?prompt=login")

    url = URL(await provider.start_consent(state="state-1", **CONSENT))

    assert dict(url.params) == {
        "prompt": "login",
        "response_type": "code",
        "client_id": "client-id",
        "redirect_uri": "offangle://link",
        "scope": "openid offline_access",
        "state": "state-1",
        # The example of RFC 7636, appendix B.
        "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
        "code_challenge_method": "S256",
    }


async def test_consent_returns_the_identity_and_the_token_expiry(consent, clock):
    assert consent.identity == PlayerIdentity(player_id="red1", game_name="Halcyon", tag="0707", shard="eu")
    assert consent.tokens.expires_at == clock.now + timedelta(hours=1)


async def test_account_without_a_name_can_link(http_provider, mock):
    mock.account = {"puuid": "red1"}

    result = await http_provider.complete_consent(code=await request_code(http_provider), **CONSENT)

    assert (result.identity.game_name, result.identity.tag) == ("", "")


async def test_shard_that_is_not_a_host_label_is_refused(http_provider, mock):
    mock.records["shards"] = {"activeShard": "eu/west"}

    with pytest.raises(MalformedRecordError, match="activeShard"):
        await http_provider.complete_consent(code=await request_code(http_provider), **CONSENT)


async def test_unknown_code_is_a_rejected_consent(http_provider):
    with pytest.raises(ConsentRejectedError):
        await http_provider.complete_consent(code="unknown", **CONSENT)


async def test_refresh_rotates_the_refresh_token(http_provider, consent):
    tokens = await http_provider.refresh_access_token(consent.tokens.refresh_token)

    assert tokens.refresh_token != consent.tokens.refresh_token
    with pytest.raises(TokenRejectedError):
        await http_provider.refresh_access_token(consent.tokens.refresh_token)


async def test_refresh_token_is_kept_when_the_provider_sends_no_new_one(http_provider, mock):
    mock.overrides["token"] = JSONResponse({"access_token": "new"})

    assert (await http_provider.refresh_access_token("current")).refresh_token == "current"


async def test_rejected_client_secret_is_not_the_players_fault(create_http_provider, consent):
    provider = await create_http_provider(client_secret="outdated")

    with pytest.raises(OperatorKeyRejectedError):
        await provider.refresh_access_token(consent.tokens.refresh_token)


async def test_match_list_reports_withdrawn_consent(http_provider, mock, credentials):
    mock.access_tokens.clear()

    with pytest.raises(TokenRejectedError):
        await http_provider.list_matches(credentials)


@pytest.mark.parametrize(
    ("response", "error"),
    [
        (Response(status_code=401), OperatorKeyRejectedError),
        (Response(status_code=403), OperatorKeyRejectedError),
        (Response(status_code=404), MalformedRecordError),
        (Response("<html>"), MalformedRecordError),
        (Response(status_code=302, headers={"Location": "/content"}), ProviderUnavailableError),
        (Response(status_code=503), ProviderUnavailableError),
    ],
)
async def test_match_failure_maps_to_its_error(http_provider, mock, credentials, response, error):
    mock.overrides["matches"] = response

    with pytest.raises(error):
        await http_provider.get_match_detail(credentials, "match-1")


async def test_missing_response_times_out(create_http_provider, mock, credentials):
    provider = await create_http_provider(timeout_seconds=0.05)
    mock.overrides["matches"] = NO_RESPONSE

    with pytest.raises(ProviderTimeoutError):
        await provider.get_match_detail(credentials, "match-1")


async def test_match_id_is_escaped_in_the_url(http_provider, mock, credentials):
    mock.matches["a?b"] = mock.matches["match-1"]

    assert (await http_provider.get_match_detail(credentials, "a?b")).map_name == "Ascent"


@pytest.mark.parametrize(
    ("header", "expected"),
    [("30", 30), (None, 10), ("soon", 10), ("0", 1), ("999999", 3600), ("Thu, 01 Jan 2026 00:02:00 GMT", 120)],
)
def test_retry_after_is_bounded_and_has_a_default(header, expected):
    assert parse_retry_after(header, datetime(2026, 1, 1, tzinfo=UTC)) == expected


async def trigger_rate_limit(provider, mock, credentials):
    mock.overrides["matches"] = Response(status_code=429, headers={"Retry-After": "30"})
    with pytest.raises(RateLimitedError):
        await provider.get_match_detail(credentials, "match-1")
    mock.overrides.clear()


async def test_rate_limit_stops_requests_of_other_workers(
    http_provider, create_http_provider, mock, credentials, clock
):
    await trigger_rate_limit(http_provider, mock, credentials)
    clock.advance(timedelta(seconds=20))

    with pytest.raises(RateLimitedError, match="retry_after_seconds=10"):
        await (await create_http_provider()).get_match_detail(credentials, "match-1")

    assert mock.request_counts["matches"] == 1


async def test_requests_resume_after_retry_after(http_provider, mock, credentials, clock):
    await trigger_rate_limit(http_provider, mock, credentials)
    clock.advance(timedelta(seconds=30))

    assert (await http_provider.get_match_detail(credentials, "match-1")).match_id == "match-1"


async def test_store_is_unsupported_without_its_url(create_http_provider, credentials):
    with pytest.raises(StoreUnsupportedError):
        await (await create_http_provider(store_url=None)).get_store(credentials)


async def test_store_401_for_an_expired_token_is_a_rejected_token(http_provider, mock, credentials):
    mock.access_tokens.clear()

    with pytest.raises(TokenRejectedError):
        await http_provider.get_store(credentials)


async def test_store_401_for_a_valid_token_is_not_the_players_fault(http_provider, mock, credentials):
    mock.overrides["store"] = Response(status_code=401)

    with pytest.raises(OperatorKeyRejectedError):
        await http_provider.get_store(credentials)


async def test_store_supplier_receives_only_its_own_key(create_http_provider, mock, credentials):
    provider = await create_http_provider(store_api_key="store-key", store_api_key_header="X-Store-Key")

    await provider.get_store(credentials)

    headers = mock.last_requests["store"].headers
    assert (headers["X-Store-Key"], headers.get(API_KEY_HEADER)) == ("store-key", None)


async def test_catalog_receives_no_credentials(http_provider, mock, credentials):
    await http_provider.get_store(credentials)

    assert not {API_KEY_HEADER.lower(), "authorization"} & set(mock.last_requests["skins"].headers)


async def test_cookies_are_not_kept(http_provider, mock, credentials):
    mock.overrides["account"] = JSONResponse(mock.account, headers={"Set-Cookie": "session=1; Path=/"})

    await http_provider.list_matches(credentials)

    assert mock.last_requests["match-lists"].cookies == {}


async def test_ranks_are_empty_without_a_rank_url(http_provider, credentials):
    assert await http_provider.get_rank(credentials) == []


async def test_ranks_come_from_the_rank_url(create_http_provider, mock, credentials):
    mock.records["rank"] = {
        "QueueSkills": {"competitive": {"SeasonalInfoBySeasonID": {"act-3": {"CompetitiveTier": 13}}}}
    }
    provider = await create_http_provider(rank_url=f"{mock.base_url}/rank/{{player_id}}")

    assert await provider.get_rank(credentials) == [ActRank(act_id="act-3", current_tier=13, peak_tier=13)]
