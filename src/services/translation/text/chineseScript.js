// Conversion between Simplified and Traditional (Taiwan standard) Chinese. The converters are built
// on first use, because the one to Traditional indexes 50,000 phrases.
import { Converter } from 'opencc-js';

export const CHINESE_SCRIPT_CODES = ['zh-Hans', 'zh-Hant'];

const convertersByPair = new Map();

/** `from` and `to` are OpenCC locales: cn (Simplified), t (Traditional) or tw (Taiwan). */
function convertText(text, from, to) {
  const pair = `${from}-${to}`;
  if (!convertersByPair.has(pair)) convertersByPair.set(pair, Converter({ from, to }));
  return convertersByPair.get(pair)(text);
}

function convertToSimplified(text) {
  // The Taiwan rules would damage Simplified text, in which 著 and 么 are different words.
  if (convertText(text, 't', 'cn') === text) return text;
  return text.replace(/[^么]+/g, (part) => convertText(part, 'tw', 'cn'));
}

/** Models mix both scripts in one sentence. Characters that are already Traditional are kept. */
function convertToTraditional(text) {
  // The phrase dictionary is keyed in Simplified. Every conversion is character for character.
  const simplifiedText = convertToSimplified(text);
  const simplifiedCharacters = [...simplifiedText];
  // Everyday Traditional text writes 台, where the dictionary has the formal 臺.
  const traditionalCharacters = [...convertText(simplifiedText, 'cn', 'tw').replace(/臺/g, '台')];
  return Array.from(text, (character, index) =>
    character === simplifiedCharacters[index] ? traditionalCharacters[index] : character,
  ).join('');
}

export function isChineseScriptPair(sourceLang, targetLang) {
  return CHINESE_SCRIPT_CODES.includes(sourceLang) && CHINESE_SCRIPT_CODES.includes(targetLang);
}

/** Writes `text` in the script of `languageCode`. Other languages' text is returned unchanged. */
export function convertChineseScript(text, languageCode) {
  if (languageCode === 'zh-Hans') return convertToSimplified(text);
  return languageCode === 'zh-Hant' ? convertToTraditional(text) : text;
}

/** Returns the code for the script of Chinese `text`, or `preferredCode` when both fit. */
export function classifyChineseScript(text, preferredCode = 'zh-Hans') {
  if (convertToSimplified(text) !== text) return 'zh-Hant';
  return preferredCode === 'zh-Hant' && convertToTraditional(text) === text ? 'zh-Hant' : 'zh-Hans';
}
