import { groupBy } from 'es-toolkit/array';

/** Returns `words` (`[{ word, lang }]`) as text: one word a line, under its language's name. */
export function formatWordList(words, getLanguageName) {
  return Object.entries(groupBy(words, ({ lang }) => lang))
    .map(([lang, group]) =>
      [getLanguageName(lang), ...group.map(({ word }) => `• ${word}`)].join('\n'),
    )
    .join('\n\n');
}
