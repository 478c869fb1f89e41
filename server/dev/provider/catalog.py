"""The fake provider's acts, map images and store items. The items and their art are original."""

from pathlib import Path

from offangle.provider.content import BUILT_IN_CONTENT, Act, Content
from offangle.provider.storefront import CatalogBundle, CatalogItem, ItemCatalog, ItemType

IMAGE_DIRECTORY = Path(__file__).with_name("images")

# An item id is its image's name. A skin's is "<weapon>_<finish>".
WEAPONS = {
    "rifle": ("Rifle", 2175),
    "carbine": ("Rifle", 1775),
    "sniper": ("Sniper", 1775),
    "smg": ("SMG", 1275),
    "pistol": ("Pistol", 875),
    "knife": ("Knife", 4350),
}
FINISHES = {
    "ember": ("Cinderwake", "#FF6E5A"),
    "glacier": ("Hoarfrost", "#46AAFF"),
    "gilded": ("Ivory Sash", "#EBAF6E"),
    "circuit": ("Tracewire", "#28D7AF"),
    "blossom": ("Petalfall", "#FF78BE"),
    "aurora": ("Polar Veil", "#A078FF"),
}
ACCESSORIES: dict[str, tuple[ItemType, str, int]] = {
    "charm_orbit": ("charm", "Small Orbit", 5500),
    "spray_lurker": ("spray", "The Lurker", 4000),
    "card_last_light": ("card", "Last Light", 4500),
}
BUNDLE_ID = "bundle_aurora"
MAP_IMAGES = {
    "Ascent": "map_terraces",
    "Icebox": "map_glacier",
    "Bind": "map_dunes",
    "Split": "map_skyline",
    "Haven": "map_terraces",
    "Abyss": "map_glacier",
    "Lotus": "map_dunes",
    "Pearl": "map_skyline",
    "Kasbah": "map_dunes",
}

SKIN_IDS = sorted(path.stem for path in IMAGE_DIRECTORY.iterdir() if path.stem.split("_")[0] in WEAPONS)


def get_image_url(name: str) -> str:
    return f"/dev/provider/images/{name}.webp"


def get_item_price(item_id: str) -> int:
    return ACCESSORIES[item_id][2] if item_id in ACCESSORIES else WEAPONS[item_id.split("_")[0]][1]


def build_skin(item_id: str) -> CatalogItem:
    weapon, finish = item_id.split("_")
    name, accent_color = FINISHES[finish]
    return CatalogItem(
        id=item_id,
        type="skin",
        name=name,
        weapon_name=WEAPONS[weapon][0],
        image_url=get_image_url(item_id),
        accent_color=accent_color,
    )


ITEM_CATALOG = ItemCatalog(
    items=[
        *(build_skin(item_id) for item_id in SKIN_IDS),
        *(
            CatalogItem(id=item_id, type=item_type, name=name, image_url=get_image_url(item_id))
            for item_id, (item_type, name, _) in ACCESSORIES.items()
        ),
    ],
    bundles=[CatalogBundle(id=BUNDLE_ID, name="Polar Veil", image_url=get_image_url(BUNDLE_ID))],
)

CURRENT_ACT_ID = "act-3"
CONTENT = Content(
    acts=[Act(id=f"act-{number}", name=f"Act {number}", is_active=number == 3) for number in (3, 2, 1)],
    agents=BUILT_IN_CONTENT.agents,
    maps=[
        game_map.model_copy(update={"image_url": get_image_url(MAP_IMAGES[game_map.name])})
        if game_map.name in MAP_IMAGES
        else game_map
        for game_map in BUILT_IN_CONTENT.maps
    ],
)
