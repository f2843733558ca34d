import { AppError } from '../../utils/AppError.js';

/** Settles like `promise`, or rejects with a `timeout` AppError after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new AppError('timeout', `No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
