import { weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeSearchText } from '../../utils/normalizeSearchText.js';

const MIN_STEM_LENGTH = 5;
const MAX_SUFFIX_LENGTH = 2;

// Hyphens and invisible characters join, so "wifi" finds "Wi-Fi". Other punctuation separates.
function normalizePhraseText(text) {
  return normalizeSearchText(text.replace(/[\p{Pd}\p{Cf}]/gu, '').replace(/[\p{P}\p{Cc}]/gu, ' '));
}

/** Indexes both texts of each phrase, and the titles that `t` gives its category and topic. */
export function createPhraseIndex(phrases, t) {
  const getHeadingText = weakMapMemoize((category, topic) =>
    normalizePhraseText(
      `${t(`phrasebook:categories.${category}`)} ${t(`phrasebook:topics.${topic}`)}`,
    ),
  );
  return phrases.map((phrase) => {
    const text = ` ${normalizePhraseText(`${phrase.sourceText} ${phrase.translatedText ?? ''}`)} `;
    return { phrase, text, textWithHeadings: text + getHeadingText(phrase.category, phrase.topic) };
  });
}

/** Drops the ending of a long word, so that "allergy" finds "allergic" and "towels" finds "towel". */
function getStem(word) {
  // In scripts without case, a run of letters can be a whole sentence.
  if (!/\p{Ll}$/u.test(word)) return word;
  return word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH));
}

/** Returns the phrases that contain the stem of every word of `query`, the closest matches first. */
export function searchPhrases(phraseIndex, query) {
  const queryText = normalizePhraseText(query);
  if (queryText === '') return [];
  const words = [...new Set(queryText.split(' '))];
  const stems = words.map(getStem);
  const containsAll = (text, parts) => parts.every((part) => text.includes(part));
  const criteria = [[` ${queryText} `], [` ${queryText}`], words, stems];
  const computeScore = (text) => criteria.filter((parts) => containsAll(text, parts)).length;
  return phraseIndex
    .filter(({ textWithHeadings }) => containsAll(textWithHeadings, stems))
    .map(({ phrase, text }, index) => ({ phrase, index, score: computeScore(text) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ phrase }) => phrase);
}
