import { AppError } from '../../utils/AppError.js';

// The failure that is shown when blocks failed for several reasons.
const FAILURE_PRIORITY = [
  'consentRequired',
  'packMissing',
  'serverNotConfigured',
  'onlineFailed',
  'languageUnsupported',
  'deviceFailed',
];
const MAX_NAMED_LANGUAGE_COUNT = 2;

/** Returns the distinct values of `getValues(entry)`, the one with the most text first. */
function rankByTextLength(entries, getValues) {
  const lengths = new Map();
  for (const entry of entries) {
    for (const value of getValues(entry)) {
      lengths.set(value, (lengths.get(value) ?? 0) + entry.sourceText.length);
    }
  }
  return [...lengths.keys()].sort((first, second) => lengths.get(second) - lengths.get(first));
}

function mergeFailures(failures, code) {
  const entries = failures.filter(({ error }) => error.code === code);
  const rankDetail = (name) =>
    rankByTextLength(entries, ({ error }) => error.details?.[name] ?? []);
  return new AppError(code, `blockCount=${entries.length} failed with code=${code}`, {
    ...entries[0].error.details,
    languageCodes: rankDetail('languageCodes').slice(0, MAX_NAMED_LANGUAGE_COUNT),
    candidates: rankDetail('candidates').slice(0, MAX_NAMED_LANGUAGE_COUNT),
  });
}

/** Explains a finished session that translated nothing although no engine failed. */
function explainEmptyResult({ pair, ocrOutcome }, entries) {
  const [mainReason] = rankByTextLength(
    entries.filter(({ reason }) => reason !== 'untranslatable'),
    ({ reason, error }) => [reason ?? error.code],
  );
  if (mainReason === 'lowConfidence') {
    return mergeFailures(
      entries.filter(({ error }) => error),
      mainReason,
    );
  }
  if (ocrOutcome?.error) return ocrOutcome.error;
  return mainReason
    ? new AppError('sameLanguage', `The screen is in targetLang=${pair.targetLang}`, {
        languageCode: pair.targetLang,
      })
    : new AppError('noText', 'The capture has no translatable block');
}

function findProblem(session, entries, hasTranslations) {
  if (session.error) return session.error;
  // Names and abbreviations are never identified, so lowConfidence alone is not a problem.
  const failures = entries.filter(({ error }) => error && error.code !== 'lowConfidence');
  if (failures.length > 0) {
    const codes = failures.map(({ error }) => error.code);
    return mergeFailures(
      failures,
      FAILURE_PRIORITY.find((code) => codes.includes(code)) ?? codes[0],
    );
  }
  if (session.phase !== 'done') return null;
  if (session.ocrTrigger === 'requested') {
    const { error, blockCount } = session.ocrOutcome ?? {};
    if (error) return error;
    if (blockCount === 0) return new AppError('noImageText', 'OCR added no block');
  }
  return hasTranslations ? null : explainEmptyResult(session, entries);
}

/**
 * Derives from a session's state its `translations` in reading order, their `sourceLangs` by amount
 * of text, their `engine` (online if any block went online) and the `problem` to show, if any.
 */
export function summarizeSession(session) {
  const entries = session.blocks.flatMap(({ text }, blockIndex) => {
    const result = session.results[blockIndex];
    return result ? { ...result, blockIndex, sourceText: text } : [];
  });
  const translations = entries.filter(({ status }) => status === 'translated');
  return {
    translations,
    sourceLangs: rankByTextLength(translations, ({ sourceLang }) => [sourceLang]),
    engine: translations.some(({ engine }) => engine === 'online') ? 'online' : 'device',
    problem: findProblem(session, entries, translations.length > 0),
  };
}
