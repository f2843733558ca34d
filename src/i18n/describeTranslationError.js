import { getLanguage } from '../data/languages.js';
import { formatLanguageList, getLanguageName } from './languageNames.js';

/** Returns the packs that would resolve `error`: none if a missing language has no pack. */
export function getDownloadableLanguageCodes(error) {
  const languageCodes = error.details?.languageCodes ?? [];
  return languageCodes.every((code) => getLanguage(code).offlineAvailable) ? languageCodes : [];
}

function describeMissingPacks(languageCodes, t) {
  if (languageCodes.length === 0) return t('common:errors.anyPackMissing');
  const onlineOnlyCodes = languageCodes.filter((code) => !getLanguage(code).offlineAvailable);
  const [key, codes] =
    onlineOnlyCodes.length > 0
      ? ['needsInternet', onlineOnlyCodes]
      : ['packMissing', languageCodes];
  return t(`common:errors.${key}`, { count: codes.length, language: formatLanguageList(codes, t) });
}

/** Returns the one-line message that users see for a translator error. */
export function describeTranslationError({ code, details }, t) {
  switch (code) {
    case 'packMissing':
      return describeMissingPacks(details.languageCodes, t);
    case 'sameLanguage':
    case 'languageUnsupported':
      return t(`common:errors.${code}`, { language: getLanguageName(details.languageCode, t) });
    default:
      return t([`common:errors.${code}`, 'common:errors.unexpected'], { limit: details?.limit });
  }
}
