"""Parsers for the community catalog, which wraps each list as `{status, data}` and supplies the images."""

from typing import Any

from pydantic import BaseModel, Field

from offangle.provider.content import Content, GameMap
from offangle.provider.parsers.validation import (
    CamelCaseModel,
    ContentId,
    ImageUrl,
    ModelT,
    NullableList,
    Text,
    validate_entries,
    validate_record,
)
from offangle.provider.record import Record
from offangle.provider.storefront import CatalogBundle, CatalogItem, ItemCatalog, ItemType

# Keyed by a directory in a skin's asset path.
WEAPON_NAMES = {
    "Sidearms": "Pistol",
    "SubMachineGuns": "SMG",
    "Shotguns": "Shotgun",
    "Rifles": "Rifle",
    "SniperRifles": "Sniper",
    "HvyMachineGuns": "Machine gun",
    "Melee": "Melee",
}


class AccentColors(Record):
    colors_by_tier_id: dict[str, str] = Field(default_factory=dict)


class RawEnvelope(BaseModel):
    data: list[Any]


class RawLevel(CamelCaseModel):
    uuid: ContentId
    display_icon: ImageUrl | None = None


class RawChroma(CamelCaseModel):
    full_render: ImageUrl | None = None


class RawEntry(RawLevel):
    """A skin, charm, spray, card, title or bundle. Each has its own subset of the optional fields."""

    display_name: Text = ""
    title_text: Text = ""
    asset_path: Text = ""
    content_tier_uuid: Text = ""
    large_art: ImageUrl | None = None
    levels: NullableList[RawLevel]
    chromas: NullableList[RawChroma]


class RawContentTier(CamelCaseModel):
    uuid: ContentId
    # RRGGBBAA
    highlight_color: str = Field(pattern=r"^[0-9A-Fa-f]{6,8}$")


class RawMap(CamelCaseModel):
    display_name: Text
    map_url: Text
    splash: ImageUrl | None = None


def list_entries(model: type[ModelT], record: Any) -> list[ModelT]:
    return list(validate_entries(model, validate_record(RawEnvelope, record).data))


def parse_item(entry: RawEntry, item_type: ItemType, accent_colors: AccentColors) -> CatalogItem:
    # Offers refer to a skin or a charm by its first level, and to the other types by their own id.
    offered = entry.levels[0] if entry.levels and item_type in ("skin", "charm") else entry
    renders = [chroma.full_render for chroma in entry.chromas]
    image_urls = [entry.large_art, offered.display_icon, entry.display_icon, *renders]
    directories = entry.asset_path.split("/") if item_type == "skin" else []
    return CatalogItem(
        id=offered.uuid,
        type=item_type,
        name=entry.title_text or entry.display_name or None,
        weapon_name=next((WEAPON_NAMES[name] for name in directories if name in WEAPON_NAMES), None),
        image_url=next(filter(None, image_urls), None),
        accent_color=accent_colors.colors_by_tier_id.get(entry.content_tier_uuid.lower()),
    )


def parse_items(record: Any, item_type: ItemType, accent_colors: AccentColors) -> ItemCatalog:
    items = [parse_item(entry, item_type, accent_colors) for entry in list_entries(RawEntry, record)]
    return ItemCatalog(items=[item for item in items if item.name])


def parse_bundles(record: Any) -> ItemCatalog:
    return ItemCatalog(
        bundles=[
            CatalogBundle(id=entry.uuid, name=entry.display_name or None, image_url=entry.display_icon)
            for entry in list_entries(RawEntry, record)
        ]
    )


def parse_accent_colors(record: Any) -> AccentColors:
    tiers = list_entries(RawContentTier, record)
    return AccentColors(colors_by_tier_id={tier.uuid: f"#{tier.highlight_color[:6].upper()}" for tier in tiers})


def parse_maps(record: Any) -> Content:
    entries = list_entries(RawMap, record)
    return Content(
        maps=[GameMap(id=entry.map_url, name=entry.display_name, image_url=entry.splash) for entry in entries]
    )
