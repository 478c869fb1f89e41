async def list_notifications(player):
    return (await player.client.get("/notifications")).json()["items"]


async def get_unread_count(player):
    return (await player.client.get("/notifications/unread-count")).json()["unread_count"]


async def save_preference(player, notification_type, *, is_enabled):
    path = f"/me/notification-preferences/{notification_type}"
    (await player.client.put(path, json={"is_enabled": is_enabled})).raise_for_status()
