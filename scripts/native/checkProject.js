// Asserts on the Android project that `expo prebuild` wrote to the directory in the first argument,
// and on the libraries that autolinking adds to it. Run from the repository root by check.sh.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { FONT_FAMILIES } from '../../src/design/tokens.js';

const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);
const KOTLIN_DIRECTORY = 'modules/tapglot-native/android/src/main/java';
const PATCHED_PACKAGES = [
  '@react-native-ml-kit/text-recognition',
  'expo-camera',
  'expo-speech',
  'onnxruntime-react-native',
  'react-native-zip-archive',
];

const mainDirectory = path.join(process.argv[2], 'app/src/main');
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const readText = (...segments) => readFileSync(path.join(...segments), 'utf8');
const readXml = (...segments) => xmlParser.parse(readText(...segments));
const readResource = (reference) => readXml(mainDirectory, 'res', `${reference.slice(1)}.xml`);
const readVersion = (name) => JSON.parse(readText('node_modules', name, 'package.json')).version;
const isRemoved = (element) => element.node === 'remove';
const listNames = (elements) => [...new Set(elements.map(({ name }) => name))].sort();

function runAutolinking(command) {
  const executable = 'node_modules/.bin/expo-modules-autolinking';
  return JSON.parse(execFileSync(executable, [command, '--platform', 'android', '--json']));
}

function assertClassExists(className) {
  const source = readText(KOTLIN_DIRECTORY, `${className.replaceAll('.', '/')}.kt`);
  assert.match(source, new RegExp(`^class ${className.split('.').at(-1)}\\b`, 'm'));
}

const [manifest] = readXml(mainDirectory, 'AndroidManifest.xml').manifest;
const [application] = manifest.application;
const expoLinking = runAutolinking('resolve');
const reactNativeLibraries = runAutolinking('react-native-config').dependencies;

/** By default an Expo module is linked as a prebuilt library, which ignores patches. */
function isBuiltFromSource(packageName) {
  return (
    packageName in reactNativeLibraries ||
    expoLinking.configuration.buildFromSource.includes(packageName)
  );
}

function listLibraryManifests() {
  const directories = [
    'node_modules/react-native/ReactAndroid',
    ...expoLinking.modules.flatMap(({ projects = [] }) => projects.map((item) => item.sourceDir)),
    ...Object.values(reactNativeLibraries).map(({ platforms }) => platforms.android.sourceDir),
  ].map((directory) => path.join(directory, 'src/main'));
  return directories.flatMap((directory) =>
    readdirSync(directory)
      .filter((fileName) => fileName.startsWith('AndroidManifest'))
      .flatMap((fileName) => readXml(directory, fileName).manifest),
  );
}

test('the app and its linked libraries request exactly the allowed permissions', () => {
  const blockedNames = listNames(manifest['uses-permission'].filter(isRemoved));
  const requests = [manifest, ...listLibraryManifests()].flatMap(
    (source) => source['uses-permission'] ?? [],
  );
  const mergedNames = listNames(requests).filter((name) => !blockedNames.includes(name));
  assert.deepEqual(mergedNames, ALLOWED_PERMISSIONS);
});

test('cloud backup and device transfer exclude the files, databases and preferences', () => {
  assert.equal(application.allowBackup, 'false');
  const [rules] = readResource(application.dataExtractionRules)['data-extraction-rules'];
  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules[section][0].exclude.map(({ domain }) => domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  }
});

test('a release build permits cleartext traffic to loopback only', () => {
  const [config] = readResource(application.networkSecurityConfig)['network-security-config'];
  assert.equal(config['base-config'][0].cleartextTrafficPermitted, 'false');
  const hostnames = config['domain-config'][0].domain.map((domain) => domain['#text']);
  assert.deepEqual(hostnames, ['localhost', '127.0.0.1', '::1']);
});

test("the components of ML Kit's metrics transport are removed", () => {
  const components = [...application.service, ...application.receiver].filter(isRemoved);
  assert.deepEqual(
    listNames(components).map((name) => name.split('.').at(-1)),
    [
      'TransportBackendDiscovery',
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
    ],
  );
});

for (const [permission, action] of [
  ['BIND_ACCESSIBILITY_SERVICE', 'android.accessibilityservice.AccessibilityService'],
  ['BIND_INPUT_METHOD', 'android.view.InputMethod'],
]) {
  test(`the service guarded by ${permission} has its class, action and resources`, () => {
    const service = application.service.find(
      (candidate) => candidate.permission === `android.permission.${permission}`,
    );
    assert.ok(service, `No service has permission=${permission}`);
    assertClassExists(service.name);
    assert.deepEqual(listNames(service['intent-filter'][0].action), [action]);
    const configuration = readResource(service['meta-data'][0].resource);
    const valuesDirectory = path.join(mainDirectory, 'res/values');
    const stringNames = readdirSync(valuesDirectory).flatMap((fileName) =>
      listNames(readXml(valuesDirectory, fileName).resources[0].string ?? []),
    );
    for (const [, name] of JSON.stringify([service, configuration]).matchAll(/@string\/(\w+)/g)) {
      assert.ok(stringNames.includes(name), `No string resource has name=${name}`);
    }
  });
}

test('the fonts that Kotlin draws with are embedded', () => {
  for (const family of [...Object.values(FONT_FAMILIES), 'Ionicons']) {
    assert.ok(existsSync(path.join(mainDirectory, `assets/fonts/${family}.ttf`)), family);
  }
});

test("autolinking finds the local module's three classes", () => {
  const { projects } = expoLinking.modules.find((item) => item.packageName === 'tapglot-native');
  assert.equal(projects[0].modules.length, 3);
  for (const { classifier } of projects[0].modules) assertClassExists(classifier);
});

test('expo-camera is built from source without the barcode scanner', () => {
  const properties = readText(process.argv[2], 'gradle.properties');
  assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  assert.ok(isBuiltFromSource('expo-camera'));
});

for (const packageName of PATCHED_PACKAGES) {
  test(`${packageName} is autolinked from source and has its patch applied`, () => {
    assert.ok(isBuiltFromSource(packageName));
    const patchPath = `patches/${packageName.replace('/', '+')}+${readVersion(packageName)}.patch`;
    execFileSync('git', ['apply', '--reverse', '--check', '--ignore-whitespace', patchPath]);
  });
}

test('ONNX Runtime is pinned, configurable by Gradle 9 and aligned for 16 KB pages', () => {
  const directory = 'node_modules/onnxruntime-react-native/android';
  const buildScript = readText(directory, 'build.gradle');
  const [, pinnedVersion] = /:onnxruntime-android:(.+)@aar/.exec(buildScript);
  assert.equal(pinnedVersion, readVersion('onnxruntime-react-native'));
  assert.doesNotMatch(buildScript, /VersionNumber/);
  assert.match(readText(directory, 'CMakeLists.txt'), /onnxruntimejsi .*max-page-size=16384/);
});
