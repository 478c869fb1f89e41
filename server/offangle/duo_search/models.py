"""The indexes on `users` behind each Find Duo filter."""

from sqlalchemy import Index, and_, func

from offangle.users.models import User

IS_ELIGIBLE = and_(User.handle.is_not(None), ~User.is_banned)
IS_LISTED = and_(IS_ELIGIBLE, User.is_listed_in_duo_search)
# Under the C collation, the handles with one prefix form one range of the index.
HANDLE_SORT_KEY = func.lower(User.handle.collate("C"))

Index("ix_users_handle_prefix", HANDLE_SORT_KEY)

# A common filter value is found early in activity order. A rare one is read from its own index.
Index("ix_users_listed_activity", User.last_active_at, User.id, postgresql_where=IS_LISTED)
Index("ix_users_listed_region", User.region, User.last_active_at, User.id, postgresql_where=IS_LISTED)
Index("ix_users_listed_playstyle", User.playstyle, User.last_active_at, User.id, postgresql_where=IS_LISTED)
Index("ix_users_listed_rank", User.rank_tier, User.region, User.playstyle, postgresql_where=IS_LISTED)
# Every search would scan a pending list, which activity updates keep full.
Index(
    "ix_users_listed_languages_agents",
    User.languages,
    User.main_agents,
    postgresql_using="gin",
    postgresql_with={"fastupdate": "off"},
    postgresql_where=IS_LISTED,
)
