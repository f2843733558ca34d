const CJK = String.raw`\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef`;

/** Han, kana and their punctuation: written without spaces, horizontally or vertically. */
export const CJK_CHARACTER = new RegExp(`[${CJK}]`);
export const LETTER_OR_DIGIT = /[a-z\d]|[\p{L}\p{N}]/u;

/** Concatenates two runs of text, with a space unless a CJK character is at the boundary. */
export function joinWords(first, second) {
  return CJK_CHARACTER.test(first.at(-1) + second[0]) ? first + second : `${first} ${second}`;
}
