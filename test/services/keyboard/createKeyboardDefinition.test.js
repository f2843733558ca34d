import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { LANGUAGES } from '../../../src/data/languages.js';
import { COLOR_SCHEMES } from '../../../src/design/tokens.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { createKeyboardDefinition } from '../../../src/services/keyboard/createKeyboardDefinition.js';
import { selectLayout } from '../../../src/services/keyboard/selectLayout.js';

extend([a11yPlugin]);
const { t } = createI18n();

const createDefinition = (languageCode, theme = 'system') =>
  createKeyboardDefinition({ languageCode, theme, t });

function listMissingCharacters(pages, text) {
  const keys = Object.values(pages).flat(2);
  const keyTexts = keys.flatMap((key) => [key, ...(key.alternates ?? [])]).map((key) => key.text);
  return [...text].filter((character) => !keyTexts.includes(character));
}

test.each([
  ['en', 'qwerty', 'abcdefghijklmnopqrstuvwxyz'],
  ['fr', 'azerty', 'àâæçéèêëîïôœùûüÿ'],
  ['de', 'qwertz', 'äöü'],
  ['cs', 'qwertz', 'áčďéěíňóřšťúůýž'],
  ['es', 'spanish', 'áéíñóúü¿¡'],
  ['pl', 'qwerty', 'ąćęłńóśźż'],
  ['tr', 'qwerty', 'çğıiöşü'],
  ['ru', 'russian', 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя'],
  ['uk', 'russian', 'ґєії'],
  ['sr', 'russian', 'ђјљњћџ'],
  ['ar', 'arabic', 'ابتثجحخدذرزسشصضطظعغفقكلمنهويءآأؤإئةى؟،'],
  ['fa', 'arabic', 'پچژگکی'],
])('%s uses %s, which types its letters in both cases', (languageCode, layoutId, letters) => {
  expect(selectLayout(languageCode)).toEqual({ layoutId, isComplete: true });
  const text = letters + letters.toLocaleUpperCase(languageCode);
  expect(listMissingCharacters(createDefinition(languageCode).pages, text)).toEqual([]);
});

test.each(['ja', 'el', 'vi'])('%s has no complete layout', (languageCode) => {
  expect(selectLayout(languageCode).isComplete).toBe(false);
});

test.each(['ar', 'fr', 'ru', 'tr'])(
  'a password field types all of printable ASCII for %s',
  (languageCode) => {
    const asciiText = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => index + 32));
    expect(listMissingCharacters(createDefinition(languageCode).directPages, asciiText)).toEqual(
      [],
    );
  },
);

test('keys and alternates of every language stay inside their row and never overlap', () => {
  const isValidRow = (keys) =>
    keys
      .toSorted((first, second) => first.left - second.left)
      .every(
        ({ left, width }, index, sorted) =>
          left >= 0 && left + width <= (sorted[index + 1]?.left ?? 1) + 0.001,
      );
  const invalidLanguages = LANGUAGES.filter(({ code }) => {
    const rows = Object.values(createDefinition(code).pages).flat();
    return ![...rows, ...rows.flat().map((key) => key.alternates ?? [])].every(isValidRow);
  });
  expect(invalidLanguages).toEqual([]);
});

test.each([
  ['de', 'u', 'ü'],
  ['es', 'u', 'ú'],
  ['it', 'e', 'è'],
])('in %s a long press on %s selects %s', (languageCode, text, expectedText) => {
  const keys = createDefinition(languageCode).pages.lowercase.flat();
  expect(keys.find((key) => key.text === text).alternates[0].text).toBe(expectedText);
});

test.each(Object.keys(COLOR_SCHEMES))(
  'every key style of the %s theme has 4.5:1 contrast',
  (theme) => {
    const { keyStyles } = createDefinition('en', theme).dayTheme;
    for (const { color, backgroundColor } of Object.values(keyStyles)) {
      expect(colord(color).contrast(backgroundColor)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
