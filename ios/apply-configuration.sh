#!/bin/bash
# Xcode build phase. A debug build may use HTTP on the local network; any other must be ready to ship.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  "$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseConfig.mjs"
fi
