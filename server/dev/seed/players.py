from datetime import timedelta
from typing import Any

from dev.users import create_user
from offangle.core.context import AppContext
from offangle.users.models import BannerPreset, Role, User

TEST_LOGINS = {
    "player@example.com": "@offpeak: a free player with a full season, posts and chats",
    "pro@example.com": "@Vantablink: a Pro player",
    "moderator@example.com": "@site_anchor: a moderator",
}

PROFILE_FIELDS = ("handle", "avatar", "country", "region", "rank_tier", "playstyle", "languages", "main_agents")
PROFILES = [
    ("offpeak", "visor", "DE", "EU", 19, "entry", ["en", "de"], ["Jett", "Omen", "Sova"]),
    ("smokebreak", "hood", "FR", "EU", 20, "igl", ["en", "fr"], ["Omen", "Astra"]),
    ("mossheal", "cat", "NL", "EU", 21, "support", ["en", "nl"], ["Sage", "Skye"]),
    ("Tripwyre", "goggles", "PL", "EU", 17, "competitive", ["en", "pl"], ["Killjoy"]),
    ("kitsu_peek", "fox", "DE", "EU", 13, "chill", ["de", "en"], ["Sova", "Fade", "Skye"]),
    ("boomcrate", "robot", "IT", "EU", 18, "entry", ["it", "en"], ["Raze", "Neon"]),
    ("Vantablink", "horns", "SE", "EU", 24, "competitive", ["en", "sv"], ["Reyna", "Jett"]),
    ("nightjar9", "knight", "IE", "EU", 16, "chill", ["en"], ["Fade", "Sova"]),
    ("Oxalis", "hood", "TR", "EU", 22, "igl", ["tr", "en"], ["Viper", "Harbor"]),
    ("camshy", "goggles", "US", "NA", 10, "support", ["en"], ["Cypher", "Deadlock"]),
    ("dartwise", "fox", "KR", "KR", 27, "competitive", ["ko", "en"], ["Sova", "KAY/O"]),
    ("hazecall", "cat", "BR", "BR", 7, "chill", ["pt"], ["Brimstone", "Clove"]),
    ("wallflwr", "robot", "MX", "LATAM", 4, "support", ["es", "en"], ["Sage", "Gekko"]),
    ("Duskfang", "horns", "JP", "AP", 14, "entry", ["ja", "en"], ["Yoru", "Iso"]),
    ("site_anchor", "knight", "GB", "EU", 0, "support", ["en"], ["Vyse"]),
]
BIOS = {
    "offpeak": "Entry player, weeknights after 20:00. First through the door so you can trade.",
    "smokebreak": "I call, I smoke, you entry. Evenings from 19:00.",
    "mossheal": "Support main. Good mic, never tilts.",
    "Tripwyre": "Nobody gets through B without me hearing about it.",
    "kitsu_peek": "Learning one new lineup a day.",
    "boomcrate": "Two satchels, no slow defaults.",
    "Vantablink": "Clips on weekdays, scrims on weekends.",
    "nightjar9": "Here for the comebacks.",
    "dartwise": "Radiant three acts running. Happy to review your games.",
    "site_anchor": "I keep the feed friendly.",
}


async def seed_players(context: AppContext) -> dict[str, User]:
    """Create the sample players and return them by handle."""
    login_columns: dict[str, dict[str, Any]] = {
        "offpeak": {"email": "player@example.com"},
        "Vantablink": {"email": "pro@example.com", "pro_until": context.now + timedelta(days=365)},
        "site_anchor": {"email": "moderator@example.com", "role": Role.MODERATOR},
    }
    banners = list(BannerPreset)
    players = {}
    for index, profile in enumerate(PROFILES):
        handle = profile[0]
        players[handle] = await create_user(
            context,
            **dict(zip(PROFILE_FIELDS, profile, strict=True)),
            **login_columns.get(handle, {}),
            bio=BIOS.get(handle, ""),
            banner=banners[index % len(banners)],
            last_active_at=context.now - timedelta(seconds=index**4),
        )
    return players
