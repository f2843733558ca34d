import { statSync } from 'node:fs';
import { PIVOT_LANGUAGE } from '../../src/data/languages.js';
import { DEFAULT_PACKS_DIRECTORY } from '../packs/catalog.js';
import { computeChrf } from './chrf.js';
import { parseLanguageOption, runCommand, UsageError } from './commandLine.js';
import { createNodeTranslator } from './createNodeTranslator.js';
import { readTestSets } from './readCorpus.js';

const USAGE = `Usage: npm run -s evaluate-translation -- --corpus DIRECTORY [options]

Prints the chrF of both directions of each built pack. A line that fails is scored as empty.

  --corpus DIRECTORY     holds news/<code>.txt, aligned by line with news/en.txt, or
                         sentence-pairs/<code>.tsv with lines of foreign<TAB>English
  --language CODE        evaluate only this pack; can be repeated
  --packs-directory DIR  where the built packs are (default: dist/packs)`;

async function listEvaluations(corpusDirectory, languageCodes) {
  const evaluations = [];
  for (const code of languageCodes) {
    const testSets = await readTestSets(corpusDirectory, code);
    if (testSets.length === 0)
      console.error(`${corpusDirectory} has no ${code}.txt or ${code}.tsv`);
    for (const { name, foreignLines, englishLines } of testSets) {
      evaluations.push(
        { name, pair: [code, PIVOT_LANGUAGE], sources: foreignLines, references: englishLines },
        { name, pair: [PIVOT_LANGUAGE, code], sources: englishLines, references: foreignLines },
      );
    }
  }
  if (evaluations.length === 0) throw new Error('The corpus covers none of the built packs');
  return evaluations;
}

async function evaluatePacks({ corpus, language, 'packs-directory': packsDirectory }) {
  if (corpus === undefined) throw new UsageError('--corpus is required');
  if (!statSync(corpus, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`--corpus "${corpus}" is not a directory`);
  }
  const requestedCodes = language?.map((code) => parseLanguageOption('language', code));
  const { deviceEngine, languageCodes, close } = await createNodeTranslator({
    packsDirectory,
    languageCodes: requestedCodes,
  });
  const missingCodes = requestedCodes?.filter((code) => !languageCodes.includes(code)) ?? [];
  if (languageCodes.length === 0 || missingCodes.length > 0) {
    const buildCommand = `npm run packs:build -- ${missingCodes.join(' ') || 'LANGUAGE'}`;
    throw new Error(`${packsDirectory} lacks the packs to evaluate. Run: ${buildCommand}`);
  }

  const evaluations = await listEvaluations(corpus, languageCodes);
  console.log(['direction', 'corpus', 'chrF', 'lines', 'failed'].join('\t'));
  for (const { name, pair, sources, references } of evaluations) {
    const results = await deviceEngine.translateBatch(sources, ...pair);
    const score = computeChrf(
      results.map((result) => result.translatedText ?? ''),
      references,
    );
    const failedCount = results.filter(({ error }) => error).length;
    console.log([pair.join('-'), name, score.toFixed(2), sources.length, failedCount].join('\t'));
  }
  await close();
}

await runCommand({
  usage: USAGE,
  options: {
    corpus: { type: 'string' },
    language: { type: 'string', multiple: true },
    'packs-directory': { type: 'string', default: DEFAULT_PACKS_DIRECTORY },
  },
  run: evaluatePacks,
});
