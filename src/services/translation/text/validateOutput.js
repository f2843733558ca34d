// Recognizes the failures of small translation models: empty, truncated, looping or padded output.
import { measureTextLength } from './measureTextLength.js';

const WORD_SEPARATORS = /[\s,.;:!?…"“”«»()/、。，！？¿¡]+/;
const MAX_REPEATED_WORDS = 8;
const SHORT_LABEL = /^[^\s\d,、，]{1,20}(?: [^\s\d,]{1,20})?$/;
const MAX_LENGTH_RATIO = 2.5;
const MIN_LENGTH_RATIO = 0.5;
// Short texts vary more in length than the ratios allow.
const LENGTH_TOLERANCE = 14;
// A loop within a word, or in a script without spaces.
const CHARACTER_LOOP = /([^\s\d.]{1,12}?)\1{3}/;
const DOUBLED_HAN_WORD = /^([\u3400-\u9fff]{2,})\1+([。！？]?)$/;

function splitWords(text) {
  return text.split(WORD_SEPARATORS).filter((word) => word && word !== '-');
}

/** The most consecutive copies of any word sequence. A doubled phrase counts like a tripled word. */
function measureRepetition(text) {
  const words = splitWords(text.toLowerCase());
  let maxCount = 1;
  for (let period = 1; period <= Math.min(MAX_REPEATED_WORDS, words.length / 2); period += 1) {
    let matchCount = 0;
    for (let index = period; index < words.length; index += 1) {
      matchCount = words[index] === words[index - period] ? matchCount + 1 : 0;
      if (matchCount >= period) {
        maxCount = Math.max(maxCount, Math.floor(matchCount / period) + (period > 1 ? 2 : 1));
      }
    }
  }
  return maxCount;
}

/** When `text` is one phrase several times over, returns `{ phrase, count }`, otherwise null. */
export function findRepeatedPhrase(text) {
  const words = splitWords(text.toLowerCase());
  for (let period = 1; period <= Math.min(MAX_REPEATED_WORDS, words.length / 2); period += 1) {
    if (
      words.length % period === 0 &&
      words.every((word, index) => word === words[index % period])
    ) {
      return { phrase: splitWords(text).slice(0, period).join(' '), count: words.length / period };
    }
  }
  return null;
}

/** Repairs the doubling that a one- or two-word input provokes: "Danke" to "Thanks, thanks". */
export function removeDoubling(output, input) {
  if (!SHORT_LABEL.test(input) || findRepeatedPhrase(input)) return output;
  const phrase = findRepeatedPhrase(output)?.phrase;
  return phrase
    ? phrase + /(?: ?[.!?。！？])?$/.exec(output)[0]
    : output.replace(DOUBLED_HAN_WORD, '$1$2');
}

/** Returns 'empty', 'tooLong', 'tooShort' or 'repeating' for an invalid `output`, otherwise null. */
export function findOutputFault(output, input) {
  if (!/[\p{L}\p{N}]/u.test(output)) return 'empty';
  const inputLength = measureTextLength(input);
  const outputLength = measureTextLength(output);
  if (outputLength > inputLength * MAX_LENGTH_RATIO + LENGTH_TOLERANCE) return 'tooLong';
  if (outputLength < (inputLength - LENGTH_TOLERANCE) * MIN_LENGTH_RATIO) return 'tooShort';

  // A word may legitimately appear twice, as in "nous nous levons".
  const repetition = measureRepetition(output);
  if (repetition > 2 && repetition > measureRepetition(input) + 1) return 'repeating';
  const hasLoop = output.split(' ').some((word) => word.length > 7 && CHARACTER_LOOP.test(word));
  return hasLoop && !CHARACTER_LOOP.test(input) ? 'repeating' : null;
}
