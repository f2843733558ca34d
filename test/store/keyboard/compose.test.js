import fc from 'fast-check';
import { createSimulator } from '../../../dev/simulator/createSimulator.js';
import { startApplication } from '../../../src/bootstrap/startApplication.js';
import { DEBOUNCE_MS } from '../../../src/services/keyboard/createLivePreview.js';
import { AppError } from '../../../src/utils/AppError.js';
import { installSamplePack } from '../../support/adapters/packs.js';
import { createTestAdapters } from '../../support/createTestAdapters.js';
import { createHostField, startKeyboard } from '../../support/startKeyboard.js';
import { listViewNodes } from '../../support/viewTree.js';

const ENGINE_DELAY_MS = 100;

const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

/** Its engine ignores the abort signal, as a running model does, and answers "<text>". */
async function startWithSlowEngine() {
  const keyboard = await startKeyboard();
  const translateText = jest.spyOn(keyboard.services.translator, 'translateText');
  translateText.mockImplementation(async ({ text }) => {
    await new Promise((resolve) => setTimeout(resolve, ENGINE_DELAY_MS));
    return { translatedText: `<${text}>`, engine: 'device' };
  });
  return { ...keyboard, translateText };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Insert', () => {
  test('previews and commits the translation, with a space after earlier text', async () => {
    const { field, typeText, tapButton, listTexts } = await startKeyboard();
    typeText('thank you');
    await advanceTime();
    expect(listTexts()).toEqual(expect.arrayContaining(['thank you|', 'grazie', 'On-device']));
    expect(field.text).toBe('');
    tapButton('Insert');
    await advanceTime();
    typeText('See you tonight!  ');
    tapButton('Insert');
    await advanceTime(0);
    expect(field.text).toBe('grazie A stasera!');
    expect(listTexts()).toContain('|Type in English');
  });

  test('translates once per pause, and not again for a trailing space or for Insert', async () => {
    const { typeText, tapButton, translateText } = await startWithSlowEngine();
    for (const character of 'hello') {
      typeText(character);
      await advanceTime(DEBOUNCE_MS.device - 1);
    }
    await advanceTime();
    typeText(' ');
    tapButton('Insert');
    await advanceTime();
    expect(translateText.mock.calls.map(([{ text }]) => text)).toEqual(['hello']);
  });

  test('commits the current text once when the preview is stale and Insert is tapped twice', async () => {
    const { field, typeText, tapButton, listTexts } = await startWithSlowEngine();
    typeText('one');
    await advanceTime();
    typeText(' two');
    expect(listTexts()).toEqual(expect.arrayContaining(['<one>', 'Translating…']));
    tapButton('Insert');
    tapButton('Insert');
    await advanceTime();
    expect(field.text).toBe('<one two>');
  });

  test.each([
    ['another field', () => createHostField('search'), '|Type in English'],
    ['a restart with equal attributes', () => createHostField('chat'), 'secret|'],
  ])('drops a pending commit after %s', async (_title, createNextField, expectedDraft) => {
    const { field, system, typeText, tapButton, listTexts } = await startWithSlowEngine();
    const nextField = createNextField();
    typeText('secret');
    tapButton('Insert');
    system.showKeyboard(nextField);
    await advanceTime();
    expect([field.text, nextField.text]).toEqual(['', '']);
    expect(listTexts()).toContain(expectedDraft);
  });

  test('restores the draft when the field refuses the commit', async () => {
    const { services, typeText, tapButton, listTexts } = await startKeyboard();
    jest.spyOn(services.keyboardModule, 'commitText').mockResolvedValue(false);
    typeText('thank you');
    for (const buttonName of ['Insert', 'Plain typing']) {
      tapButton(buttonName);
      await advanceTime();
      expect(listTexts()).toEqual(
        expect.arrayContaining(['thank you|', "Couldn't insert. Try again."]),
      );
    }
  });

  test('any sequence of keys, inserts and mode switches delivers each letter once, in order', async () => {
    const { system, typeText, pressKey, tapButton } = await startWithSlowEngine();
    const isComposing = () => system.getState().viewModel.isComposing;
    const stepArbitrary = fc.oneof(
      fc.constantFrom('a', 'b', 'c', ' ', 'enter', 'toggle', 'reopen'),
      fc.integer({ min: 0, max: 400 }),
    );
    let fieldCount = 0;
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const field = createHostField((fieldCount += 1));
        const commands = {
          enter: () => pressKey('enter'),
          toggle: () => tapButton(isComposing() ? 'Plain typing' : 'Translate'),
          reopen: () => [system.hideKeyboard(), system.showKeyboard(field)],
        };
        system.showKeyboard(field);
        for (const step of steps) {
          if (typeof step === 'number') await advanceTime(step);
          else (commands[step] ?? typeText)(step);
        }
        if (isComposing()) commands.toggle();
        await advanceTime();
        expect(field.text.replace(/[<> ]/g, '')).toBe(
          steps.filter((step) => /^[abc]$/.test(step)).join(''),
        );
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 60 });
  });
});

describe('keys', () => {
  test("the action key inserts a draft, and only then performs the field's action", async () => {
    const { field, typeText, pressKey } = await startWithSlowEngine();
    typeText('hi');
    pressKey('enter');
    pressKey('enter');
    await advanceTime();
    expect(field).toMatchObject({ text: '<hi>', strokeTypes: [] });
    pressKey('enter');
    expect(field.strokeTypes).toEqual(['enter']);
  });

  test('an engine failure keeps the draft, which Retry translates or the action key inserts as typed', async () => {
    const { field, typeText, pressKey, tapButton, listTexts, translateText } =
      await startWithSlowEngine();
    async function failDraft(text) {
      translateText.mockRejectedValueOnce(new AppError('deviceFailed', 'Session failed'));
      typeText(text);
      pressKey('enter');
      await advanceTime();
    }
    await failDraft('hi');
    expect(listTexts()).toEqual(
      expect.arrayContaining(['hi|', "Couldn't translate this on your phone"]),
    );
    pressKey('enter');
    expect(field).toMatchObject({ text: 'hi', strokeTypes: [] });
    await failDraft('bye');
    tapButton('Retry');
    await advanceTime();
    expect(listTexts()).toContain('<bye>');
  });

  test('switching keyboards first moves the draft into the field', async () => {
    const { field, typeText, pressKey } = await startKeyboard();
    typeText('hello');
    pressKey('switch');
    expect(field).toMatchObject({ text: 'hello', strokeTypes: ['switch'] });
  });

  test('a held backspace stops at the start of the draft, and a new press reaches the field', async () => {
    const { field, typeText, pressKey } = await startKeyboard();
    typeText('ab');
    for (const isRepeat of [false, true, true, true]) pressKey('backspace', isRepeat);
    expect(field.strokeTypes).toEqual([]);
    for (const isRepeat of [false, true]) pressKey('backspace', isRepeat);
    expect(field.strokeTypes).toEqual(['backspace', 'backspace']);
  });

  test('keys typed before JavaScript starts reach the field, and typing then stays plain', async () => {
    const adapters = createTestAdapters({ simulator: createSimulator() });
    const { system } = adapters.keyboardModule;
    const field = createHostField('chat');
    system.showKeyboard(field);
    system.pressKey({ type: 'text', text: 'h' });
    await startApplication(adapters).startup;
    system.pressKey({ type: 'text', text: 'i' });
    expect(field.text).toBe('hi');
    expect(system.getState().viewModel.isComposing).toBe(false);
    system.showKeyboard(createHostField('search'));
    expect(system.getState().viewModel.isComposing).toBe(true);
  });
});

describe('strip', () => {
  test('Paste accepts any line ending, and refuses an empty or oversized clipboard', async () => {
    const { services, tapButton, listTexts } = await startKeyboard();
    async function pasteText(text) {
      await services.clipboard.copyText(text);
      tapButton('Paste');
      await advanceTime();
      return listTexts();
    }
    expect(await pasteText(' ')).toContain('Nothing to paste. Copy some text first.');
    expect(await pasteText(' Thank you\r\nSee you tonight\r')).toContain('Grazie\nA stasera');
    expect(await pasteText('a'.repeat(5000))).toEqual(
      expect.arrayContaining(['Too long. The limit is 5,000 characters.', 'Grazie\nA stasera']),
    );
  });

  test('a swap changes the layout and translates the draft again', async () => {
    const { system, typeText, tapButton, listTexts } = await startKeyboard({
      installedPacks: ['fr'],
    });
    typeText('merci');
    tapButton('EN → IT');
    tapButton('French');
    tapButton('Swap languages');
    await advanceTime();
    expect(listTexts()).toEqual(expect.arrayContaining(['FR → EN', 'thank you']));
    expect(
      system
        .getState()
        .definition.pages.lowercase[0].map(({ text }) => text)
        .join(''),
    ).toBe('azertyuiop');
  });

  test('the draft survives a visit to the app that the strip opened', async () => {
    const { field, services, simulator, system, typeText, tapButton, listTexts } =
      await startKeyboard({ installedPacks: [] });
    typeText('thank you');
    expect(listTexts()).toContain('Download Italian');
    tapButton('Allow online');
    expect(simulator.session.getState().deepLink.url).toBe('tapglot://settings/keyboard');
    system.closeField();
    await installSamplePack(services, 'it');
    system.showKeyboard(field);
    await advanceTime();
    expect(listTexts()).toContain('grazie');
  });

  test('the idle event releases the models while the app is in the background', async () => {
    const { services, simulator, system } = await startKeyboard();
    simulator.openApp('messenger');
    const releaseModels = jest.spyOn(services.translator, 'releaseModels');
    system.reportIdle();
    expect(releaseModels).toHaveBeenCalledTimes(1);
  });
});

test('the strip grows by at most 30% with the system font', async () => {
  const { system, typeText } = await startKeyboard();
  typeText('a');
  const draft = listViewNodes(system.getState().viewModel.strip).find(({ text }) => text === 'a|');
  expect(draft.maxFontSize / draft.fontSize).toBeCloseTo(1.3);
});
