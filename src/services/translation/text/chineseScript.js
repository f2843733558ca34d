// Conversion between Simplified and Traditional (Taiwan standard) Chinese. The converters are built
// on first use, because the one to Traditional indexes 50,000 phrases.
import { Converter } from 'opencc-js';

export const CHINESE_SCRIPT_CODES = ['zh-Hans', 'zh-Hant'];

let simplifiedConverter = null;
let traditionalConverter = null;

function convertToSimplified(text) {
  simplifiedConverter ??= Converter({ from: 'tw', to: 'cn' });
  return simplifiedConverter(text);
}

function convertToTraditional(text) {
  traditionalConverter ??= Converter({ from: 'cn', to: 'tw' });
  // The phrase dictionary is keyed in Simplified, and models mix both scripts in one sentence.
  // Everyday Traditional text writes 台, where the dictionary has the formal 臺.
  return traditionalConverter(convertToSimplified(text)).replace(/臺/g, '台');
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
