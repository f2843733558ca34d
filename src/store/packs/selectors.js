const INCLUDED_LANGUAGE_CODES = ['en'];

export const selectReadyLanguageCodes = () => INCLUDED_LANGUAGE_CODES;
