"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("player", "moderator", name="role", native_enum=False, length=32),
            server_default="player",
            nullable=False,
        ),
        sa.Column("is_banned", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column(
            "region",
            sa.Enum("EU", "NA", "AP", "KR", "LATAM", "BR", name="region", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "playstyle",
            sa.Enum("chill", "competitive", "igl", "entry", "support", name="playstyle", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("main_agents", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "avatar",
            sa.Enum(
                "visor",
                "hood",
                "goggles",
                "fox",
                "robot",
                "horns",
                "knight",
                "cat",
                name="avatarpreset",
                native_enum=False,
                length=32,
            ),
            server_default="visor",
            nullable=False,
        ),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column(
            "banner",
            sa.Enum("skyline", "terraces", "glacier", "dunes", name="bannerpreset", native_enum=False, length=32),
            server_default="skyline",
            nullable=False,
        ),
        sa.Column("is_listed_in_duo_search", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("rank_tier", sa.SmallInteger(), server_default="0", nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_is_lowercase")),
        sa.CheckConstraint(
            "num_nulls(handle, country, region, playstyle) IN (0, 4)", name=op.f("ck_users_profile_is_whole")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index("ix_users_handle_prefix", "users", [sa.literal_column('lower(handle COLLATE "C")')], unique=False)
    op.create_index(
        "ix_users_listed_activity",
        "users",
        ["last_active_at", "id"],
        unique=False,
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.create_index(
        "ix_users_listed_languages_agents",
        "users",
        ["languages", "main_agents"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.create_index(
        "ix_users_listed_playstyle",
        "users",
        ["playstyle", "last_active_at", "id"],
        unique=False,
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.create_index(
        "ix_users_listed_rank",
        "users",
        ["rank_tier", "region", "playstyle"],
        unique=False,
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.create_index(
        "ix_users_listed_region",
        "users",
        ["region", "last_active_at", "id"],
        unique=False,
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.create_index("uq_users_handle_lowercase", "users", [sa.literal_column("lower(handle)")], unique=True)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_users_differ")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id_blocker_id"), "blocks", ["blocked_id", "blocker_id"], unique=False)
    op.create_table(
        "consent_requests",
        sa.Column("state_digest", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_code_verifier", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("expected_player_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_consent_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("state_digest", name=op.f("pk_consent_requests")),
    )
    op.create_index(op.f("ix_consent_requests_expires_at"), "consent_requests", ["expires_at"], unique=False)
    op.create_index(op.f("ix_consent_requests_user_id"), "consent_requests", ["user_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("direct", "group", "room", name="conversationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("first_user_id < second_user_id", name=op.f("ck_conversations_users_are_sorted")),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["users.id"], name=op.f("fk_conversations_first_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["users.id"], name=op.f("fk_conversations_second_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_user_id", "second_user_id", name=op.f("uq_conversations_first_user_id_second_user_id")
        ),
    )
    op.create_index(op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followed_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("follower_id <> followed_id", name=op.f("ck_follows_users_differ")),
        sa.ForeignKeyConstraint(["followed_id"], ["users.id"], name=op.f("fk_follows_followed_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("follower_id", "followed_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followed_id_created_at_follower_id"),
        "follows",
        ["followed_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followed_id"),
        "follows",
        ["follower_id", "created_at", "followed_id"],
        unique=False,
    )
    op.create_table(
        "game_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Text(), nullable=False),
        sa.Column("game_name", sa.Text(), nullable=False),
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("shard", sa.Text(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("primary_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "token_status",
            sa.Enum("valid", "expired", name="tokenstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encrypted_access_token", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("rank_tier", sa.SmallInteger(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_game_accounts_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_game_accounts")),
        sa.UniqueConstraint("player_id", name=op.f("uq_game_accounts_player_id")),
    )
    op.create_index(op.f("ix_game_accounts_user_id"), "game_accounts", ["user_id"], unique=False)
    op.create_index(
        "uq_game_accounts_primary", "game_accounts", ["user_id"], unique=True, postgresql_where=sa.text("is_primary")
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("image", "video", name="mediakind", native_enum=False, length=32), nullable=False),
        sa.Column(
            "state",
            sa.Enum("unattached", "attached", "hidden", "released", name="mediastate", native_enum=False, length=32),
            server_default="unattached",
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Float(), nullable=True),
        sa.Column("is_animated", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        "ix_media_removable",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('unattached', 'released')"),
    )
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "like",
                "comment",
                "follow",
                "chat_invitation",
                "wishlist_item",
                "message",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_opt_outs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_notification_opt_outs")),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("media", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False),
        sa.Column("lfg", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("match", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "hidden", name="contentstate", native_enum=False, length=32),
            server_default="visible",
            nullable=False,
        ),
        sa.Column(
            "hidden_reason",
            sa.Enum("under_review", "removed_by_moderator", name="hiddenreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(state = 'hidden') = (hidden_reason IS NOT NULL)", name=op.f("ck_posts_hidden_has_reason")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_posts_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["state"],
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.Column(
            "product",
            sa.Enum("pro_month", "pro_year", "boost_24h", name="product", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "failed", "paid", "refunded", name="purchasestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("granted_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("granted_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_purchases_transaction_id")),
    )
    op.create_index(
        op.f("ix_purchases_next_check_at"),
        "purchases",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "wishlist_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("item", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wishlist_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_wishlist_entries")),
    )
    op.create_table(
        "wishlist_schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wishlist_schedules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wishlist_schedules")),
        sa.UniqueConstraint("user_id", name=op.f("uq_wishlist_schedules_user_id")),
    )
    op.create_index(op.f("ix_wishlist_schedules_next_check_at"), "wishlist_schedules", ["next_check_at"], unique=False)
    op.create_table(
        "account_acts",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("act_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("episode_name", sa.Text(), nullable=True),
        sa.Column("last_played_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_tier", sa.Integer(), nullable=True),
        sa.Column("match_tier", sa.Integer(), server_default="0", nullable=False),
        sa.Column("match_tier_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("peak_tier", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["game_accounts.id"], name=op.f("fk_account_acts_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "act_id", name=op.f("pk_account_acts")),
    )
    op.create_table(
        "boosts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chain_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at - starts_at <= interval '24 hours'", name=op.f("ck_boosts_lasts_at_most_24_hours")),
        sa.ForeignKeyConstraint(["purchase_id"], ["purchases.id"], name=op.f("fk_boosts_purchase_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_boosts_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boosts")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_boosts_purchase_id")),
    )
    op.create_index(op.f("ix_boosts_ends_at"), "boosts", ["ends_at"], unique=False)
    op.create_index(op.f("ix_boosts_user_id"), "boosts", ["user_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "hidden", name="contentstate", native_enum=False, length=32),
            server_default="visible",
            nullable=False,
        ),
        sa.Column(
            "hidden_reason",
            sa.Enum("under_review", "removed_by_moderator", name="hiddenreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'hidden') = (hidden_reason IS NOT NULL)", name=op.f("ck_comments_hidden_has_reason")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_comments_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"), "comments", ["post_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joined_after_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_muted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(op.f("ix_conversation_members_user_id"), "conversation_members", ["user_id"], unique=False)
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_token_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_token_hash"],
            ["sessions.token_hash"],
            name=op.f("fk_device_tokens_session_token_hash"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("session_token_hash", name=op.f("uq_device_tokens_session_token_hash")),
    )
    op.create_table(
        "item_appearances",
        sa.Column("game_account_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_account_id"],
            ["game_accounts.id"],
            name=op.f("fk_item_appearances_game_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("game_account_id", "item_id", name=op.f("pk_item_appearances")),
    )
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Text(), nullable=False),
        sa.Column("act_id", sa.Text(), nullable=False),
        sa.Column("queue", sa.Text(), nullable=False),
        sa.Column("is_standard", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("map_name", sa.Text(), nullable=True),
        sa.Column("map_image_url", sa.Text(), nullable=True),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column("agent_role", sa.Text(), nullable=True),
        sa.Column("tier", sa.Integer(), nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("placement", sa.Integer(), nullable=True),
        sa.Column("team_score", sa.Integer(), nullable=True),
        sa.Column("opponent_score", sa.Integer(), nullable=True),
        sa.Column("is_surrendered", sa.Boolean(), nullable=False),
        sa.Column("kills", sa.Integer(), nullable=True),
        sa.Column("deaths", sa.Integer(), nullable=True),
        sa.Column("assists", sa.Integer(), nullable=True),
        sa.Column("acs", sa.Float(), nullable=True),
        sa.Column("headshot_percent", sa.Float(), nullable=True),
        sa.Column("contents", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["game_accounts.id"], name=op.f("fk_matches_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "match_id", name=op.f("pk_matches")),
    )
    op.create_index("ix_matches_by_act", "matches", ["account_id", "act_id", "started_at", "match_id"], unique=False)
    op.create_index(
        "ix_matches_by_act_and_queue",
        "matches",
        ["account_id", "act_id", "queue", "started_at", "match_id"],
        unique=False,
    )
    op.create_index("ix_matches_by_queue", "matches", ["account_id", "queue", "started_at", "match_id"], unique=False)
    op.create_index("ix_matches_by_time", "matches", ["account_id", "started_at", "match_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("text", "game_name", name="messagekind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Enum("voice", "text", name="roomtype", native_enum=False, length=32), nullable=False),
        sa.Column(
            "topic",
            sa.Enum("strats", "maps", "agents", "esports", "general", name="roomtopic", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("min_tier", sa.SmallInteger(), nullable=False),
        sa.Column("max_tier", sa.SmallInteger(), nullable=False),
        sa.Column(
            "region",
            sa.Enum("EU", "NA", "AP", "KR", "LATAM", "BR", name="region", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("capacity", sa.SmallInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_departure_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum("owner_left", "empty", "moderation", name="closereason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.CheckConstraint("min_tier <= max_tier", name=op.f("ck_rooms_tiers_are_sorted")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_rooms_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_rooms_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
        sa.UniqueConstraint("conversation_id", name=op.f("uq_rooms_conversation_id")),
    )
    op.create_index(op.f("ix_rooms_closed_at"), "rooms", ["closed_at"], unique=False)
    op.create_index(
        "ix_rooms_open", "rooms", ["created_at", "id"], unique=False, postgresql_where=sa.text("closed_at IS NULL")
    )
    op.create_index(op.f("ix_rooms_owner_id"), "rooms", ["owner_id"], unique=False)
    op.create_table(
        "skipped_matches",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Text(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["game_accounts.id"], name=op.f("fk_skipped_matches_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "match_id", name=op.f("pk_skipped_matches")),
    )
    op.create_table(
        "stat_totals",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("act_id", sa.Text(), nullable=False),
        sa.Column(
            "dimension",
            sa.Enum("overall", "agent", "map", name="dimension", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("queue", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("subject_name", sa.Text(), nullable=True),
        sa.Column("agent_role", sa.Text(), nullable=True),
        sa.Column("map_image_url", sa.Text(), nullable=True),
        sa.Column("listed_count", sa.Integer(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("wins", sa.Integer(), nullable=False),
        sa.Column("losses", sa.Integer(), nullable=False),
        sa.Column("draws", sa.Integer(), nullable=False),
        sa.Column("kills", sa.Integer(), nullable=False),
        sa.Column("deaths", sa.Integer(), nullable=False),
        sa.Column("assists", sa.Integer(), nullable=False),
        sa.Column("headshots", sa.Integer(), nullable=False),
        sa.Column("hits", sa.Integer(), nullable=False),
        sa.Column("rounds_played", sa.Integer(), nullable=False),
        sa.Column("score", sa.BigInteger(), nullable=False),
        sa.Column("damage", sa.BigInteger(), nullable=False),
        sa.Column("kast_rounds", sa.Integer(), nullable=False),
        sa.Column("first_bloods", sa.Integer(), nullable=False),
        sa.Column("attack_rounds_played", sa.Integer(), nullable=False),
        sa.Column("attack_rounds_won", sa.Integer(), nullable=False),
        sa.Column("attack_kills", sa.Integer(), nullable=False),
        sa.Column("attack_deaths", sa.Integer(), nullable=False),
        sa.Column("defense_rounds_played", sa.Integer(), nullable=False),
        sa.Column("defense_rounds_won", sa.Integer(), nullable=False),
        sa.Column("defense_kills", sa.Integer(), nullable=False),
        sa.Column("defense_deaths", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["game_accounts.id"], name=op.f("fk_stat_totals_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "act_id", "dimension", "queue", "subject_id", name=op.f("pk_stat_totals")
        ),
    )
    op.create_table(
        "store_rotations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("game_account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("night_market", "daily", "bundle", "accessories", name="sectionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("offers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_account_id"],
            ["game_accounts.id"],
            name=op.f("fk_store_rotations_game_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_rotations")),
    )
    op.create_index("ix_store_rotations_expiry", "store_rotations", ["game_account_id", "expires_at"], unique=False)
    op.create_index(
        "ix_store_rotations_history", "store_rotations", ["game_account_id", "first_seen_at", "id"], unique=False
    )
    op.create_table(
        "store_snapshots",
        sa.Column("game_account_id", sa.Uuid(), nullable=False),
        sa.Column("storefront", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure",
            sa.Enum("provider_failed", "unsupported", name="storefailure", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("next_fetch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetch_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_manual_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["game_account_id"],
            ["game_accounts.id"],
            name=op.f("fk_store_snapshots_game_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("game_account_id", name=op.f("pk_store_snapshots")),
    )
    op.create_table(
        "sync_runs",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resume_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.Column("processed_count", sa.Integer(), nullable=False),
        sa.Column("remaining_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["game_accounts.id"], name=op.f("fk_sync_runs_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_sync_runs")),
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("post", "comment", "message", "room", "user", name="targettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "resolution",
            sa.Enum("hidden", "banned", "dismissed", name="resolution", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(resolution IS NULL) = (resolved_at IS NULL)", name=op.f("ck_moderation_cases_resolution_has_time")
        ),
        sa.CheckConstraint(
            "target_id = coalesce(post_id, comment_id, message_id, room_id, author_id)",
            name=op.f("ck_moderation_cases_has_target"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_moderation_cases_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_moderation_cases_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_moderation_cases_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_cases_moderator_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_moderation_cases_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("fk_moderation_cases_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
    )
    op.create_index(op.f("ix_moderation_cases_author_id"), "moderation_cases", ["author_id"], unique=False)
    op.create_index(op.f("ix_moderation_cases_comment_id"), "moderation_cases", ["comment_id"], unique=False)
    op.create_index(op.f("ix_moderation_cases_message_id"), "moderation_cases", ["message_id"], unique=False)
    op.create_index(op.f("ix_moderation_cases_moderator_id"), "moderation_cases", ["moderator_id"], unique=False)
    op.create_index(
        "ix_moderation_cases_open",
        "moderation_cases",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_moderation_cases_post_id"), "moderation_cases", ["post_id"], unique=False)
    op.create_index(op.f("ix_moderation_cases_resolved_at_id"), "moderation_cases", ["resolved_at", "id"], unique=False)
    op.create_index(op.f("ix_moderation_cases_room_id"), "moderation_cases", ["room_id"], unique=False)
    op.create_index(op.f("ix_moderation_cases_target_id"), "moderation_cases", ["target_id"], unique=False)
    op.create_index(
        "uq_moderation_cases_open_target",
        "moderation_cases",
        ["target_id", "target_type"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "like",
                "comment",
                "follow",
                "chat_invitation",
                "wishlist_item",
                "message",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("url_query", sa.Text(), server_default="", nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_notifications_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_notifications_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_notifications_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_notifications_recipient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "recipient_id", "deduplication_key", name=op.f("uq_notifications_recipient_id_deduplication_key")
        ),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(op.f("ix_notifications_comment_id"), "notifications", ["comment_id"], unique=False)
    op.create_index(op.f("ix_notifications_conversation_id"), "notifications", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_notifications_post_id"), "notifications", ["post_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_table(
        "room_members",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_voice", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_self_muted", sa.Boolean(), nullable=False),
        sa.Column("is_muted_by_owner", sa.Boolean(), nullable=False),
        sa.Column("is_listen_only", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_room_members_room_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_room_members_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("room_id", "user_id", name=op.f("pk_room_members")),
    )
    op.create_index(op.f("ix_room_members_user_id"), "room_members", ["user_id"], unique=False)
    op.create_index(
        "uq_room_members_one_voice_room", "room_members", ["user_id"], unique=True, postgresql_where=sa.text("is_voice")
    )
    op.create_table(
        "room_restrictions",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("fk_room_restrictions_room_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_room_restrictions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("room_id", "user_id", name=op.f("pk_room_restrictions")),
    )
    op.create_index(op.f("ix_room_restrictions_user_id"), "room_restrictions", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "hate",
                "sexual_content",
                "spam",
                "cheating",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_reports_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("case_id", "reporter_id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_room_restrictions_user_id"), table_name="room_restrictions")
    op.drop_table("room_restrictions")
    op.drop_index("uq_room_members_one_voice_room", table_name="room_members", postgresql_where=sa.text("is_voice"))
    op.drop_index(op.f("ix_room_members_user_id"), table_name="room_members")
    op.drop_table("room_members")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT is_read"))
    op.drop_index(op.f("ix_notifications_recipient_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_post_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_conversation_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_comment_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_moderation_cases_open_target",
        table_name="moderation_cases",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_moderation_cases_target_id"), table_name="moderation_cases")
    op.drop_index(op.f("ix_moderation_cases_room_id"), table_name="moderation_cases")
    op.drop_index(op.f("ix_moderation_cases_resolved_at_id"), table_name="moderation_cases")
    op.drop_index(op.f("ix_moderation_cases_post_id"), table_name="moderation_cases")
    op.drop_index(
        "ix_moderation_cases_open", table_name="moderation_cases", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_moderation_cases_moderator_id"), table_name="moderation_cases")
    op.drop_index(op.f("ix_moderation_cases_message_id"), table_name="moderation_cases")
    op.drop_index(op.f("ix_moderation_cases_comment_id"), table_name="moderation_cases")
    op.drop_index(op.f("ix_moderation_cases_author_id"), table_name="moderation_cases")
    op.drop_table("moderation_cases")
    op.drop_table("sync_runs")
    op.drop_table("store_snapshots")
    op.drop_index("ix_store_rotations_history", table_name="store_rotations")
    op.drop_index("ix_store_rotations_expiry", table_name="store_rotations")
    op.drop_table("store_rotations")
    op.drop_table("stat_totals")
    op.drop_table("skipped_matches")
    op.drop_index(op.f("ix_rooms_owner_id"), table_name="rooms")
    op.drop_index("ix_rooms_open", table_name="rooms", postgresql_where=sa.text("closed_at IS NULL"))
    op.drop_index(op.f("ix_rooms_closed_at"), table_name="rooms")
    op.drop_table("rooms")
    op.drop_table("messages")
    op.drop_index("ix_matches_by_time", table_name="matches")
    op.drop_index("ix_matches_by_queue", table_name="matches")
    op.drop_index("ix_matches_by_act_and_queue", table_name="matches")
    op.drop_index("ix_matches_by_act", table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_likes_user_id"), table_name="likes")
    op.drop_table("likes")
    op.drop_table("item_appearances")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_conversation_members_user_id"), table_name="conversation_members")
    op.drop_table("conversation_members")
    op.drop_index(op.f("ix_comments_post_id_created_at_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_boosts_user_id"), table_name="boosts")
    op.drop_index(op.f("ix_boosts_ends_at"), table_name="boosts")
    op.drop_table("boosts")
    op.drop_table("account_acts")
    op.drop_index(op.f("ix_wishlist_schedules_next_check_at"), table_name="wishlist_schedules")
    op.drop_table("wishlist_schedules")
    op.drop_table("wishlist_entries")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_index(
        op.f("ix_purchases_next_check_at"), table_name="purchases", postgresql_where=sa.text("user_id IS NOT NULL")
    )
    op.drop_table("purchases")
    op.drop_index(op.f("ix_posts_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_author_id_created_at_id"), table_name="posts", postgresql_include=["state"])
    op.drop_table("posts")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_table("notification_opt_outs")
    op.drop_index(
        "ix_media_removable", table_name="media", postgresql_where=sa.text("state IN ('unattached', 'released')")
    )
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index("uq_game_accounts_primary", table_name="game_accounts", postgresql_where=sa.text("is_primary"))
    op.drop_index(op.f("ix_game_accounts_user_id"), table_name="game_accounts")
    op.drop_table("game_accounts")
    op.drop_index(op.f("ix_follows_follower_id_created_at_followed_id"), table_name="follows")
    op.drop_index(op.f("ix_follows_followed_id_created_at_follower_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_index(op.f("ix_conversations_second_user_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_consent_requests_user_id"), table_name="consent_requests")
    op.drop_index(op.f("ix_consent_requests_expires_at"), table_name="consent_requests")
    op.drop_table("consent_requests")
    op.drop_index(op.f("ix_blocks_blocked_id_blocker_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index("uq_users_handle_lowercase", table_name="users")
    op.drop_index(
        "ix_users_listed_region",
        table_name="users",
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.drop_index(
        "ix_users_listed_rank",
        table_name="users",
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.drop_index(
        "ix_users_listed_playstyle",
        table_name="users",
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.drop_index(
        "ix_users_listed_languages_agents",
        table_name="users",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.drop_index(
        "ix_users_listed_activity",
        table_name="users",
        postgresql_where=sa.text("handle IS NOT NULL AND NOT is_banned AND is_listed_in_duo_search"),
    )
    op.drop_index("ix_users_handle_prefix", table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
