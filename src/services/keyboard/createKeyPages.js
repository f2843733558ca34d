// Expands the layout JSON into positioned keys. `left` and `width` are fractions of the row.
import { sum } from 'es-toolkit/math';
import layoutData from '../../data/keyboardLayouts.json' with { type: 'json' };
import { convertToUppercase } from '../translation/text/letterCase.js';

const SPACE_ROW_WIDTHS = [0.15, 0.1, 0.1, 0.4, 0.1, 0.15];
const ALTERNATE_SLOT_COUNT = 10;

const isFunctionToken = (token) => token.length > 1;
const roundFraction = (value) => Math.round(value * 10000) / 10000;

function createFunctionKeys({ layout, spaceLabel, t }) {
  const createKey = (name, props) => ({
    type: name,
    style: 'function',
    description: t(`keyboard:keys.${name}`),
    ...props,
  });
  const createPageKey = (name, page, label) => createKey(name, { type: 'page', page, label });
  return {
    '{backspace}': createKey('backspace', { icon: 'backspace-outline' }),
    '{switch}': createKey('switch', { icon: 'globe-outline' }),
    '{space}': createKey('space', { type: 'text', text: ' ', label: spaceLabel, style: 'space' }),
    '{symbols}': createPageKey('symbols', 'symbols', '?123'),
    '{moreSymbols}': createPageKey('moreSymbols', 'moreSymbols', '=\\<'),
    '{letters}': createPageKey('letters', 'lowercase', layout.lettersLabel ?? 'ABC'),
    // These two take their appearance from the definition's `variants`.
    '{shift}': { type: 'shift' },
    '{enter}': { type: 'enter' },
  };
}

/** Characters have the width of one column, and function keys share the remainder of their row. */
function computeKeyWidths(tokens, columnCount) {
  if (tokens.includes('{space}')) return SPACE_ROW_WIDTHS;
  const functionCount = tokens.filter(isFunctionToken).length;
  const remainingWidth = 1 - (tokens.length - functionCount) / columnCount;
  return tokens.map((token) =>
    isFunctionToken(token) ? remainingWidth / functionCount : 1 / columnCount,
  );
}

/** Puts the first of `texts` above `centerX` and the others in the nearest free slots. */
function positionAlternates(texts, centerX) {
  const centerSlot = centerX * ALTERNATE_SLOT_COUNT - 0.5;
  const slots = Array.from({ length: ALTERNATE_SLOT_COUNT }, (_, slot) => slot).sort(
    (first, second) => Math.abs(first - centerSlot) - Math.abs(second - centerSlot),
  );
  return texts.map((text, index) => ({
    type: 'text',
    text,
    left: slots[index] / ALTERNATE_SLOT_COUNT,
    width: 1 / ALTERNATE_SLOT_COUNT,
  }));
}

function listAlternates(character, languageCode) {
  const alternates = [...(layoutData.alternates[character] ?? '')];
  const preferredText = layoutData.preferredAlternates[languageCode] ?? '';
  return [
    ...new Set([...alternates.filter((text) => preferredText.includes(text)), ...alternates]),
  ];
}

/** Returns the rows of keys of each page: lowercase, uppercase, symbols, moreSymbols and numbers. */
export function createKeyPages({ layoutId, languageCode, spaceLabel, t }) {
  const layout = layoutData.layouts[layoutId];
  const functionKeys = createFunctionKeys({ layout, spaceLabel, t });

  function createPage(rowTexts, convertCase = (text) => text) {
    const tokenRows = rowTexts.map((rowText) => rowText.split(' '));
    return tokenRows.map((tokens) => {
      const widths = computeKeyWidths(tokens, tokenRows[0].length);
      let right = (1 - sum(widths)) / 2;
      return tokens.map((token, index) => {
        const bounds = { left: roundFraction(right), width: roundFraction(widths[index]) };
        right += widths[index];
        if (isFunctionToken(token)) return { ...functionKeys[token], ...bounds };
        const text = convertCase(token);
        const alternateTexts = listAlternates(token, languageCode).map(convertCase);
        const alternates = positionAlternates(
          alternateTexts.filter((alternateText) => alternateText !== text),
          bounds.left + bounds.width / 2,
        );
        return { type: 'text', text, label: text, style: 'character', alternates, ...bounds };
      });
    });
  }

  const sharedPages = Object.entries(layoutData.sharedPages);
  return {
    lowercase: createPage(layout.rows),
    uppercase: createPage(layout.rows, (text) =>
      text === 'ß' ? 'ẞ' : convertToUppercase(text, languageCode),
    ),
    ...Object.fromEntries(sharedPages.map(([name, rowTexts]) => [name, createPage(rowTexts)])),
  };
}
