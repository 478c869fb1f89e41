async def get_page(player, **params):
    response = await player.client.get("/players", params=params)
    return response.raise_for_status().json()


def get_handles(*pages):
    return [item["handle"] for page in pages for item in page["items"]]


async def list_handles(player, **params):
    return get_handles(await get_page(player, **params))


async def list_remaining_pages(player, page, **params):
    pages = []
    while page["next_cursor"]:
        page = await get_page(player, cursor=page["next_cursor"], **params)
        pages.append(page)
    return pages
