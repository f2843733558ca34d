import { updateSettings } from '../../../src/store/settings/settingsSlice.js';
import { createHostField, startKeyboard } from '../../support/startKeyboard.js';

const advanceTime = () => jest.advanceTimersByTimeAsync(1000);

async function typeAndInsert({ typeText, pressKey }) {
  typeText('thank you');
  await advanceTime();
  pressKey('enter');
  await advanceTime();
}

/** Spies on every function of the adapters that can keep text. */
function spyOnStorage({ clipboard, fileSystem, history, keyValueStorage }) {
  const spies = [clipboard, fileSystem, history, keyValueStorage, console].flatMap((adapter) =>
    Object.keys(adapter)
      .filter((name) => typeof adapter[name] === 'function' && !/^(read|list|get)/.test(name))
      .map((name) => [name, jest.spyOn(adapter, name)]),
  );
  return () => spies.filter(([, spy]) => spy.mock.calls.length > 0).map(([name]) => name);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const REQUEST_CASES = ['deviceOnly', 'preferDevice', 'onlineAllowed'].flatMap((enginePref) => [
  { enginePref, keyboardOnline: false, isIncognito: false, isRequestExpected: false },
  { enginePref, keyboardOnline: true, isIncognito: true, isRequestExpected: false },
  {
    enginePref,
    keyboardOnline: true,
    isIncognito: false,
    isRequestExpected: enginePref !== 'deviceOnly',
  },
]);

test.each(REQUEST_CASES)(
  'without a pack, enginePref=$enginePref keyboardOnline=$keyboardOnline isIncognito=$isIncognito sends a request: $isRequestExpected',
  async ({ isIncognito, isRequestExpected, ...settings }) => {
    const keyboard = await startKeyboard({ installedPacks: [], isIncognito, settings });
    await typeAndInsert(keyboard);
    expect(keyboard.services.fetch.mock.calls.length > 0).toBe(isRequestExpected);
  },
);

test('an installed pack sends no request although online translation is allowed', async () => {
  const keyboard = await startKeyboard({
    settings: { enginePref: 'onlineAllowed', keyboardOnline: true },
  });
  await typeAndInsert(keyboard);
  expect(keyboard.field.text).toBe('grazie');
  expect(keyboard.services.fetch).not.toHaveBeenCalled();
});

test.each([
  [
    'the setting is turned off',
    ({ store }) => store.dispatch(updateSettings({ keyboardOnline: false })),
  ],
  ['the keyboard is hidden', ({ system }) => system.hideKeyboard()],
])('a scheduled request is not sent once %s', async (_title, interrupt) => {
  const keyboard = await startKeyboard({ installedPacks: [], settings: { keyboardOnline: true } });
  keyboard.typeText('thank you');
  interrupt(keyboard);
  await advanceTime();
  expect(keyboard.services.fetch).not.toHaveBeenCalled();
});

test.each([
  ['with default settings', {}],
  ['in an incognito field', { isIncognito: true, settings: { isKeyboardHistoryEnabled: true } }],
])('typing and Insert write nothing and leave the store unchanged %s', async (_title, options) => {
  const keyboard = await startKeyboard(options);
  await advanceTime();
  const listWrites = spyOnStorage(keyboard.services);
  const initialState = keyboard.store.getState();
  await typeAndInsert(keyboard);
  expect(keyboard.field.text).toBe('grazie');
  expect(listWrites()).toEqual([]);
  expect(keyboard.store.getState()).toBe(initialState);
});

test('with saving on, only an inserted translation is written', async () => {
  const { services, system, typeText, tapButton } = await startKeyboard({
    settings: { isKeyboardHistoryEnabled: true },
  });
  await advanceTime();
  const listWrites = spyOnStorage(services);
  typeText('hello');
  await advanceTime();
  tapButton('Plain typing');
  tapButton('Translate');
  typeText('goodbye');
  await advanceTime();
  system.showKeyboard(createHostField('search'));
  typeText('thank you');
  await advanceTime();
  expect(listWrites()).toEqual([]);

  tapButton('Insert');
  await advanceTime();
  expect(listWrites()).toEqual(['saveTranslation']);
  expect((await services.history.listTranslations({})).translations).toMatchObject([
    {
      sourceText: 'thank you',
      translatedText: 'grazie',
      targetLang: 'it',
      origin: 'keyboard',
      engine: 'device',
    },
  ]);
});

test('a failed save is shown, and the translation is still inserted', async () => {
  const keyboard = await startKeyboard({ settings: { isKeyboardHistoryEnabled: true } });
  jest
    .spyOn(keyboard.services.history, 'saveTranslation')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await typeAndInsert(keyboard);
  expect(keyboard.field.text).toBe('grazie');
  expect(keyboard.listTexts()).toContain("Couldn't save to history");
});
