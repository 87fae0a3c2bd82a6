#!/bin/sh
# Xcode runs this before it builds the app.
set -e
cd "$SRCROOT/../../.."

if [ "$CONFIGURATION" = Release ]; then
  # Xcode's PATH lacks Node. npm is installed beside it.
  PATH="$(dirname "$NODE_BINARY"):$PATH" npm run dictionary:check-for-store
elif [ ! -f data/build/dictionary.sqlite ]; then
  echo 'error: The dictionary is not built. Run `npm run dictionary`.' >&2
  exit 1
fi
