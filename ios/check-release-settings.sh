#!/bin/sh
# An Xcode build phase: fails a release build whose API_URL is not https.
[ "$CONFIGURATION" = "Release" ] || exit 0

cd "$SRCROOT/.." || exit 1
settings_file="${ENVFILE:-.env}"
if ! grep -Eq "^API_URL=[\"']?https://" "$settings_file"; then
  echo "error: API_URL in $settings_file must start with https://" >&2
  exit 1
fi
