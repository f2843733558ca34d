#!/usr/bin/env bash
# Checks the native code without the Android SDK. Needs ktlint and kotlinc on PATH.
# Usage: check.sh [lint] [logic] [project]   (default: all three)
set -euo pipefail
cd "$(dirname "$0")/../.."

temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

require_command() {
  if ! command -v "$1" >/dev/null; then
    echo "$1 is not on PATH. See docs/android.md." >&2
    exit 127
  fi
}

check_lint() {
  require_command ktlint
  ktlint --relative 'modules/*/android/src/**/*.kt' 'scripts/native/*.kt'
}

check_logic() {
  require_command kotlinc
  local kotlin_home test_library source_files=()
  kotlin_home=$(dirname "$(realpath "$(command -v kotlinc)")")/..
  test_library=$(find "$kotlin_home" -name kotlin-test.jar -print -quit)
  while IFS= read -r file; do source_files+=("$file"); done < <(find modules -path '*/src/*/logic/*.kt')
  kotlinc -Werror -classpath "$test_library" -d "$temporary_directory/classes" \
    scripts/native/TestRunner.kt "${source_files[@]}"
  kotlin -classpath "$test_library:$temporary_directory/classes" TestRunnerKt "$temporary_directory/classes"
}

check_project() {
  # Prebuild runs in a copy, because it writes android/ and may rewrite package.json.
  local project_directory=$temporary_directory/project
  mkdir "$project_directory"
  cp app.json package.json "$project_directory"
  ln -s "$PWD"/{assets,modules,node_modules,plugins} "$project_directory"
  CI=1 EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 \
    node_modules/.bin/expo prebuild "$project_directory" --platform android --no-install
  node --test-reporter=spec scripts/native/checkProject.js "$project_directory/android"
}

[ $# -gt 0 ] || set -- lint logic project
for check_name; do
  case $check_name in
    lint | logic | project) echo "== $check_name" && "check_$check_name" ;;
    *) echo "Unknown check_name=$check_name; expected lint, logic or project." >&2 && exit 2 ;;
  esac
done
