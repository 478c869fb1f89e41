"""Prints the development addresses once the API answers, so that they follow the other processes' startup output."""

import httpx

from dev.settings import DevelopmentEnvironment

# httpx doubles its delay from half a second, so these retries span about a minute.
CONNECT_RETRY_COUNT = 8

if __name__ == "__main__":
    environment = DevelopmentEnvironment()
    with httpx.Client(transport=httpx.HTTPTransport(retries=CONNECT_RETRY_COUNT), timeout=60) as client:
        client.get(f"{environment.api_url}/health").raise_for_status()
    print(f"Preview:                    {environment.preview_url}")
    print(f"Test logins and mail inbox: {environment.api_url}/dev")
