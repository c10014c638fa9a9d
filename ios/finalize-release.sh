#!/bin/sh
# The last build phase of the Kvinta target. It runs before Xcode signs the app.
set -eu

if [ "$CONFIGURATION" != Release ]; then exit 0; fi

for setting_name in KVINTA_VERSION KVINTA_BUILD_NUMBER; do
  if [ -z "$(printenv "$setting_name")" ]; then
    echo "error: A release build requires $setting_name. See docs/phone-builds.md." >&2
    exit 1
  fi
done

# Only debug builds use plain HTTP, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
