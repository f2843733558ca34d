import { MAX_INPUT_LENGTH } from '../../data/limits.js';
import { AppError } from '../../utils/AppError.js';
import { countCharacters } from '../../utils/countCharacters.js';

/** Returns an `inputTooLong` error when `text` has more than `limit` characters, otherwise null. */
export function findLengthError(text, limit = MAX_INPUT_LENGTH) {
  if (text.length <= limit || countCharacters(text) <= limit) return null;
  return new AppError('inputTooLong', `The text exceeds the limit of ${limit} characters`, {
    limit,
  });
}
