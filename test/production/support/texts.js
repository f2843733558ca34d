// A sentence that the pack fixture translates in both directions.
export const FRENCH_TEXT = 'Mon chien aime le jardin.';
export const ENGLISH_TEXT = 'My dog likes the garden.';

export const USER_TEXT_PATTERN = /chien|jardin|garden/i;
