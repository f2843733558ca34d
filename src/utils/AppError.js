/**
 * A failure that the interface can explain. `code` selects the localized string and `details`
 * holds its parameters. `message` is technical and never contains user text.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function isAbortError(error) {
  return error?.code === 'aborted';
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AppError('aborted', 'The operation was aborted by its signal');
}
