"""The parser for the official content response, which has names but no images, prices or roles."""

import re
from typing import Any

from offangle.provider.content import Act, Agent, Content, GameMap
from offangle.provider.parsers.validation import (
    CamelCaseModel,
    ContentId,
    NullableList,
    Text,
    validate_entries,
    validate_record,
)
from offangle.provider.record import Record
from offangle.provider.storefront import CatalogItem, ItemCatalog, ItemType

PLACEHOLDER_NAME = "Null UI Data!"
# The later levels of a skin are upgrades, which no store offers.
UPGRADE_NAME_PATTERN = re.compile(r" Level [2-9]$")


class OfficialContent(Record):
    content: Content
    catalog: ItemCatalog


class RawEntry(CamelCaseModel):
    id: ContentId
    name: Text
    asset_path: Text = ""


class RawAct(RawEntry):
    parent_id: Text = ""
    type: Text = ""
    is_active: bool = False


class RawContent(CamelCaseModel):
    acts: list[Any]
    characters: NullableList[Any]
    maps: NullableList[Any]
    skin_levels: NullableList[Any]
    charm_levels: NullableList[Any]
    sprays: NullableList[Any]
    player_cards: NullableList[Any]
    player_titles: NullableList[Any]


def list_named_entries(entries: list[Any]) -> list[RawEntry]:
    return [entry for entry in validate_entries(RawEntry, entries) if entry.name not in ("", PLACEHOLDER_NAME)]


def parse_acts(entries: list[Any]) -> list[Act]:
    """The list also holds the episodes, and the current episode is active too."""
    seasons = list(validate_entries(RawAct, entries))
    names = {season.id: season.name for season in seasons}
    return [
        Act(
            id=season.id, name=season.name, episode_name=names.get(season.parent_id.lower()), is_active=season.is_active
        )
        for season in seasons
        if season.type == "act"
    ]


def parse_content(record: Any) -> OfficialContent:
    raw = validate_record(RawContent, record)
    content = Content(
        acts=parse_acts(raw.acts),
        agents=[Agent(id=entry.id, name=entry.name) for entry in list_named_entries(raw.characters)],
        maps=[
            GameMap(id=entry.asset_path, name=entry.name) for entry in list_named_entries(raw.maps) if entry.asset_path
        ],
    )
    entries_by_type: dict[ItemType, list[Any]] = {
        "skin": raw.skin_levels,
        "charm": raw.charm_levels,
        "spray": raw.sprays,
        "card": raw.player_cards,
        "title": raw.player_titles,
    }
    items = [
        CatalogItem(id=entry.id, type=item_type, name=entry.name)
        for item_type, entries in entries_by_type.items()
        for entry in list_named_entries(entries)
        if not UPGRADE_NAME_PATTERN.search(entry.name)
    ]
    return OfficialContent(content=content, catalog=ItemCatalog(items=items))
