import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit


class RedisProxy:
    """A loopback TCP proxy in front of the test's Redis. It causes outages that affect only its own clients."""

    def __init__(self, redis_url):
        self.target = urlsplit(redis_url)
        self.url = None
        self._is_available = True
        self._writers = set()

    def disconnect(self):
        self._is_available = False
        for writer in self._writers:
            writer.close()

    def restore(self):
        self._is_available = True

    async def serve_client(self, client_reader, client_writer):
        redis_reader, redis_writer = await asyncio.open_connection(self.target.hostname, self.target.port or 6379)
        self._writers |= {client_writer, redis_writer}
        if not self._is_available:
            self.disconnect()
        await asyncio.gather(copy_bytes(client_reader, redis_writer), copy_bytes(redis_reader, client_writer))
        self._writers -= {client_writer, redis_writer}


async def copy_bytes(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()


@asynccontextmanager
async def run_redis_proxy(redis_url):
    proxy = RedisProxy(redis_url)
    async with await asyncio.start_server(proxy.serve_client, "127.0.0.1", 0) as server:
        proxy.url = proxy.target._replace(netloc=f"127.0.0.1:{server.sockets[0].getsockname()[1]}").geturl()
        try:
            yield proxy
        finally:
            proxy.disconnect()
