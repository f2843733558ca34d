import path from 'node:path';
import { parseArgs } from 'node:util';
import { resolveLanguageCode } from '../../src/data/languages.js';
import { formatBytes } from '../../src/utils/formatBytes.js';
import { buildPacks } from './buildPacks.js';
import { DEFAULT_PACKS_DIRECTORY } from './catalog.js';
import { createHubModelStore, createLocalModelStore } from './modelStore.js';
import { SOURCE_LANGUAGE_CODES } from './sources.js';

const USAGE = `Usage: npm run packs:build -- (LANGUAGE... | --all) [options]

  --all                   build every language; never substitutes a development pack
  --models-directory DIR  read DIR/<model name>/ instead of downloading from huggingface.co
  --output-directory DIR  write the zips and catalog.json to DIR (default: dist/packs)

Languages: ${SOURCE_LANGUAGE_CODES.join(' ')}`;

const PROGRESS_STEP_PERCENT = 2;

function parseLanguageCode(argument) {
  const languageCode = resolveLanguageCode(argument);
  if (SOURCE_LANGUAGE_CODES.includes(languageCode)) return languageCode;
  throw new Error(`No pack source for language "${argument}"`);
}

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      all: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
      'models-directory': { type: 'string' },
      'output-directory': { type: 'string', default: DEFAULT_PACKS_DIRECTORY },
    },
  });
  if (!values.help && values.all === positionals.length > 0) {
    throw new Error('Give either language codes or --all');
  }
  const namedCodes = [...new Set(positionals.map(parseLanguageCode))];
  return { ...values, languageCodes: values.all ? SOURCE_LANGUAGE_CODES : namedCodes };
}

/** Prints each distinct line once, and forwards it to the parent process if there is one. */
function createProgressReporter() {
  let previousLine;
  return ({ languageCode, progress, message }) => {
    const percent = Math.floor((100 * progress) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${languageCode} ${String(percent).padStart(3)}% ${message}`;
    if (line === previousLine) return;
    previousLine = line;
    console.log(line);
    if (process.connected) process.send({ progress, message });
  };
}

function describePack(packsDirectory, { url, sizeBytes, isDevelopment }) {
  const zipPath = path.relative('.', path.join(packsDirectory, url));
  const warning = isDevelopment ? ', for development only and not in catalog.json' : '';
  return `Built ${zipPath} (${formatBytes(sizeBytes, 'en')})${warning}`;
}

async function runBuild({ languageCodes, all, ...directories }) {
  const { 'models-directory': modelsDirectory, 'output-directory': packsDirectory } = directories;
  const onProgress = createProgressReporter();
  const results = buildPacks(languageCodes, {
    packsDirectory,
    onProgress,
    allowsDevelopmentPacks: !all,
    resolveModelDirectory:
      modelsDirectory === undefined
        ? createHubModelStore()
        : createLocalModelStore(modelsDirectory),
  });
  const failedCodes = [];
  for await (const { languageCode, entry, error } of results) {
    if (entry) {
      onProgress({ languageCode, progress: 1, message: describePack(packsDirectory, entry) });
    } else {
      failedCodes.push(languageCode);
      console.error(`${languageCode} failed: ${error.message}`);
      if (process.connected) process.send({ message: error.message });
    }
  }
  if (failedCodes.length === 0) return 0;
  console.error(
    `${failedCodes.length} of ${languageCodes.length} failed: ${failedCodes.join(' ')}`,
  );
  return 1;
}

try {
  const options = parseCommandLine();
  if (options.help) console.log(USAGE);
  else process.exitCode = await runBuild(options);
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
}
