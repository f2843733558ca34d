// Extracts the names that cross the JavaScript boundary from the native module's Kotlin source.
import fs from 'node:fs';
import path from 'node:path';

const KOTLIN_DIRECTORY = 'modules/tapglot-native/android/src/main/java/app/tapglot/nativemodule';
const STRING_OR_COMMENT = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[^]*?\*\//g;
const FUNCTION_DEFINITION =
  /Function(?:<.*>)?\("(\w+)"\)\s*(?:Coroutine\s*)?\{\s*((?:\w+: [\w.<>?, ]+?,?\s*)+->)?/g;

/** Returns the sorted distinct values of the first group of `pattern` in `source`. */
export function listMatches(source, pattern) {
  return [...new Set(Array.from(source.matchAll(pattern), (match) => match[1]))].sort();
}

/** Returns a file, or all files of a package such as "keyboard", without comments. */
export function readKotlinSource(relativePath) {
  const rootPath = path.join(KOTLIN_DIRECTORY, relativePath);
  const filePaths = rootPath.endsWith('.kt')
    ? [rootPath]
    : fs.readdirSync(rootPath, { recursive: true }).map((name) => path.join(rootPath, name));
  return filePaths
    .filter((filePath) => filePath.endsWith('.kt'))
    .map((filePath) => fs.readFileSync(filePath, 'utf8').replace(STRING_OR_COMMENT, '$1'))
    .join('\n');
}

/**
 * Parses the Expo module definition in `source`.
 *
 * @returns `{ name, eventNames, functions }`; `functions` maps a name to the names of the
 *   parameters that JavaScript passes.
 */
export function parseModuleDefinition(source) {
  const functionEntries = Array.from(
    source.matchAll(FUNCTION_DEFINITION),
    ([, name, parameters = '']) => [
      name,
      Array.from(parameters.matchAll(/(\w+): (?!Promise\b)/g), (match) => match[1]),
    ],
  );
  return {
    name: /\bName\("(\w+)"\)/.exec(source)[1],
    eventNames: listMatches(/\bEvents\(([^)]*)\)/.exec(source)?.[1] ?? '', /"(\w+)"/g),
    functions: Object.fromEntries(functionEntries),
  };
}

/** Lists the fields read by calls such as `getString("name")`, `optInt("name")` and `has("name")`. */
export function listReadFields(source) {
  return listMatches(source, /\b(?:(?:get|opt)\w*|isNull|has)\("(\w+)"/g);
}

/** Lists the fields written by `put("name", value)` and `"name" to value`. */
export function listWrittenFields(source) {
  return listMatches(source, /(?:\bput\w*\(|(?="\w+" to\s))"(\w+)"/g);
}

/** Lists the distinct property names at any depth of the JSON value `value`. */
export function listJsonFields(value) {
  const names = new Set();
  JSON.stringify(value, function collectName(name, child) {
    if (name && !Array.isArray(this) && child !== undefined) names.add(name);
    return child;
  });
  return [...names].sort();
}
