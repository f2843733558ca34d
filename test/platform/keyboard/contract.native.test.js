// Compares the names that cross the bridge: the Kotlin source, the adapter, the fake and the feature.
import { requireOptionalNativeModule } from 'expo';
import { createFakeKeyboardModule } from '../../../dev/fakes/keyboard/createFakeKeyboardModule.js';
import { createSimulator } from '../../../dev/simulator/createSimulator.js';
import { createKeyboardAdapters } from '../../../src/platform/keyboard/createKeyboardAdapters.js';
import { serializeViewModel } from '../../../src/platform/nativeViews/serializeViewModel.js';
import {
  listJsonFields,
  listMatches,
  listReadFields,
  listWrittenFields,
  parseModuleDefinition,
  readKotlinSource,
} from '../../support/kotlinSource.js';
import { startKeyboard } from '../../support/startKeyboard.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const kotlinSource = readKotlinSource('keyboard');
const kotlinModule = parseModuleDefinition(readKotlinSource('keyboard/KeyboardModule.kt'));
const listKeys = (object) => Object.keys(object).sort();

/** Visits each state of the strip, and records the events and view models. */
async function recordSession() {
  const fakeModule = createFakeKeyboardModule(createSimulator());
  const payloads = {};
  const keyboardModule = {
    ...fakeModule,
    render: jest.fn(fakeModule.render),
    addListener: (eventName, listener) =>
      fakeModule.addListener(eventName, (payload) => listener((payloads[eventName] = payload))),
  };
  const keyboard = await startKeyboard({ overrides: { keyboardModule } });
  keyboard.typeText('thank you. '.repeat(12));
  await jest.advanceTimersByTimeAsync(1000);
  ['EN → IT', 'G', 'German', 'Plain typing', 'Translate'].forEach(keyboard.tapButton);
  keyboard.system.reportIdle();
  const { definition } = keyboard.system.getState();
  const viewModels = keyboardModule.render.mock.calls.map(([, viewModel]) => viewModel);
  // Serialization throws on an icon name that the font lacks.
  return { keyboard, payloads, ...JSON.parse(serializeViewModel({ definition, viewModels })) };
}

let recording;
beforeAll(async () => {
  jest.useFakeTimers();
  recording = await recordSession();
});
afterAll(() => jest.useRealTimers());

test('the adapter calls each Kotlin function with its parameters in order, and the fake has them all', () => {
  const functionNames = [...listKeys(kotlinModule.functions), 'addListener'].sort();
  const nativeModule = Object.fromEntries(functionNames.map((name) => [name, jest.fn()]));
  requireOptionalNativeModule.mockImplementation((name) =>
    name === kotlinModule.name ? nativeModule : null,
  );
  const { keyboardModule } = createKeyboardAdapters();
  const { system, ...fakeModule } = createFakeKeyboardModule(createSimulator());
  expect([listKeys(keyboardModule), listKeys(fakeModule)]).toEqual([functionNames, functionNames]);
  for (const [name, parameterNames] of Object.entries(kotlinModule.functions)) {
    keyboardModule[name](...parameterNames);
    expect(nativeModule[name].mock.calls).toEqual([
      parameterNames.map((text) => expect.stringContaining(text)),
    ]);
  }
});

test('the adapter is null without the native module', () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(createKeyboardAdapters()).toEqual({ keyboardModule: null });
});

test('the feature handles the declared events, whose fields equal those that Kotlin writes', async () => {
  const { keyboard, payloads } = recording;
  const status = await keyboard.services.keyboardModule.getStatus();
  expect(listKeys(payloads)).toEqual(kotlinModule.eventNames);
  expect(listMatches(kotlinSource, /Event\("(\w+)"/g)).toEqual(kotlinModule.eventNames);
  expect(listJsonFields([status, ...Object.values(payloads)])).toEqual(
    listWrittenFields(kotlinSource),
  );
});

test('Kotlin reads only fields that JavaScript sends, and reads every field of the view trees', () => {
  const { definition, viewModels } = recording;
  const { directNotice, startingNotice } = definition.dayTheme;
  const viewTrees = [directNotice, startingNotice, ...viewModels.map(({ strip }) => strip)];
  expect(listJsonFields([definition, viewModels])).toEqual(
    expect.arrayContaining(listReadFields(kotlinSource)),
  );
  expect(listReadFields(kotlinSource)).toEqual(expect.arrayContaining(listKeys(viewModels[0])));
  expect(listReadFields(readKotlinSource('views'))).toEqual(
    expect.arrayContaining(listJsonFields(viewTrees)),
  );
});

test('the definition has each variant, page and key type that Kotlin names', () => {
  const { definition, viewModels } = recording;
  const listStrings = (fileName) =>
    listMatches(readKotlinSource(`keyboard/${fileName}`), /"(\w+)"/g);
  const keys = Object.values(definition.pages).flat(2);
  const names = [
    ...listStrings('logic/Field.kt'),
    ...listStrings('logic/PageState.kt'),
    ...viewModels.flatMap(({ enterAction }) => enterAction ?? []),
    ...keys.flatMap(({ page }) => page ?? []),
  ];
  expect([...new Set(names)].sort()).toEqual(
    listKeys({ ...definition.variants, ...definition.pages }),
  );
  expect([...listStrings('logic/KeyTouchTracker.kt'), ...listStrings('FieldEditor.kt')]).toEqual(
    expect.arrayContaining(keys.map(({ type }) => type)),
  );
});

test('each stroke type that Kotlin forwards changes a draft', () => {
  const { typeText, pressKey, listTexts } = recording.keyboard;
  const strokeTypes = listMatches(
    readKotlinSource('keyboard/FieldEditor.kt'),
    /"(?!showPicker)(\w+)" ->/g,
  );
  expect(strokeTypes).toHaveLength(6);
  for (const type of strokeTypes.filter((name) => name !== 'text')) {
    typeText('abc');
    pressKey('cursorLeft');
    const previousTexts = listTexts();
    pressKey(type);
    expect(listTexts()).not.toEqual(previousTexts);
  }
});
