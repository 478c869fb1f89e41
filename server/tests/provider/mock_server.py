"""A provider on loopback that speaks the official formats, checks credentials and fails on request."""

import asyncio
import base64
import hashlib
import secrets
import socket
from collections import Counter
from contextlib import asynccontextmanager, nullcontext

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from httpx import URL, AsyncClient

from tests.provider.records import ACT_ID, build_match, build_storefront

API_KEY_HEADER = "X-Mock-Key"
API_KEY = "operator-key"
CLIENT_AUTHORIZATION = "Basic " + base64.b64encode(b"client-id:client-secret").decode()
KEY_ENDPOINTS = {"shards", "match-lists", "matches", "content"}
BEARER_ENDPOINTS = {"account", "store", "rank"}
NO_RESPONSE = object()


class MockProvider:
    """An endpoint's name is the first segment of its path."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.account = {"puuid": "red1", "gameName": "Halcyon", "tagLine": "0707"}
        self.matches = {"match-1": build_match()}
        self.storefront = build_storefront()
        self.records = {
            "shards": {"activeShard": "eu"},
            "content": {"acts": [{"id": ACT_ID, "name": "Act 3", "type": "act", "isActive": True}]},
            "skins": {
                "status": 200,
                "data": [{"uuid": "skin", "displayName": "Cinderwake", "levels": [{"uuid": "skin-1"}]}],
            },
        }
        self.is_consent_denied = False
        self.access_tokens = set()
        self.refresh_tokens = set()
        # Maps an endpoint to the `Response` that replaces its own, or to NO_RESPONSE.
        self.overrides = {}
        self.request_counts = Counter()
        self.last_requests = {}
        self._consent_queries = {}

    @property
    def settings(self):
        """The `ProviderSettings` fields that point at this mock."""
        return {
            "client_id": "client-id",
            "client_secret": "client-secret",
            "api_key": API_KEY,
            "api_key_header": API_KEY_HEADER,
            "authorization_url": f"{self.base_url}/authorize",
            "token_url": f"{self.base_url}/token",
            "account_url": f"{self.base_url}/account",
            "shard_url": f"{self.base_url}/shards/{{player_id}}",
            "match_list_url": f"{self.base_url}/match-lists/{{shard}}/{{player_id}}",
            "match_url": f"{self.base_url}/matches/{{shard}}/{{match_id}}",
            "content_url": f"{self.base_url}/content",
            "store_url": f"{self.base_url}/store/{{shard}}/{{player_id}}",
            "catalog_skins_url": f"{self.base_url}/skins",
        }

    async def handle_request(self, request: Request, path: str):
        endpoint, *arguments = path.split("/")
        self.request_counts[endpoint] += 1
        self.last_requests[endpoint] = request
        if self.overrides.get(endpoint) is NO_RESPONSE:
            while (await request.receive())["type"] != "http.disconnect":
                continue
            return Response()
        if endpoint in self.overrides:
            return self.overrides[endpoint]
        if endpoint == "authorize":
            return self._authorize(request.query_params)
        if endpoint == "token":
            return self._issue_tokens(request.headers.get("Authorization"), await request.form())
        if endpoint in KEY_ENDPOINTS and request.headers.get(API_KEY_HEADER) != API_KEY:
            return Response(status_code=403)
        access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if endpoint in BEARER_ENDPOINTS and access_token not in self.access_tokens:
            return Response(status_code=401)
        record = self._find_record(endpoint, arguments)
        return Response(status_code=404) if record is None else JSONResponse(record)

    def _find_record(self, endpoint, arguments):
        if endpoint == "matches":
            return self.matches.get(arguments[-1])
        if endpoint == "match-lists":
            return {"history": [{"matchId": match_id, "gameStartTimeMillis": 0} for match_id in self.matches]}
        return {"account": self.account, "store": self.storefront, **self.records}.get(endpoint)

    def _authorize(self, query):
        code = secrets.token_urlsafe()
        self._consent_queries[code] = query
        result = {"error": "access_denied"} if self.is_consent_denied else {"code": code}
        return RedirectResponse(str(URL(query["redirect_uri"], params={**result, "state": query["state"]})))

    def _issue_tokens(self, authorization, form):
        if authorization != CLIENT_AUTHORIZATION:
            return JSONResponse({"error": "invalid_client"}, 401)
        if not self._spend_grant(form):
            return JSONResponse({"error": "invalid_grant"}, 400)
        access_token, refresh_token = secrets.token_urlsafe(), secrets.token_urlsafe()
        self.access_tokens.add(access_token)
        self.refresh_tokens.add(refresh_token)
        return JSONResponse({"access_token": access_token, "refresh_token": refresh_token, "expires_in": 3600})

    def _spend_grant(self, form):
        if form["grant_type"] == "refresh_token":
            is_valid = form["refresh_token"] in self.refresh_tokens
            self.refresh_tokens.discard(form["refresh_token"])
            return is_valid
        query = self._consent_queries.pop(form["code"], {})
        challenge = (
            base64.urlsafe_b64encode(hashlib.sha256(form["code_verifier"].encode()).digest()).decode().rstrip("=")
        )
        return (query.get("code_challenge"), query.get("redirect_uri")) == (challenge, form["redirect_uri"])


class EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def run_mock_provider():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mock = MockProvider(f"http://127.0.0.1:{listener.getsockname()[1]}")
        app = FastAPI()
        app.add_api_route("/{path:path}", mock.handle_request, methods=["GET", "POST"])
        server = EmbeddedServer(uvicorn.Config(app, log_config=None, access_log=False, lifespan="off"))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield mock
        finally:
            server.should_exit = True
            await task


async def open_consent_page(consent_url):
    """Return the query of the redirect back to the app."""
    async with AsyncClient() as browser:
        return dict(URL((await browser.get(consent_url)).headers["Location"]).params)
