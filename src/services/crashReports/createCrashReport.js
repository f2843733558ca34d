const IDENTIFIER = /^[A-Za-z_]\w{0,59}$/;
const STACK_FRAME = /^\s*at (?:(?:async |new )?([\w$.<>?]+) \()?.*:(\d+):(\d+)\)?$/;
const MAX_FRAME_COUNT = 20;

const readIdentifier = (value) =>
  typeof value === 'string' && IDENTIFIER.test(value) ? value : null;

function extractFrames({ stack = '', message }) {
  // The stack starts with the message, whose lines could resemble frames.
  return stack
    .split('\n')
    .slice(String(message).split('\n').length)
    .map((line) => STACK_FRAME.exec(line))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', line, column]) => `${functionName} (${line}:${column})`);
}

/**
 * Reduces a thrown value to its type, code and stack positions. The message is dropped, because
 * library and runtime errors can quote user text.
 */
export function createCrashReport({ error, appVersion }) {
  const isError = error instanceof Error;
  return {
    createdAt: new Date().toISOString(),
    appVersion,
    errorName: isError ? (readIdentifier(error.name) ?? 'Error') : typeof error,
    errorCode: isError ? readIdentifier(error.code) : null,
    frames: isError ? extractFrames(error) : [],
  };
}

export function formatCrashReport({ createdAt, appVersion, errorName, errorCode, frames }) {
  const heading = [createdAt, `Tapglot ${appVersion}`, errorName, errorCode].filter(Boolean);
  return [heading.join(' '), ...frames.map((frame) => `  at ${frame}`)].join('\n');
}
