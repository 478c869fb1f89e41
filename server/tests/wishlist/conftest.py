from tests.store.conftest import account, clock, provider

__all__ = ["account", "clock", "provider"]
