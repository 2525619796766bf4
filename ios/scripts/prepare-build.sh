#!/bin/sh
# An Xcode build phase; it runs after the resources and Info.plist are in the app.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  build_kind=debug
  # Only a debug build may reach Metro and a development server over plain HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  build_kind=release
fi

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/native/prepareBuild.ts ios "$build_kind" \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
