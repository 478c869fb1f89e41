"""Writes openapi.json. With `--check`, fails if the file differs from the application's schema."""

import argparse
import json
import sys
from pathlib import Path

from dev.settings import DevelopmentEnvironment, create_settings
from offangle.app import create_app
from offangle.core.context import Services
from offangle.core.jobs import CeleryJobQueue

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    settings = create_settings(DevelopmentEnvironment())
    app = create_app(settings, Services(job_queue=CeleryJobQueue(settings.redis_url)))
    document = json.dumps(app.openapi(), indent=2) + "\n"
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is outdated; run `npm run generate:api`")


if __name__ == "__main__":
    main()
