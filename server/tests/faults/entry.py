"""The production entry with a push sender, so that messages create jobs whose results a test can read."""

import os
from pathlib import Path

from offangle import main
from offangle.app import create_app
from offangle.worker import create_worker


class FilePushSender:
    async def send_message(self, device_tokens, message):
        with Path(os.environ["PUSH_LOG_PATH"]).open("a") as push_log:  # noqa: ASYNC230
            push_log.write(f"{message.body}\n")
        return []


def create_services():
    services = main.create_services()
    services.push_sender = FilePushSender()
    return services


app = create_app(main.settings, create_services())
worker = create_worker(main.settings, create_services)
