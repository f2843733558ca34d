import { getLanguage } from '../../../data/languages.js';

const HAN = String.raw`\u3005-\u3007\u3400-\u9fff\uf900-\ufaff`;

// The letter blocks of each ISO 15924 script in the language list. Explicit ranges match several
// times faster than \p{Script=…} in an interpreter.
const SCRIPT_RANGES = {
  Latn: String.raw`a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u1e00-\u1eff`,
  Grek: String.raw`\u0370-\u03ff\u1f00-\u1fff`,
  Cyrl: String.raw`\u0400-\u052f`,
  Armn: String.raw`\u0531-\u0587`,
  Hebr: String.raw`\u0591-\u05f4`,
  Arab: String.raw`\u0620-\u065f\u066e-\u06ef\u06fa-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc`,
  Deva: String.raw`\u0900-\u0963\u0970-\u097f`,
  Beng: String.raw`\u0980-\u09ff`,
  Guru: String.raw`\u0a00-\u0a7f`,
  Gujr: String.raw`\u0a80-\u0aff`,
  Orya: String.raw`\u0b00-\u0b7f`,
  Taml: String.raw`\u0b80-\u0bff`,
  Telu: String.raw`\u0c00-\u0c7f`,
  Knda: String.raw`\u0c80-\u0cff`,
  Mlym: String.raw`\u0d00-\u0d7f`,
  Sinh: String.raw`\u0d80-\u0dff`,
  Thai: String.raw`\u0e01-\u0e3a\u0e40-\u0e4e`,
  Laoo: String.raw`\u0e80-\u0eff`,
  Tibt: String.raw`\u0f00-\u0fff`,
  Mymr: String.raw`\u1000-\u109f`,
  Geor: String.raw`\u10a0-\u10ff`,
  Ethi: String.raw`\u1200-\u139f`,
  Khmr: String.raw`\u1780-\u17ff`,
  Hani: HAN,
  Jpan: String.raw`\u3041-\u30fa\u30fc-\u30ff\uff66-\uff9f`,
  Kore: String.raw`\u1100-\u11ff\u3131-\u318e\uac00-\ud7af`,
};
const SCRIPTS = Object.keys(SCRIPT_RANGES);
const SCRIPT_RUNS = new RegExp(
  SCRIPTS.map((script) => `([${SCRIPT_RANGES[script]}]+)`).join('|'),
  'g',
);
const NON_LATIN_LETTER = /[\u0370-\u1dff\u1f00-\u1fff\u3005-\ud7af\uf900-\ufdff\ufe70-\uff9f]/;

/** The script of `languageCode`, with both Chinese scripts reported as `Hani`. */
export function getScript(languageCode) {
  return getLanguage(languageCode).script.replace(/Han[st]/, 'Hani');
}

export function canUseScript(languageCode, script) {
  return getScript(languageCode) === script || (script === 'Hani' && languageCode === 'ja');
}

export function hasNonLatinLetters(text) {
  return NON_LATIN_LETTER.test(text);
}

/** Returns `{ script, start, end }` for each run of letters of one script. */
export function findScriptRuns(text) {
  return Array.from(text.matchAll(SCRIPT_RUNS), (match) => ({
    script: SCRIPTS[match.indexOf(match[0], 1) - 1],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The runs that a model for `languageCode` cannot read. Every model knows Latin letters. */
export function findForeignScriptRuns(text, languageCode) {
  if (!hasNonLatinLetters(text)) return [];
  return findScriptRuns(text).filter(
    ({ script }) => script !== 'Latn' && !canUseScript(languageCode, script),
  );
}
