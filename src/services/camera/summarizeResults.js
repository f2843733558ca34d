import { AppError } from '../../utils/AppError.js';
import { getVerticalOverlap } from '../overlay/geometry.js';

/** Returns the row whose key, by `getKey`, covers the most source text. */
function findDominantRow(rows, getKey) {
  const lengths = new Map();
  for (const row of rows)
    lengths.set(getKey(row), (lengths.get(getKey(row)) ?? 0) + row.sourceText.length);
  const maxLength = Math.max(...lengths.values());
  return rows.find((row) => lengths.get(getKey(row)) === maxLength);
}

/** One row per block, with a price attached to the block beside it as its `suffix`. */
function listRows(blocks, results) {
  const rows = [];
  blocks.forEach(({ text, bounds }, index) => {
    const isSuffix =
      index > 0 &&
      results[index]?.reason === 'untranslatable' &&
      getVerticalOverlap(bounds, blocks[index - 1].bounds) > 0.5;
    if (isSuffix) rows.at(-1).suffix = `${rows.at(-1).suffix} ${text}`.trim();
    else rows.push({ status: 'pending', ...results[index], sourceText: text, suffix: '' });
  });
  return rows;
}

function findError(rows, hasTranslation, targetLang) {
  const failedRows = rows.filter(({ status }) => status === 'failed');
  // A fragment of unknown language is no reason to interrupt, unless there is nothing else.
  const blockedRows = failedRows.filter(({ error }) => error.code !== 'lowConfidence');
  if (blockedRows.length > 0) return findDominantRow(blockedRows, (row) => row.sourceLang).error;
  if (hasTranslation || rows.some(({ status }) => status === 'pending')) return null;
  if (!rows.some(({ reason }) => reason === 'sameLanguage')) return failedRows[0]?.error ?? null;
  return new AppError('sameLanguage', `Every block is in targetLang=${targetLang}`, {
    languageCode: targetLang,
  });
}

/** `engine` is null until a block is translated, and "online" if any block left the phone. */
export function summarizeResults(blocks, results, targetLang) {
  const rows = listRows(blocks, results);
  const translatedRows = rows.filter(({ status }) => status === 'translated');
  const identifiedRows =
    translatedRows.length > 0 ? translatedRows : rows.filter((row) => row.sourceLang);
  return {
    rows,
    targetLang,
    sourceLang: findDominantRow(identifiedRows, (row) => row.sourceLang)?.sourceLang ?? null,
    engine:
      (translatedRows.find(({ engine }) => engine === 'online') ?? translatedRows[0])?.engine ??
      null,
    error: findError(rows, translatedRows.length > 0, targetLang),
    isPending: rows.some(({ status }) => status === 'pending'),
    isMostlyTranslated:
      translatedRows.length > rows.filter(({ status }) => status === 'failed').length,
  };
}

/** The whole text of `rows`, one per line. An untranslated row keeps its source text. */
export function joinRows(rows) {
  const joinLines = (getText) =>
    rows.map((row) => `${getText(row)} ${row.suffix}`.trim()).join('\n');
  return {
    sourceText: joinLines((row) => row.sourceText),
    translatedText: joinLines((row) => row.translatedText ?? row.sourceText),
  };
}
