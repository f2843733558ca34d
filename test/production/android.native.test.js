// One session on a fresh Android install. Each test continues where the previous one ended.
import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { FILE_RETENTION_MS } from '../../src/services/sharing/createSharing.js';
import manifest from '../fixtures/pack/1.0/manifest.json' with { type: 'json' };
import {
  chooseLanguage,
  findControl,
  findFields,
  findText,
  listUnvisitedRoutes,
  openActivity,
  openTab,
  pressControl,
  speakEnglish,
  startCamera,
  typeText,
  visitSettingsScreens,
} from './support/activity.js';
import { DEFINITION, ONLINE_TRANSLATION, SERVER_URL } from './support/createServer.js';
import { compilePatterns, hasHermesCompiler, recordPatterns } from './support/hermesPatterns.js';
import { pressNativeControl, SESSION_ID, typeDraft } from './support/otherApps.js';
import { startPhone } from './support/startPhone.js';
import { ENGLISH_TEXT, FRENCH_TEXT, USER_TEXT_PATTERN } from './support/texts.js';

const constructedPatterns = recordPatterns();
let phone;

beforeAll(() => {
  phone = startPhone();
  openActivity(phone);
});

afterEach(() => {
  expect(phone.consoleLines.splice(0)).toEqual([]);
  expect(phone.reportException).not.toHaveBeenCalled();
});

afterAll(() => {
  screen.unmount();
  return phone.stop();
});

async function expectServersLink(message) {
  await findText(message);
  await pressControl('Server settings');
  await findControl('Servers', 'heading');
  await pressControl('Back');
}

/** The pack builder imports onnxruntime-node, which must not register itself with the app's runtime. */
function createCipherPack() {
  let pack;
  jest.isolateModules(() => {
    pack = require('../support/models/modelFiles.js').createCipherPack();
  });
  return pack;
}

function leaveAndReturn() {
  phone.setAppState('background');
  phone.setAppState('active');
}

test('onboarding leads to Translate without loading ONNX Runtime', async () => {
  await chooseLanguage('Translate to', 'French');
  const titles = [/^Keep your words/, /^Set up the bubble/, /^Reply in their/, /^Menus, signs/];
  for (const title of titles) {
    await pressControl('Continue');
    await findText(title);
  }
  await pressControl('Start translating');
  await findText('Translate any screen');
  expect(phone.modules.Onnxruntime.install).not.toHaveBeenCalled();
});

describe('with no server address', () => {
  afterEach(() => expect(phone.server.requestUrls).toEqual([]));

  test('Translate, the dictionary and the pack list link to Servers', async () => {
    await typeText('Text to translate', ENGLISH_TEXT);
    await pressControl('Translate');
    await expectServersLink('No translation server is set');
    await pressControl('Dictionary');
    await expectServersLink('No dictionary server is set');
    await pressControl('Back');
    await pressControl('Settings');
    await pressControl('Offline packs');
    await expectServersLink('No pack server is set');
    await pressControl('Back');
    await pressControl('Back');
  });

  test('the camera, a photo and a conversation link to Servers', async () => {
    await openTab('Camera');
    await pressControl('Allow camera');
    await startCamera();
    await expectServersLink('No translation server is set');
    await pressControl('Gallery');
    await findControl('Photo', 'heading');
    await expectServersLink('No translation server is set');
    await pressControl('Back');
    await openTab('Conversation');
    await pressControl('Allow microphone');
    await speakEnglish();
    await expectServersLink('No translation server is set');
  });

  test('a phrasebook language that is not built in links to Servers', async () => {
    await openTab('Phrasebook');
    await chooseLanguage('Translate to', 'Estonian');
    await pressControl(/^Emergency/);
    await expectServersLink('No translation server is set');
    await pressControl('Back');
  });

  test('the bubble and the keyboard open Servers through a deep link', async () => {
    const { TapglotBubble, TapglotKeyboard } = phone.modules;
    await openTab('Translate');
    await pressControl(/^Translate any screen/, 'switch');
    await pressControl('Agree and continue');
    await findText('On. Tap the bubble in any app.');
    phone.setAppState('background');

    TapglotBubble.emit('onTap', {});
    await pressNativeControl(TapglotBubble, 'Server settings');
    await typeDraft(TapglotKeyboard, ENGLISH_TEXT);
    await pressNativeControl(TapglotKeyboard, 'Download French');
    TapglotKeyboard.emit('onSessionEnd', { sessionId: SESSION_ID });

    phone.openDeepLink(TapglotBubble.openDeepLink.mock.lastCall[0]);
    await findControl('Servers', 'heading');
    await pressControl('Back');
    phone.openDeepLink(TapglotKeyboard.openLink.mock.lastCall[0]);
    await expectServersLink('No pack server is set');
    await pressControl('Back');
  });
});

describe('with server addresses', () => {
  async function saveAddresses(fieldIndexes) {
    const fields = await findFields('Address');
    for (const index of fieldIndexes) fireEvent.changeText(fields[index], 'Server.invalid/');
    await pressControl('Save');
    await pressControl('Back');
  }

  test('translates online, and looks up a word and plays its recording', async () => {
    await pressControl('Server settings');
    await saveAddresses([0, 1]);
    await pressControl('Translate');
    await findText(ONLINE_TRANSLATION);
    await pressControl('Dictionary');
    await chooseLanguage('Dictionary language', 'English');
    fireEvent(await typeText('Type a word', 'garden'), 'submitEditing');
    await findText(DEFINITION);
    await pressControl('Listen');
    const { playedUris } = phone.modules.ExpoAudio;
    await waitFor(() => expect(playedUris).toEqual([`${SERVER_URL}/garden.mp3`]));
    await pressControl('Back');
  });

  test('installs the pack that the keyboard requested, deletes it and downloads it again', async () => {
    await pressControl('Settings');
    await pressControl('Offline packs');
    await pressControl('Server settings');
    await saveAddresses([2]);
    await pressControl('Delete French');
    await pressControl('Delete');
    await findText('French deleted');
    expect(phone.storage.listFiles('files/packs')).toEqual([]);

    await pressControl('Download French');
    await findControl('Delete French');
    const filePaths = phone.storage.listFiles('files/packs');
    expect(filePaths).toEqual(phone.storage.listFiles(`files/packs/fr/${manifest.version}`));
    await pressControl('Back');
    await pressControl('Back');
  });
});

describe('with a pack', () => {
  beforeAll(() => phone.server.requestUrls.splice(0));
  afterEach(() => expect(phone.server.requestUrls).toEqual([]));

  test('translates on the device, then speaks, copies and enlarges the result', async () => {
    const { ExpoClipboard, ExpoSpeech } = phone.modules;
    await pressControl('Translate');
    await findText(FRENCH_TEXT);
    await findText('On-device');
    await pressControl('Listen');
    await pressControl('Copy');
    await findText('Copied');
    await pressControl('Show full screen');
    await pressControl('Close');
    expect(ExpoClipboard.setStringAsync.mock.lastCall[0]).toBe(FRENCH_TEXT);
    const voiceOptions = expect.objectContaining({ language: 'fr', voice: 'fr-fr-local' });
    expect(ExpoSpeech.speak).toHaveBeenCalledWith(expect.any(String), FRENCH_TEXT, voiceOptions);
  });

  test('translates the live camera and a frozen frame', async () => {
    await openTab('Camera');
    await startCamera();
    await findText(ENGLISH_TEXT);
    await pressControl('Freeze');
    await findControl('Show original', 'switch');
    await pressControl('Save');
    await findText('Saved to history');
    await pressControl('Back');
  });

  test('translates and speaks a conversation turn', async () => {
    const { speak } = phone.modules.ExpoSpeech;
    await openTab('Conversation');
    speak.mockClear();
    await speakEnglish();
    await findText(FRENCH_TEXT);
    await waitFor(() => expect(speak.mock.lastCall[1]).toBe(FRENCH_TEXT));
  });

  test('opens a history item, and exports the history as text and as a file', async () => {
    const { ExpoSharing, ShareModule } = phone.modules;
    await openTab('History');
    await pressControl(ONLINE_TRANSLATION);
    await findControl('Translate again');
    await pressControl('Back');
    await pressControl('Export');
    await pressControl('Share as text');
    await waitFor(() => expect(ShareModule.share.mock.lastCall[0].message).toContain(FRENCH_TEXT));
    await pressControl('Export');
    await pressControl('CSV file');
    await waitFor(() => expect(ExpoSharing.shareAsync).toHaveBeenCalled());
    const [exportPath] = phone.storage.listFiles('cache/exports');
    expect(ExpoSharing.shareAsync.mock.lastCall[0]).toBe(phone.storage.getUri(exportPath));
    expect(phone.storage.readText(exportPath)).toContain(`"${ONLINE_TRANSLATION}"`);
  });
});

test('updates the pack to a compiled int8 transformer and translates with it', async () => {
  phone.server.publishPack(await createCipherPack());
  await openTab('Translate');
  await pressControl('Settings');
  await pressControl('Offline packs');
  await pressControl('Update French');
  const { packManager } = phone.application.services;
  await waitFor(() => expect(packManager.getInstalledPack('fr').version).toBe('cipher'));
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Translate');
  await findText('Ml qbt yvxrf gur tneqra.');
});

test('has opened every screen', async () => {
  await pressControl('Settings');
  await visitSettingsScreens();
  await pressControl('Back');
  expect(listUnvisitedRoutes()).toEqual([]);
});

test('keeps no temporary file, and user text only in the database', async () => {
  const { storage } = phone;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + FILE_RETENTION_MS);
  leaveAndReturn();
  await waitFor(() => expect(storage.listFiles('cache/exports')).toEqual([]));
  clock.mockRestore();

  const otherFiles = storage.listFiles().filter((path) => !path.startsWith('files/packs/fr/'));
  expect(otherFiles).toEqual(['cache/ExponentAsset.ftz', 'files/SQLite/tapglot.db']);
  expect([...storage.values.values()].join()).not.toMatch(USER_TEXT_PATTERN);
});

test('prompts again when a one-time permission has expired, but not after a refusal', async () => {
  const { camera } = phone.permissions;
  camera.response = { status: 'denied', canAskAgain: true };
  camera.promptResponse = camera.response;
  leaveAndReturn();
  await openTab('Camera');
  await pressControl('Allow camera');
  await findControl('Open settings');
  expect(await phone.application.services.permissions.camera.getStatus()).toBe('denied');
});

test('reads the night mode and the connection again on returning to the foreground', async () => {
  const { Appearance, RNCNetInfo } = phone.modules;
  Appearance.getColorScheme.mockReturnValue('dark');
  RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  leaveAndReturn();
  await findText(/^Offline\./);
  expect(phone.application.store.getState().device.colorScheme).toBe('dark');
});

(hasHermesCompiler ? test : test.skip)('constructs only regexes that Hermes accepts', () => {
  expect(compilePatterns(['/\\p{RGI_Emoji}/u']).stderr).toContain('Invalid regular expression');
  expect([...constructedPatterns]).toContainEqual(expect.stringContaining('\\p{'));
  expect(compilePatterns(constructedPatterns)).toEqual({ status: 0, stderr: '' });
});
