import { weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeSearchText } from '../../utils/normalizeSearchText.js';

// Hyphens and invisible characters join, so "wifi" finds "Wi-Fi". Other punctuation separates.
function normalizePhraseText(text) {
  return normalizeSearchText(text.replace(/[\p{Pd}\p{Cf}]/gu, '').replace(/\p{P}/gu, ' '));
}

/** @param getHeadings Returns the titles of `(category, topic)`, which are searched too. */
export function createPhraseIndex(phrases, getHeadings) {
  const getHeadingText = weakMapMemoize((category, topic) =>
    normalizePhraseText(getHeadings(category, topic)),
  );
  return phrases.map((phrase) => {
    const text = ` ${normalizePhraseText(`${phrase.sourceText} ${phrase.translatedText ?? ''}`)} `;
    return { phrase, text, textWithHeadings: text + getHeadingText(phrase.category, phrase.topic) };
  });
}

/** Returns the phrases that contain every word of `query`, the closest matches first. */
export function searchPhrases(phraseIndex, query) {
  const queryText = normalizePhraseText(query);
  if (queryText === '') return [];
  const words = [...new Set(queryText.split(' '))];
  const containsWords = (text) => words.every((word) => text.includes(word));
  const computeScore = (text) =>
    text.includes(` ${queryText} `) + text.includes(` ${queryText}`) + containsWords(text);
  return phraseIndex
    .filter(({ textWithHeadings }) => containsWords(textWithHeadings))
    .map(({ phrase, text }, index) => ({ phrase, index, score: computeScore(text) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ phrase }) => phrase);
}
