// Kotlin cannot be compiled without the Android SDK, so the names that cross the bridge are compared
// with its source.
import fs from 'node:fs';
import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { createBubbleAdapters } from '../../../src/platform/bubble/createBubbleAdapters.js';
import {
  listJsonFields,
  listMatches,
  listReadFields,
  listWrittenFields,
  parseModuleDefinition,
  readKotlinSource,
} from '../../support/kotlinSource.js';
import { FRENCH_TEXTS, SPANISH_TEXT, startBubble } from '../../support/startBubble.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));
jest.mock('@expo/vector-icons/Ionicons', () => ({ glyphMap: { close: 0xf24a } }));

const bubbleSource = readKotlinSource('bubble');
const definition = parseModuleDefinition(readKotlinSource('bubble/BubbleModule.kt'));

function createAdapter() {
  const nativeModule = Object.fromEntries(
    Object.keys(definition.functions).map((name) => [name, jest.fn(async () => '[]')]),
  );
  requireOptionalNativeModule.mockImplementation((name) =>
    name === definition.name ? nativeModule : null,
  );
  return { nativeModule, ...createBubbleAdapters() };
}

function readJavaScript(directory) {
  return fs
    .readdirSync(directory)
    .map((fileName) => fs.readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('\n')
    .replace(/\/\/.*|\/\*[^]*?\*\//g, '');
}

test('the adapter calls each Kotlin function with its parameter count', async () => {
  const { nativeModule, bubbleModule } = createAdapter();
  const { addListener, ...functions } = bubbleModule;
  expect(Object.keys(functions).sort()).toEqual(Object.keys(definition.functions).sort());
  for (const [name, parameterNames] of Object.entries(definition.functions)) {
    await functions[name]([], 'en');
    expect(nativeModule[name].mock.calls[0]).toHaveLength(parameterNames.length);
  }
});

test('each Coroutine lambda has an arrow, without which its overload is ambiguous', () => {
  expect(bubbleSource).not.toMatch(/Coroutine \{(?!.*->)/);
});

test('the adapter sends icons as glyphs and a hidden bubble as null', async () => {
  const { nativeModule, bubbleModule } = createAdapter();
  await bubbleModule.render({ icon: 'close' }, true);
  await bubbleModule.render(null, false);
  expect(nativeModule.render.mock.calls).toEqual([
    ['{"icon":"\uf24a"}', true],
    [null, false],
  ]);
});

test('the adapter registers the headless task that Kotlin starts', () => {
  createAdapter();
  const [taskKey] = listMatches(readKotlinSource('runtime'), /HEADLESS_TASK_KEY = "(\w+)"/g);
  expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith(taskKey, expect.any(Function));
});

test('the module is null on a platform without it', () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(createBubbleAdapters()).toEqual({ bubbleModule: null });
});

test("the fake has the adapter's functions and Kotlin's status fields", async () => {
  const { emitEvent, ...fake } = (await startBubble()).services.bubbleModule;
  expect(Object.keys(fake).sort()).toEqual(Object.keys(createAdapter().bubbleModule).sort());
  expect(listJsonFields(await fake.getStatus())).toEqual(
    listWrittenFields(readKotlinSource('bubble/BubbleModule.kt')),
  );
});

test('Kotlin declares and emits exactly the events that the controller handles', async () => {
  const { bubbleModule } = (await startBubble()).services;
  const addListener = jest.fn();
  await startBubble({ overrides: { bubbleModule: { ...bubbleModule, addListener } } });
  const handledNames = [...new Set(addListener.mock.calls.map(([name]) => name))].sort();
  expect(definition.eventNames).toEqual(handledNames);
  expect(listMatches(bubbleSource, /emitEvent\("(\w+)"/g)).toEqual(handledNames);
});

test('the overlay pipeline reads every field that Kotlin writes', () => {
  const identifiers = new Set(
    ['src/services/overlay', 'src/services/bubble'].flatMap((directory) =>
      readJavaScript(directory).match(/\w+/g),
    ),
  );
  const statusFields = listWrittenFields(readKotlinSource('bubble/BubbleModule.kt'));
  const unreadFields = listWrittenFields(bubbleSource).filter((name) => !identifiers.has(name));
  expect(unreadFields).toEqual(statusFields);
});

test('Kotlin reads exactly the fields of the view models', async () => {
  const bubble = await startBubble({ screen: { screenTexts: [...FRENCH_TEXTS, SPANISH_TEXT] } });
  const render = jest.spyOn(bubble.services.bubbleModule, 'render');
  await bubble.tapBubble();
  await bubble.pressButton('Show as a list');
  bubble.emitEvent('onLongPress');

  const layoutOnlyFields = ['blockIndex', 'isTruncated'];
  const keyboardOnlyFields = ['accentColor', 'accentIndex'];
  const readFields = listReadFields(bubbleSource + readKotlinSource('views'));
  expect([...readFields, ...layoutOnlyFields].sort()).toEqual(
    [...listJsonFields(render.mock.calls), ...keyboardOnlyFields].sort(),
  );
});

test('only the gated capture function reads nodes or pixels, and no event content is read', () => {
  const countCalls = (pattern) => bubbleSource.match(pattern)?.length ?? 0;
  const [captureBody] = /suspend fun captureScreen\(\)[^]*?\n {2}}/.exec(bubbleSource);
  expect(captureBody).toMatch(
    /check\(captureGate\.consumeTap[^]*captureScreenshot\([^]*\.readWindows\(/,
  );
  expect(countCalls(/\.readWindows\(|(?<!fun )captureScreenshot\(/g)).toBe(2);
  expect(countCalls(/\.root\b/g)).toBe(1);
  expect(bubbleSource).not.toMatch(
    /rootInActiveWindow|event\.(text|source|contentDescription)|\bLog\./,
  );
});
