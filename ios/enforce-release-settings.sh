#!/bin/sh
# An Xcode build phase. API_URL and PASSKEY_DOMAIN come from .env through Config.xcconfig.
set -e

if [ "$CONFIGURATION" = Debug ]; then
    exit 0
fi

case "$API_URL" in
    https://?*) ;;
    *)
        echo "error: A release build requires an https API_URL in .env, but API_URL='$API_URL'" >&2
        exit 1
        ;;
esac

if [ -z "$PASSKEY_DOMAIN" ]; then
    echo "error: A release build requires PASSKEY_DOMAIN in .env" >&2
    exit 1
fi

# Info.plist allows cleartext HTTP on the local network for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
