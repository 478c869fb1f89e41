#!/bin/sh
# Runs the voice relay with the development secret of server/dev/settings.py. Arguments are passed on to Janus.
if ! command -v janus >/dev/null; then
    echo 'janus is not on PATH, so voice rooms have no audio. See docs/voice.md.'
    exit 0
fi

config_directory=$(dirname "$0")/../server/janus
exec janus --configs-folder "$config_directory" --config "$config_directory/janus.jcfg" \
    --apisecret development-only-janus-secret "$@"
