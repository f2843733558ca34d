/** Returns `words` (`[{ word, lang }]`) as text: one word a line, under its language's name. */
export function formatWordList(words, getLanguageName) {
  const languageCodes = [...new Set(words.map(({ lang }) => lang))];
  return languageCodes
    .map((languageCode) => {
      const lines = words
        .filter(({ lang }) => lang === languageCode)
        .map(({ word }) => `• ${word}`);
      return [getLanguageName(languageCode), ...lines].join('\n');
    })
    .join('\n\n');
}
