import Papa from 'papaparse';
import { getDayKey } from './dayGroups.js';

const CSV_COLUMNS = [
  'createdAt',
  'sourceLang',
  'targetLang',
  'sourceText',
  'translatedText',
  'origin',
  'starred',
];
const BYTE_ORDER_MARK = '\ufeff';
const CSV_OPTIONS = { quotes: true, newline: '\r\n', escapeFormulae: /^[=+\-@\t\r]/ };

// Between pages the JavaScript thread is free and other queries can run.
const EXPORT_PAGE_SIZE = 1000;

const formatCsvRows = (rows) => Papa.unparse(rows, CSV_OPTIONS) + CSV_OPTIONS.newline;

async function formatPages({ history, filter }, formatPage) {
  const chunks = [];
  let cursor;
  do {
    const page = await history.listTranslations({ filter, cursor, limit: EXPORT_PAGE_SIZE });
    if (page.translations.length > 0) chunks.push(formatPage(page.translations));
    cursor = page.nextCursor;
  } while (cursor);
  return chunks.join('');
}

/** Resolves the translations that match `filter` as CSV, newest first. */
export async function buildCsvExport({ history, filter }) {
  const body = await formatPages({ history, filter }, (translations) =>
    formatCsvRows(translations.map((row) => CSV_COLUMNS.map((name) => row[name]))),
  );
  return BYTE_ORDER_MARK + formatCsvRows([CSV_COLUMNS]) + body;
}

export function formatTranslationText(translation, formatPair) {
  const { sourceText, translatedText, starred } = translation;
  const separator = /\n/.test(sourceText + translatedText) ? '\n↓\n' : '\n';
  return `${formatPair(translation)}${starred ? ' ★' : ''}\n${sourceText}${separator}${translatedText}`;
}

/** Resolves the translations that match `filter` as plain text under one heading per day. */
export async function buildTextExport({ history, filter, formatDate, formatPair }) {
  let previousDayKey;
  function formatEntry(translation) {
    const dayKey = getDayKey(translation.createdAt);
    const heading = dayKey === previousDayKey ? '' : `${formatDate(translation.createdAt)}\n\n`;
    previousDayKey = dayKey;
    return `${heading}${formatTranslationText(translation, formatPair)}\n\n`;
  }
  const text = await formatPages({ history, filter }, (page) => page.map(formatEntry).join(''));
  return text.trimEnd();
}
