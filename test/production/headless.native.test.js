// Android starts the process for the bubble or the keyboard, on the data that release 1.0 stored.
import { AppRegistry } from 'react-native';
import storedData from '../fixtures/database/1.0.json' with { type: 'json' };
import manifest from '../fixtures/pack/1.0/manifest.json' with { type: 'json' };
import settingsRecord from '../fixtures/settings/1.0.json' with { type: 'json' };
import { readKotlinSource } from '../support/kotlinSource.js';
import { waitUntil } from '../support/waitUntil.js';
import { SESSION_ID, typeDraft, waitForViewModel } from './support/otherApps.js';
import { startPhone } from './support/startPhone.js';
import { ENGLISH_TEXT, FRENCH_TEXT, USER_TEXT_PATTERN } from './support/texts.js';

jest.mock('../../App.js', () => {
  throw new Error('App.js must not load while no Activity exists');
});

let phone;
let application;

beforeAll(async () => {
  // With no Activity, timers and animation frames run only while Kotlin holds a headless task.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  phone = startPhone((storage) => {
    storage.values.set('tapglot.settings', JSON.stringify(settingsRecord));
    storage.copyFixture('database/1.0.db', 'files/SQLite/tapglot.db');
    storage.copyFixture('pack/1.0', `files/packs/fr/${manifest.version}`);
    storage.writeFile('cache/exports/1700000000000-id/history.csv', FRENCH_TEXT);
    for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
      storage.writeFile(`cache/${name}/interrupted.jpg`, '');
    }
  });
  application = phone.application;
  await application.startup;
});

afterEach(() => {
  expect(phone.consoleLines).toEqual([]);
  expect(phone.server.requestUrls).toEqual([]);
});

afterAll(() => phone.stop());

test('opens the settings, the pack and the database of release 1.0 whole', async () => {
  const { services, store } = application;
  expect(store.getState().settings).toMatchObject(settingsRecord.settings);
  expect(services.packManager.getInstalledPack('fr').manifest).toEqual(manifest);
  const { translations } = await services.history.listTranslations();
  expect(translations).toEqual(storedData.translations);
});

test('deletes the exports and images that a terminated process left', () => {
  expect(phone.storage.listFiles('cache').filter((path) => !path.endsWith('.ftz'))).toEqual([]);
});

test('registers the task that Kotlin starts, and does not bind the speech engine', () => {
  const [[taskKey]] = AppRegistry.registerHeadlessTask.mock.calls;
  expect(readKotlinSource('runtime')).toContain(`"${taskKey}"`);
  expect(phone.modules.ExpoSpeech.getVoices).not.toHaveBeenCalled();
});

test('omits regional preferences from the locale tags', () => {
  expect(application.services.device.getLocaleTags()).toEqual(['en-US']);
});

test('a bubble tap draws the translation, stores nothing, and releases the model when idle', async () => {
  const { TapglotBubble, Onnxruntime } = phone.modules;
  const listBoxes = () => JSON.parse(TapglotBubble.render.mock.lastCall[0]).boxes;

  TapglotBubble.emit('onTap', {});
  await waitForViewModel(TapglotBubble, 'Hide translation');
  expect(listBoxes().map(({ lines }) => lines.join(' '))).toEqual([ENGLISH_TEXT]);
  expect(Onnxruntime.openSessions.size).toBe(1);

  TapglotBubble.emit('onTap', {});
  await waitForViewModel(TapglotBubble, 'Translate this screen');
  expect(listBoxes()).toEqual([]);
  expect(TapglotBubble.releaseCapture).toHaveBeenCalled();
  expect(phone.storage.readText('files/SQLite/tapglot.db')).not.toContain(FRENCH_TEXT);

  TapglotBubble.emit('onIdle', {});
  await waitUntil(() => Onnxruntime.openSessions.size === 0);
});

test("the keyboard's Insert commits the translation and saves it", async () => {
  const { TapglotKeyboard } = phone.modules;
  // An open keyboard holds the headless task.
  jest.useRealTimers();
  await typeDraft(TapglotKeyboard, ENGLISH_TEXT);
  await waitForViewModel(TapglotKeyboard, FRENCH_TEXT);

  const action = JSON.stringify({ type: 'insertTranslation' });
  TapglotKeyboard.emit('onAction', { sessionId: SESSION_ID, action });
  await waitUntil(() => phone.storage.readText('files/SQLite/tapglot.db').includes(FRENCH_TEXT));
  expect(TapglotKeyboard.commitText.mock.calls).toEqual([
    [SESSION_ID, FRENCH_TEXT, expect.any(String)],
  ]);
});

test('records uncaught errors and unhandled rejections without their messages', async () => {
  const [[{ allRejections, onUnhandled }]] =
    globalThis.HermesInternal.enablePromiseRejectionTracker.mock.calls;
  expect(allRejections).toBe(true);
  onUnhandled(0, new RangeError(ENGLISH_TEXT));
  ErrorUtils.reportFatalError(new SyntaxError(`Unexpected token\n${FRENCH_TEXT}`));
  await waitUntil(() => phone.reportException.mock.calls.length > 0);

  // The default handler ends the process, so the log must be complete by now.
  const crashLog = phone.storage.values.get('tapglot.crashReports');
  const { reports } = JSON.parse(crashLog);
  expect(reports.map(({ errorName }) => errorName)).toEqual(['SyntaxError', 'RangeError']);
  expect(crashLog).not.toMatch(USER_TEXT_PATTERN);

  expect(phone.reportException.mock.calls).toEqual([[expect.any(Error), true]]);
  const [{ name, message, stack }] = phone.reportException.mock.lastCall;
  expect(name).toBe('SyntaxError');
  expect(stack).toContain('headless.native.test.js');
  expect(message + stack).not.toMatch(USER_TEXT_PATTERN);
});
