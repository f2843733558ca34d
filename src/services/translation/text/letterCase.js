// Turkish and Azerbaijani pair I with ı and İ with i. The locale-aware string methods would cover
// that too, but on Hermes each call crosses into Java.
const DOTLESS_I_LANGUAGES = ['tr', 'az'];
const MIN_UPPERCASE_LETTERS = 4;
const MIN_UPPERCASE_SHARE = 0.7;

export function convertToUppercase(text, languageCode) {
  return (
    DOTLESS_I_LANGUAGES.includes(languageCode) ? text.replace(/i/g, 'İ') : text
  ).toUpperCase();
}

export function convertToLowercase(text, languageCode) {
  const isDotless = DOTLESS_I_LANGUAGES.includes(languageCode);
  return (isDotless ? text.replace(/I/g, 'ı') : text).replace(/İ/g, 'i').toLowerCase();
}

const FIRST_LETTER = /^([¿¡"“„«'‘( ]*)(.)/;

function convertFirstLetter(text, convertCase, languageCode) {
  return text.replace(
    FIRST_LETTER,
    (_, prefix, letter) => prefix + convertCase(letter, languageCode),
  );
}

export function capitalizeText(text, languageCode) {
  // Georgian has uppercase code points but does not capitalize sentences.
  return languageCode === 'ka' ? text : convertFirstLetter(text, convertToUppercase, languageCode);
}

export const hasLowercase = (text) => text !== text.toUpperCase();
export const hasUppercase = (text) => text !== text.toLowerCase();

/** True for shouted or sign text. A short uppercase word alone is more likely an acronym. */
export function isUppercaseText(text) {
  if (/^.[a-z]{2}[^A-Z]*$/.test(text)) return false;
  let uppercaseCount = 0;
  let lowercaseCount = 0;
  const uppercaseWords = text.split(' ').filter((word) => {
    if (hasLowercase(word)) lowercaseCount += word.length;
    return !hasLowercase(word) && hasUppercase(word);
  });
  for (const word of uppercaseWords) uppercaseCount += word.match(/\p{Lu}/gu)?.length ?? 0;
  if (lowercaseCount > 0 && uppercaseWords.length < 3) return false;
  return (
    uppercaseCount >= MIN_UPPERCASE_LETTERS &&
    uppercaseCount >= (uppercaseCount + lowercaseCount) * MIN_UPPERCASE_SHARE &&
    !/\p{Lo}/u.test(text)
  );
}

/** Gives the first letter of `translation` the case that `sourceText` starts with. */
export function matchInitialCase(translation, sourceText, targetLang) {
  const sourceLetter = FIRST_LETTER.exec(sourceText)?.[2] ?? '';
  if (hasUppercase(sourceLetter)) return capitalizeText(translation, targetLang);
  if (!hasLowercase(sourceLetter)) return translation;
  // German nouns, English "I", acronyms and copied names keep their capital.
  const [firstWord] = translation.split(/[ ,.!?'’]/, 1);
  const isCapitalRequired =
    targetLang === 'de' ||
    (targetLang === 'en' && firstWord === 'I') ||
    hasUppercase(firstWord.replace(FIRST_LETTER, '')) ||
    sourceText.includes(firstWord);
  return isCapitalRequired
    ? translation
    : convertFirstLetter(translation, convertToLowercase, targetLang);
}
