const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACE_VARIANTS = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
// Controls, soft hyphens, zero-width spaces, direction marks, byte-order marks and the stand-in
// for inline images. Joiners stay: emoji sequences and Persian and Indic spelling need them.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;

/** Maps the encodings of the same visible text to one form. */
export function normalizeText(text) {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(SPACE_VARIANTS, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC');
}
