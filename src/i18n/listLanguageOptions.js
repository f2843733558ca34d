import { AUTO_LANGUAGE, LANGUAGES } from '../data/languages.js';
import { normalizeSearchText } from '../utils/normalizeSearchText.js';
import { getLanguageName } from './languageNames.js';

// English names in common use that differ from the CLDR name.
const SEARCH_ALIASES = {
  bn: 'Bengali',
  ckb: 'Sorani',
  fa: 'Farsi',
  fil: 'Tagalog',
  my: 'Myanmar',
  'zh-Hans': 'Mandarin',
  'zh-Hant': 'Mandarin',
};

/** The localized name is the first search term. */
function createOption({ code, nativeName, otherNames }, t) {
  const name = getLanguageName(code, t);
  const terms = [name, code, ...otherNames].filter(Boolean);
  return { code, name, nativeName, searchTerms: terms.map(normalizeSearchText) };
}

export function createAutoOption(t) {
  const nativeName = t('common:language.autoDescription');
  return createOption({ code: AUTO_LANGUAGE, nativeName, otherNames: [] }, t);
}

/** Returns `{ code, name, nativeName, searchTerms }` for every language, sorted by localized name. */
export function listLanguageOptions(t, interfaceLanguage) {
  const collator = new Intl.Collator(interfaceLanguage);
  return LANGUAGES.map(({ code, name, nativeName }) =>
    createOption({ code, nativeName, otherNames: [name, nativeName, SEARCH_ALIASES[code]] }, t),
  ).sort((first, second) => collator.compare(first.name, second.name));
}

/**
 * Returns the `options` that match `query`: exact matches, prefixes of the localized name, prefixes
 * of other terms, then substrings.
 */
export function searchLanguageOptions(options, query) {
  const text = normalizeSearchText(query);
  const words = text.split(' ');
  const predicates = [
    (terms) => terms.includes(text),
    ([localizedName]) => localizedName.startsWith(text),
    (terms) => terms.some((term) => term.startsWith(text)),
    (terms) => words.every((word) => terms.some((term) => term.includes(word))),
  ];
  return [
    ...new Set(
      predicates.flatMap((isMatch) => options.filter((option) => isMatch(option.searchTerms))),
    ),
  ];
}
