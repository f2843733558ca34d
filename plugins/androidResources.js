const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');
const DEFAULT_LANGUAGE = 'en';

/** Returns `{ languageCode, qualifier, strings }` for `namespace` in each interface language. */
function readLocales(namespace) {
  return fs.readdirSync(LOCALES_DIRECTORY, { withFileTypes: true }).flatMap((entry) => {
    if (!entry.isDirectory()) return [];
    const languageCode = entry.name;
    const filePath = path.join(LOCALES_DIRECTORY, languageCode, `${namespace}.json`);
    return {
      languageCode,
      qualifier: languageCode === DEFAULT_LANGUAGE ? '' : `-b+${languageCode.replace('-', '+')}`,
      strings: JSON.parse(fs.readFileSync(filePath, 'utf8')),
    };
  });
}

/** Writes `files`: strings or xml2js documents, keyed by their path below android/app/src. */
function withAndroidFiles(config, files) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const [relativePath, contents] of Object.entries(files)) {
        const { platformProjectRoot } = modConfig.modRequest;
        const filePath = path.join(platformProjectRoot, 'app/src', relativePath);
        fs.mkdirSync(path.dirname(filePath), { recursive: true });
        fs.writeFileSync(filePath, typeof contents === 'string' ? contents : XML.format(contents));
      }
      return modConfig;
    },
  ]);
}

/** Writes `selectStrings(strings)`, texts by resource name, for each language of `namespace`. */
function withLocalizedStrings(config, namespace, selectStrings) {
  const files = readLocales(namespace).map(({ qualifier, strings }) => {
    const items = Object.entries(selectStrings(strings)).map(([name, text]) => ({
      $: { name },
      _: text,
    }));
    return [`main/res/values${qualifier}/${namespace}.xml`, { resources: { string: items } }];
  });
  return withAndroidFiles(config, Object.fromEntries(files));
}

/** Calls `editApplication` with the manifest's `<application>` element. */
function withApplicationElement(config, editApplication) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    editApplication(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults));
    return modConfig;
  });
}

/** Adds `element` as a `<tagName>` of the application, replacing one with the same name. */
function withManifestComponent(config, tagName, element) {
  return withApplicationElement(config, (application) => {
    const otherElements = (application[tagName] ?? []).filter(
      (other) => other.$['android:name'] !== element.$['android:name'],
    );
    application[tagName] = [...otherElements, element];
  });
}

module.exports = {
  readLocales,
  withAndroidFiles,
  withApplicationElement,
  withLocalizedStrings,
  withManifestComponent,
};
