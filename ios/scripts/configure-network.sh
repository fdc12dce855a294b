#!/bin/sh
# An Xcode build phase. A debug build may use cleartext HTTP on the local network. A release build needs an https API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

# react-native-config resolves ENVFILE from the repository's root.
cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eq "^(export +)?API_URL *= *[\"']?https://" "$env_file"; then
  echo "error: A release build needs an https API_URL in $env_file." >&2
  exit 1
fi
