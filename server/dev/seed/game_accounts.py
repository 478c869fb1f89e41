from dev.game_accounts import link_fake_account
from offangle.core.context import AppContext
from offangle.users.models import User

# The test logins get a full season. The other players need only enough matches to fill a profile.
MATCH_COUNTS = {"offpeak": 120, "Vantablink": 90}
PROFILE_MATCH_COUNT = 8
SECOND_ACCOUNT_TIER = 16


async def seed_game_accounts(context: AppContext, players: dict[str, User]) -> None:
    for handle, user in players.items():
        if user.rank_tier:
            await link_fake_account(
                context,
                user,
                kind="season",
                game_name="Halcyon" if handle == "offpeak" else handle,
                shard=str(user.region).lower(),
                tier=user.rank_tier,
                match_count=MATCH_COUNTS.get(handle, PROFILE_MATCH_COUNT),
            )
    await link_fake_account(
        context,
        players["Vantablink"],
        kind="season",
        game_name="Afterblink",
        tier=SECOND_ACCOUNT_TIER,
        match_count=PROFILE_MATCH_COUNT,
    )
