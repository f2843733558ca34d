const SINGLE_WORD = /^[\p{P}\s]*(\p{L}[\p{L}\p{M}]*(?:['’-][\p{L}\p{M}]+)*)[\p{P}\s]*$/u;

// These scripts put no space between words, so only a short run counts as one word.
const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const MAX_UNSPACED_WORD_LENGTH = 6;

/** Returns `text` without surrounding punctuation if it is one word, and otherwise null. */
export function extractSingleWord(text) {
  const word = SINGLE_WORD.exec(text.normalize('NFC'))?.[1];
  if (!word) return null;
  return UNSPACED_SCRIPT.test(word) && word.length > MAX_UNSPACED_WORD_LENGTH ? null : word;
}
