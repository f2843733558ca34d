const { createInstance } = require('i18next');
const iconGlyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const {
  createKeyboardDefinition,
} = require('../src/services/keyboard/createKeyboardDefinition.js');
const {
  readLocales,
  withAndroidFiles,
  withLocalizedStrings,
  withManifestComponent,
} = require('./androidResources.js');

const SERVICE = {
  $: {
    'android:name': 'app.tapglot.nativemodule.keyboard.KeyboardService',
    'android:label': '@string/keyboard_label',
    'android:permission': 'android.permission.BIND_INPUT_METHOD',
    'android:exported': 'true',
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.view.InputMethod' } }] }],
  'meta-data': [
    { $: { 'android:name': 'android.view.im', 'android:resource': '@xml/input_method' } },
    // The library module cannot reference the app's R class.
    {
      $: {
        'android:name': 'app.tapglot.keyboard.definition',
        'android:resource': '@raw/keyboard_definition',
      },
    },
  ],
};

const INPUT_METHOD = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'android:supportsSwitchingToNextInputMethod': 'true',
  },
};

function serializeDefaultDefinition({ languageCode, strings }) {
  const i18n = createInstance();
  i18n.init({
    lng: languageCode,
    resources: { [languageCode]: { keyboard: strings } },
    initAsync: false,
  });
  const definition = createKeyboardDefinition({ languageCode, theme: 'system', t: i18n.t });
  return JSON.stringify(definition, (name, value) =>
    name === 'icon' ? String.fromCodePoint(iconGlyphs[value]) : value,
  );
}

/** Declares the input method and bundles, per language, the keys it shows before JavaScript runs. */
module.exports = function withKeyboardService(config) {
  const definitionFiles = readLocales('keyboard').map((locale) => [
    `main/res/raw${locale.qualifier}/keyboard_definition.json`,
    serializeDefaultDefinition(locale),
  ]);
  config = withAndroidFiles(config, {
    'main/res/xml/input_method.xml': { 'input-method': INPUT_METHOD },
    ...Object.fromEntries(definitionFiles),
  });
  config = withLocalizedStrings(config, 'keyboard', ({ service }) => ({
    keyboard_label: service.label,
  }));
  return withManifestComponent(config, 'service', SERVICE);
};
