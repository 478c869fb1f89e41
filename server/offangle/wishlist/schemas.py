from pydantic import Field

from offangle.core.schemas import Schema
from offangle.provider.storefront import CatalogItem
from offangle.store.schemas import ItemAppearanceRead


class StoreItemRead(Schema):
    item: CatalogItem
    appearance: ItemAppearanceRead | None = Field(
        description="In the store of `account_id`. Null without that parameter, or if the item was never seen there."
    )


class WishlistRead(Schema):
    items: list[StoreItemRead] = Field(description="The whole wishlist, newest first.")
    item_limit: int
