import sourceTable from './sources.json' with { type: 'json' };

const T5_LANGUAGE_NAMES = { de: 'German', fr: 'French', ro: 'Romanian' };

export const SOURCE_LANGUAGE_CODES = Object.keys(sourceTable.languages);

/**
 * Returns `{ languageCode, directions: { toEnglish, fromEnglish } }`, where a direction
 * is `{ model, license, credit, targetToken? }`.
 */
export function getReleaseSource(languageCode) {
  const { toEnglish, fromEnglish } = sourceTable.languages[languageCode];
  const addCredit = (direction) => ({
    ...direction,
    credit: sourceTable.credits[direction.model.split('/')[0]],
  });
  const directions = { toEnglish: addCredit(toEnglish), fromEnglish: addCredit(fromEnglish) };
  return { languageCode, directions };
}

/** Returns the T5 substitute for development without access to OPUS-MT, or null if there is none. */
export function getDevelopmentSource(languageCode) {
  const languageName = T5_LANGUAGE_NAMES[languageCode];
  if (!languageName) return null;
  return {
    ...getReleaseSource(languageCode),
    isDevelopment: true,
    directions: {
      toEnglish: {
        model: 'google/flan-t5-base',
        prompt: `translate ${languageName} to English:`,
        license: 'Apache-2.0',
        credit: 'Development pack. FLAN-T5 by Google (Chung et al., 2022)',
      },
      fromEnglish: {
        model: 'google-t5/t5-small',
        prompt: `translate English to ${languageName}:`,
        license: 'Apache-2.0',
        credit: 'Development pack. T5 by Google (Raffel et al., 2020)',
      },
    },
  };
}

/** Returns `{ sourceModel, license, credit }` for each distinct model of the release packs. */
export function listModelCredits() {
  const credits = SOURCE_LANGUAGE_CODES.flatMap((languageCode) =>
    Object.values(getReleaseSource(languageCode).directions),
  ).map(({ model, license, credit }) => [model, { sourceModel: model, license, credit }]);
  return [...new Map(credits).values()];
}
