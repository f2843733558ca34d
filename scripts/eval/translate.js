import { AUTO_LANGUAGE } from '../../src/data/languages.js';
import { findLengthError } from '../../src/services/translation/findLengthError.js';
import { DEFAULT_PACKS_DIRECTORY } from '../packs/catalog.js';
import { parseLanguageOption, readInputLines, runCommand, UsageError } from './commandLine.js';
import { createNodeTranslator } from './createNodeTranslator.js';

const USAGE = `Usage: npm run -s translate -- --source CODE --target CODE [--packs-directory DIR]

Translates UTF-8 standard input line by line with the on-device engine. A line that fails is
reported on standard error and left empty, and the exit code is 1.

  --source CODE          a language code such as fr, or auto
  --target CODE          a language code such as en
  --packs-directory DIR  where the built packs are (default: dist/packs)`;

function describeError({ code, message, details }) {
  if (code !== 'packMissing') return message;
  const languageCodes = details.languageCodes.join(' ') || 'LANGUAGE';
  return `No pack is built for ${languageCodes}. Run: npm run packs:build -- ${languageCodes}`;
}

async function translateDetectedLines(translator, lines, request) {
  const results = [];
  for (const text of lines) {
    const createResult = (error) =>
      error.code === 'sameLanguage' ? { translatedText: text } : { error };
    results.push(await translator.translateText({ ...request, text }).catch(createResult));
  }
  return results;
}

async function translateLines(deviceEngine, lines, { sourceLang, targetLang }) {
  const errors = lines.map((line) => findLengthError(line));
  const validLines = lines.map((line, index) => (errors[index] ? '' : line));
  const results = await deviceEngine.translateBatch(validLines, sourceLang, targetLang);
  return results.map((result, index) => (errors[index] ? { error: errors[index] } : result));
}

async function translateInput({ source, target, 'packs-directory': packsDirectory }) {
  const isAuto = source === AUTO_LANGUAGE;
  const sourceLang = isAuto ? source : parseLanguageOption('source', source);
  const targetLang = parseLanguageOption('target', target);
  if (sourceLang === targetLang)
    throw new UsageError(`--source and --target are both ${targetLang}`);

  const request = { sourceLang, targetLang, feature: 'text' };
  const { translator, deviceEngine, close } = await createNodeTranslator({
    packsDirectory,
    languageCodes: isAuto ? undefined : [sourceLang, targetLang],
  });
  const plan = translator.planTranslation(request);
  if (plan.error) throw new Error(`${packsDirectory}: ${describeError(plan.error)}`);

  let lineNumber = 0;
  for await (const lines of readInputLines()) {
    const results = isAuto
      ? await translateDetectedLines(translator, lines, request)
      : await translateLines(deviceEngine, lines, request);
    for (const { translatedText = '', error } of results) {
      lineNumber += 1;
      // A Unicode line separator within a line must not add an output line.
      console.log('%s', translatedText.replaceAll('\n', ' '));
      if (error) {
        console.error(`Line ${lineNumber}: ${describeError(error)}`);
        process.exitCode = 1;
      }
    }
  }
  await close();
}

await runCommand({
  usage: USAGE,
  options: {
    source: { type: 'string' },
    target: { type: 'string' },
    'packs-directory': { type: 'string', default: DEFAULT_PACKS_DIRECTORY },
  },
  run: translateInput,
});
