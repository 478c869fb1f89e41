"""Builders of small wire-format records. A player id starts with its team: "red1", "blue2"."""

JETT_ID = "add6443a-41bd-e414-f6ad-e58d267f4e95"
ASCENT_ID = "/Game/Maps/Ascent/Ascent"
ACT_ID = "act-3"
# 2026-01-01T00:00:00Z
START_MILLIS = 1_767_225_600_000
POINTS_ID = "85ad13f7-3d1b-5128-9eb2-7cd8ee0b5741"
CREDITS_ID = "85ca954a-41f2-ce94-9b45-8ca3dd39a00d"
SKIN_TYPE_ID = "e7c63390-eda7-46e0-bb7a-a6abdacd2433"
SPRAY_TYPE_ID = "d5f120f8-ff8c-4aac-92ea-f2b5acbe9475"
CLIENT_SPELLINGS = {"puuid": "subject", "queueId": "queueID", "timeSinceRoundStartMillis": "roundTime"}


def build_player(player_id, *, score=0, kills=0, deaths=0, assists=0, **fields):
    return {
        "puuid": player_id,
        "gameName": player_id.title(),
        "tagLine": "0001",
        "teamId": "Red" if player_id.startswith("red") else "Blue",
        "characterId": JETT_ID,
        "competitiveTier": 13,
        "stats": {"score": score, "roundsPlayed": 1, "kills": kills, "deaths": deaths, "assists": assists},
        **fields,
    }


def build_team(team_id, *, won, rounds_won, points=None):
    return {
        "teamId": team_id,
        "won": won,
        "roundsWon": rounds_won,
        "numPoints": rounds_won if points is None else points,
    }


def build_kill(killer, victim, *, seconds=10, assistants=(), damage_type="Weapon"):
    return {
        "killer": killer,
        "victim": victim,
        "assistants": list(assistants),
        "timeSinceRoundStartMillis": int(seconds * 1000),
        "finishingDamage": {"damageType": damage_type},
    }


def build_damage(receiver, *, damage=100, headshots=0, bodyshots=0, legshots=0):
    return {
        "receiver": receiver,
        "damage": damage,
        "headshots": headshots,
        "bodyshots": bodyshots,
        "legshots": legshots,
    }


def build_round(winner="Red", *, result="Eliminated", kills=(), damage=None, **fields):
    """`damage` maps a player id to the entries that the player dealt."""
    damage = damage or {}
    player_ids = sorted({kill["killer"] for kill in kills} | damage.keys())
    player_stats = [
        {
            "puuid": player_id,
            "kills": [kill for kill in kills if kill["killer"] == player_id],
            "damage": damage.get(player_id, []),
        }
        for player_id in player_ids
    ]
    return {"winningTeam": winner, "roundResult": result, "playerStats": player_stats, **fields}


def build_match(*, players=None, rounds=None, teams=None, **info):
    """Default to a two-versus-two match whose teams are scored from `rounds`."""
    rounds = [build_round()] if rounds is None else rounds
    red_score = sum(match_round["winningTeam"] == "Red" for match_round in rounds)
    blue_score = len(rounds) - red_score
    return {
        "matchInfo": {
            "matchId": "match-1",
            "mapId": ASCENT_ID,
            "queueId": "competitive",
            "gameMode": "/Game/GameModes/Bomb/BombGameMode.BombGameMode_C",
            "seasonId": ACT_ID,
            "gameStartMillis": START_MILLIS,
            "gameLengthMillis": 1_800_000,
            "isCompleted": True,
            **info,
        },
        "players": players or [build_player(player_id) for player_id in ("red1", "red2", "blue1", "blue2")],
        "teams": teams
        or [
            build_team("Red", won=red_score > blue_score, rounds_won=red_score),
            build_team("Blue", won=blue_score > red_score, rounds_won=blue_score),
        ],
        "roundResults": [{"roundNum": index, **match_round} for index, match_round in enumerate(rounds)],
    }


def convert_to_client_spelling(value):
    if isinstance(value, list):
        return [convert_to_client_spelling(item) for item in value]
    if isinstance(value, dict):
        return {CLIENT_SPELLINGS.get(key, key): convert_to_client_spelling(item) for key, item in value.items()}
    return value


def build_offer(item_id="skin-1", *, price=1775, currency_id=POINTS_ID, type_id=SKIN_TYPE_ID):
    return {"Cost": {currency_id: price}, "Rewards": [{"ItemTypeID": type_id, "ItemID": item_id, "Quantity": 1}]}


def build_bundle_item(item_id="skin-1", *, base_price=875, discounted_price=587, discount=0.33, amount=1):
    return {
        "Item": {"ItemTypeID": SKIN_TYPE_ID, "ItemID": item_id, "Amount": amount},
        "CurrencyID": POINTS_ID,
        "BasePrice": base_price,
        "DiscountedPrice": discounted_price,
        "DiscountPercent": discount,
    }


def build_bundle(bundle_id="bundle-1", *, items=(), seconds=86_400, **fields):
    return {"DataAssetID": bundle_id, "Items": list(items), "DurationRemainingInSeconds": seconds, **fields}


def build_storefront(*, offers=None, seconds=3600, bundles=(), **sections):
    offers = [build_offer()] if offers is None else offers
    return {
        "SkinsPanelLayout": {
            "SingleItemOffers": [offer["Rewards"][0]["ItemID"] for offer in offers],
            "SingleItemStoreOffers": offers,
            "SingleItemOffersRemainingDurationInSeconds": seconds,
        },
        "FeaturedBundle": {"Bundles": list(bundles)},
        **sections,
    }
