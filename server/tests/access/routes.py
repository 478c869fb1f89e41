"""Who may call each operation of the OpenAPI document. A new route needs a row here."""

from dataclasses import dataclass
from enum import IntEnum


class Level(IntEnum):
    """The dependencies of offangle/auth/dependencies.py. Each level includes the conditions of those before it."""

    PUBLIC = 0
    SIGNED_IN = 1
    PROFILE = 2
    UNBANNED = 3
    MODERATOR = 4


@dataclass(frozen=True)
class Access:
    """`refusal` is the status and code that another user receives when the request names the owner's resource.

    Path parameters, and `{name}` strings in `body`, take the ids of the `resource_ids` fixture.
    """

    level: Level
    refusal: tuple[int, str] | None = None
    body: dict | None = None


PUBLIC = Access(Level.PUBLIC)
SIGNED_IN = Access(Level.SIGNED_IN)
PROFILE = Access(Level.PROFILE)
UNBANNED = Access(Level.UNBANNED)
MODERATOR = Access(Level.MODERATOR, (403, "moderator_required"))

NOT_AUTHOR = (403, "not_author")
NOT_MEMBER = (404, "conversation_not_found")
NOT_ROOM_OWNER = (403, "room_owner_required")
NOT_ACCOUNT_OWNER = (404, "game_account_not_found")
ACCOUNT_OWNER = Access(Level.PROFILE, NOT_ACCOUNT_OWNER)

PROFILE_BODY = {
    "handle": "access_test",
    "country": "DE",
    "region": "EU",
    "languages": ["en"],
    "main_agents": [],
    "playstyle": "entry",
}

ROUTE_ACCESS = {
    # System and sign-in
    "check_health": PUBLIC,
    "get_config": PUBLIC,
    "create_sign_in_code": PUBLIC,
    "create_session": PUBLIC,
    "delete_session": SIGNED_IN,
    # Passkeys
    "get_apple_association": PUBLIC,
    "list_asset_links": PUBLIC,
    "create_passkey_sign_in_options": PUBLIC,
    "create_passkey_session": PUBLIC,
    "create_passkey_registration_options": SIGNED_IN,
    "create_passkey": SIGNED_IN,
    "list_passkeys": SIGNED_IN,
    "rename_passkey": Access(Level.SIGNED_IN, (404, "passkey_not_found"), {"name": "Renamed"}),
    "delete_passkey": SIGNED_IN,
    # Users
    "delete_current_user": SIGNED_IN,
    "get_current_user": SIGNED_IN,
    "get_handle_availability": SIGNED_IN,
    # It creates the profile, and refuses a banned user after validating the body.
    "save_profile": Access(Level.SIGNED_IN, body=PROFILE_BODY),
    "upload_avatar": UNBANNED,
    "delete_avatar": PROFILE,
    "get_player_profile": PROFILE,
    "list_follows": PROFILE,
    "follow_user": UNBANNED,
    "unfollow_user": PROFILE,
    # Game accounts, store and stats
    "list_game_accounts": PROFILE,
    "start_consent": Access(
        Level.PROFILE, NOT_ACCOUNT_OWNER, {"redirect_uri": "offangle://link", "account_id": "{account_id}"}
    ),
    "complete_consent": PROFILE,
    "set_primary_game_account": Access(Level.PROFILE, NOT_ACCOUNT_OWNER, {"account_id": "{account_id}"}),
    "delete_game_account": ACCOUNT_OWNER,
    "get_store": ACCOUNT_OWNER,
    "refresh_store": ACCOUNT_OWNER,
    "list_store_rotations": ACCOUNT_OWNER,
    "get_stats": ACCOUNT_OWNER,
    "list_matches": ACCOUNT_OWNER,
    "get_match": ACCOUNT_OWNER,
    "get_sync": ACCOUNT_OWNER,
    "start_sync": ACCOUNT_OWNER,
    "get_player_stats": PROFILE,
    "search_store_items": PROFILE,
    "get_wishlist": PROFILE,
    "add_wishlist_item": PROFILE,
    "remove_wishlist_item": PROFILE,
    # Feed
    "list_feed_posts": PROFILE,
    "list_user_posts": PROFILE,
    "get_post": PROFILE,
    "create_post": UNBANNED,
    "delete_post": Access(Level.PROFILE, NOT_AUTHOR),
    "like_post": UNBANNED,
    "unlike_post": PROFILE,
    "list_comments": PROFILE,
    "create_comment": UNBANNED,
    "delete_comment": Access(Level.PROFILE, NOT_AUTHOR),
    "upload_media": UNBANNED,
    "get_media_file": PUBLIC,
    # Find Duo
    "list_players": PROFILE,
    "count_players": PROFILE,
    "save_duo_listing": PROFILE,
    # Chats
    "list_chats": PROFILE,
    "get_unread_message_count": PROFILE,
    "get_chat": Access(Level.PROFILE, NOT_MEMBER),
    "list_messages": Access(Level.PROFILE, NOT_MEMBER),
    "save_read_mark": Access(Level.PROFILE, NOT_MEMBER, {"sequence": 0}),
    "open_direct_chat": UNBANNED,
    "create_group": UNBANNED,
    "rename_group": Access(Level.UNBANNED, NOT_MEMBER, {"name": "Renamed"}),
    "add_group_members": Access(Level.UNBANNED, NOT_MEMBER, {"user_ids": ["{user_id}"]}),
    "leave_group": PROFILE,
    # Rooms
    "list_rooms": PROFILE,
    "list_own_rooms": PROFILE,
    "get_room": PROFILE,
    "create_room": UNBANNED,
    "join_room": UNBANNED,
    "leave_room": PROFILE,
    "remove_room_member": Access(Level.UNBANNED, NOT_ROOM_OWNER),
    "save_room_member_mute": Access(Level.UNBANNED, NOT_ROOM_OWNER, {"is_muted": True}),
    # Notifications
    "list_notifications": PROFILE,
    "count_unread_notifications": PROFILE,
    "mark_notifications_read": PROFILE,
    "list_notification_preferences": PROFILE,
    "save_notification_preference": PROFILE,
    "register_device_token": PROFILE,
    # Billing
    "get_billing_status": PROFILE,
    "authorize_checkout": PROFILE,
    "submit_receipt": PROFILE,
    # Moderation
    "create_report": Access(
        Level.UNBANNED,
        (404, "message_not_found"),
        {"target_type": "message", "target_id": "{message_id}", "reason": "spam"},
    ),
    "list_moderation_cases": MODERATOR,
    "resolve_moderation_case": MODERATOR,
    "list_blocks": PROFILE,
    "block_user": PROFILE,
    "unblock_user": PROFILE,
}
