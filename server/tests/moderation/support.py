async def send_report(reporter, target_type, target_id, **fields):
    body = {"target_type": target_type, "target_id": str(target_id), "reason": "spam", **fields}
    return await reporter.client.post("/reports", json=body)


async def create_reports(reporters, target_type, target_id, **fields):
    for reporter in reporters:
        (await send_report(reporter, target_type, target_id, **fields)).raise_for_status()


async def list_cases(moderator, **params):
    return (await moderator.client.get("/moderation-cases", params=params)).raise_for_status().json()["items"]


async def send_resolution(moderator, case, resolution):
    return await moderator.client.put(f"/moderation-cases/{case['id']}/resolution", json={"resolution": resolution})


async def resolve_only_case(moderator, resolution):
    [case] = await list_cases(moderator)
    (await send_resolution(moderator, case, resolution)).raise_for_status()
    return case


async def ban_player(moderator, player):
    await create_reports([moderator], "user", player.id)
    await resolve_only_case(moderator, "banned")


async def block_player(blocker, blocked):
    (await blocker.client.put(f"/users/{blocked.id}/block")).raise_for_status()


async def list_duo_handles(player):
    response = await player.client.get("/players")
    return [item["handle"] for item in response.raise_for_status().json()["items"]]
