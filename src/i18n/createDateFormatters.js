import { resolveLanguageCode } from '../data/languages.js';

/** Formats in the interface language, with the conventions of the device's region for it. */
export function createDateFormatters({ language, localeTags }) {
  const localeTag = localeTags.find((tag) => resolveLanguageCode(tag) === language) ?? language;
  function createFormatter(options) {
    const formatter = new Intl.DateTimeFormat(localeTag, options);
    return (time) => formatter.format(new Date(time));
  }
  return {
    formatTime: createFormatter({ hour: 'numeric', minute: '2-digit' }),
    formatDate: createFormatter({ year: 'numeric', month: 'long', day: 'numeric' }),
  };
}
