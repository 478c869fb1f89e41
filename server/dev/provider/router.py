"""The fake provider's consent page, images and switches."""

from pathlib import Path
from typing import Annotated, Literal, get_args

from fastapi import APIRouter, Depends, Form, HTTPException, Query, Request
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel, field_validator

from dev.provider.accounts import AccountKind, AccountOptions, FakeAccount
from dev.provider.catalog import IMAGE_DIRECTORY, ITEM_CATALOG, SKIN_IDS
from dev.provider.fake import ConsentRequest, FakeGameProvider
from dev.provider.switches import ALL_ACCOUNTS, SwitchName
from dev.store import expire_store_snapshots
from offangle.core.context import AppContext
from offangle.core.dependencies import Context

IMAGE_PATHS = {path.name: path for path in IMAGE_DIRECTORY.iterdir()}
STORE_SWITCHES = ("night_market", "store_unavailable")

router = APIRouter(prefix="/dev/provider")
templates = Jinja2Templates(Path(__file__).parent / "templates")


class ConsentForm(BaseModel):
    decision: Literal["allow", "deny"]
    account: AccountKind | Literal["linked"] = "sample"
    # "<file name>/<player id>"
    recorded_player: str = ""
    storefront_file: str = ""


class ApprovalCreate(AccountOptions):
    consent_url: str


class AccountScope(BaseModel):
    player_id: str = ALL_ACCOUNTS


class SwitchUpdate(AccountScope):
    is_enabled: bool


class StoreResetCreate(AccountScope):
    item_id: str | None = None

    @field_validator("item_id")
    @classmethod
    def check_item_id(cls, item_id: str | None) -> str | None:
        if item_id and item_id not in SKIN_IDS:
            raise ValueError(f"item_id={item_id} is not one of {SKIN_IDS}")
        return item_id


def get_fake_provider(context: Context) -> FakeGameProvider:
    provider = context.services.game_provider
    assert isinstance(provider, FakeGameProvider), "services.game_provider must be a FakeGameProvider"
    return provider


def get_consent_request(consent: Annotated[ConsentRequest, Query()], context: Context) -> ConsentRequest:
    if consent.redirect_uri not in context.settings.consent_redirect_uris:
        raise HTTPException(400, f"redirect_uri={consent.redirect_uri} is not in CONSENT_REDIRECT_URIS")
    return consent


Provider = Annotated[FakeGameProvider, Depends(get_fake_provider)]
Consent = Annotated[ConsentRequest, Depends(get_consent_request)]


async def render_panel(context: AppContext) -> str:
    switches = get_fake_provider(context).switches
    return templates.get_template("panel.html").render(
        switches={name: await switches.is_enabled(name) for name in get_args(SwitchName)},
        skins=[ITEM_CATALOG.items_by_id[item_id] for item_id in SKIN_IDS],
    )


@router.get("/consent")
async def get_consent_page(request: Request, consent: Consent, provider: Provider) -> HTMLResponse:
    variables = {
        "linked_account": await provider.find_account(consent.login_hint or ""),
        "recorded_players": provider.recordings.list_players(),
        "storefront_files": provider.recordings.list_storefront_files(),
    }
    return templates.TemplateResponse(request, "consent.html", variables)


async def choose_account(provider: FakeGameProvider, consent: ConsentRequest, form: ConsentForm) -> FakeAccount | None:
    if form.account == "linked":
        return await provider.find_account(consent.login_hint or "")
    if form.account != "recording":
        return provider.create_account(kind=form.account)
    match_file, _, player_id = form.recorded_player.partition("/")
    players = provider.recordings.list_players().get(match_file, [])
    player = next((player for player in players if player.player_id == player_id), None)
    if player is None:
        return None
    return provider.create_account(
        kind="recording",
        game_name=player.game_name,
        tag=player.tag,
        match_file=match_file,
        recorded_player_id=player_id,
        storefront_file=form.storefront_file or None,
    )


@router.post("/consent")
async def submit_consent(
    form: Annotated[ConsentForm, Form()], consent: Consent, provider: Provider
) -> RedirectResponse:
    if form.decision == "deny":
        return RedirectResponse(consent.build_redirect_url(error="access_denied"), 303)
    account = await choose_account(provider, consent, form)
    if account is None:
        raise HTTPException(404, f"the chosen account={form.account} does not exist")
    return RedirectResponse(consent.build_redirect_url(code=await provider.issue_code(consent, account)), 303)


@router.post("/approvals")
async def create_approval(body: ApprovalCreate, provider: Provider) -> dict[str, str]:
    """Approve `consent_url` for a new account without the page."""
    account = provider.create_account(**body.model_dump(exclude={"consent_url"}))
    return {**await provider.approve_consent(body.consent_url, account), "player_id": account.player_id}


@router.put("/switches/{name}", status_code=204)
async def update_switch(name: SwitchName, body: SwitchUpdate, provider: Provider, context: Context) -> None:
    await provider.switches.set_enabled(name, body.is_enabled, body.player_id)
    if name in STORE_SWITCHES:
        await expire_store_snapshots(context)


@router.post("/store-resets", status_code=204)
async def create_store_reset(body: StoreResetCreate, provider: Provider, context: Context) -> None:
    await provider.switches.reset_store(body.player_id, item_id=body.item_id)
    await expire_store_snapshots(context)


@router.post("/played-matches", status_code=204)
async def create_played_match(body: AccountScope, provider: Provider) -> None:
    await provider.switches.play_match(body.player_id)


@router.get("/images/{name}")
async def get_image(name: str) -> FileResponse:
    if name not in IMAGE_PATHS:
        raise HTTPException(404, f"image name={name} does not exist")
    # `Vary` stops a browser from reusing an <img> response, which has no CORS header, for a canvas capture.
    headers = {"Cache-Control": "max-age=3600", "Vary": "Origin"}
    return FileResponse(IMAGE_PATHS[name], media_type="image/webp", headers=headers)
