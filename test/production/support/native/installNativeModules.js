import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { FONT_FAMILIES } from '../../../../src/design/tokens.js';
import { createCameraModules, textRecognitionModule } from './camera.js';
import { createFetchModule } from './fetch.js';
import { createFileSystemModules, zipArchiveModule } from './fileSystem.js';
import { createOnnxruntimeModule } from './onnxruntime.js';
import { createSpeechModules } from './speech.js';
import { createSqliteModule } from './sqlite.js';
import { createTapglotModules } from './tapglot.js';

/** A test sets `response` to change the permission, and `promptResponse` to answer its prompt. */
function createPermission() {
  const permission = {
    response: { status: 'undetermined', canAskAgain: true },
    promptResponse: { status: 'granted', canAskAgain: true },
    getResponse: async () => permission.response,
    showPrompt: jest.fn(async () => (permission.response = permission.promptResponse)),
  };
  return permission;
}

function createExpoModules({ storage, server, permissions }) {
  return {
    ...createFileSystemModules({ storage, server }),
    ...createCameraModules({ storage, permission: permissions.camera }),
    ...createSpeechModules(permissions.microphone),
    ...(Platform.OS === 'android' && createTapglotModules()),
    ExpoClipboard: { setStringAsync: jest.fn(async () => true) },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFetchModule: createFetchModule({ storage, server }),
    ExpoFontLoader: { getLoadedFonts: () => [...Object.values(FONT_FAMILIES), 'ionicons'] },
    ExpoHaptics: { impactAsync: async () => {} },
    ExpoLinking: {},
    ExpoLocalization: { getLocales: () => [{ languageTag: 'en-US-u-mu-celsius' }] },
    ExpoSharing: { shareAsync: jest.fn((uri) => fs.access(fileURLToPath(uri))) },
    ExpoSQLite: createSqliteModule(storage),
  };
}

function createReactNativeModules({ storage: { values } }) {
  return {
    Appearance: { getColorScheme: jest.fn(() => 'light'), setColorScheme() {} },
    AppState: { getConstants: () => ({ initialAppState: 'background' }), getCurrentAppState() {} },
    Onnxruntime: createOnnxruntimeModule(),
    RNCAsyncStorage: {
      multiGet: (keys, callback) =>
        setImmediate(
          callback,
          null,
          keys.map((key) => [key, values.get(key) ?? null]),
        ),
      multiSet(entries, callback) {
        for (const [key, value] of entries) values.set(key, value);
        setImmediate(callback, null);
      },
    },
    RNCNetInfo: {
      configure() {},
      getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true, details: {} })),
    },
    RNZipArchive: zipArchiveModule,
    ShareModule: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
    TextRecognition: textRecognitionModule,
  };
}

/** Registers the modules where each library's own JavaScript looks for them on a phone. */
export function installNativeModules(options) {
  const permissions = { camera: createPermission(), microphone: createPermission() };
  for (const [name, members] of Object.entries(createExpoModules({ ...options, permissions }))) {
    globalThis.expo.modules[name] = Object.assign(new globalThis.expo.NativeModule(), members);
  }
  const reactNativeModules = createReactNativeModules(options);
  for (const [name, members] of Object.entries(reactNativeModules)) {
    const value = { addListener() {}, removeListeners() {}, ...members };
    Object.defineProperty(NativeModules, name, { value });
  }
  return { permissions, modules: { ...globalThis.expo.modules, ...reactNativeModules } };
}
