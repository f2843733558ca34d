import { parseArgs } from 'node:util';
import { resolveLanguageCode } from '../../src/data/languages.js';

/** An invalid argument: the message is followed by the usage text, and the exit code is 2. */
export class UsageError extends Error {}

export function parseLanguageOption(optionName, value) {
  if (value === undefined) throw new UsageError(`--${optionName} is required`);
  const languageCode = resolveLanguageCode(value);
  if (!languageCode)
    throw new UsageError(`--${optionName} "${value}" is not a known language code`);
  return languageCode;
}

/** Yields the lines of standard input in arrays, as they arrive. */
export async function* readInputLines() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  for await (const chunk of process.stdin) {
    const lines = decoder.decode(chunk, { stream: true }).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    yield lines.flatMap(splitAtCarriageReturns);
  }
  if (partialLine) yield splitAtCarriageReturns(partialLine);
}

function splitAtCarriageReturns(line) {
  return line.replace(/\r$/, '').split('\r');
}

/** Parses `options` and awaits `run(values)`. A failure prints its message and sets the exit code. */
export async function runCommand({ usage, options = {}, run }) {
  // A reader such as `head` closes the pipe when it has enough.
  process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));
  try {
    const { values } = parseArgs({
      options: { ...options, help: { type: 'boolean', short: 'h' } },
    });
    if (values.help) console.log(usage);
    else await run(values);
  } catch (error) {
    const isUsageError = error instanceof UsageError || error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(isUsageError ? `${error.message}\n\n${usage}` : error.message);
    process.exitCode = isUsageError ? 2 : 1;
  }
}
