import { normalizeSearchText } from '../../utils/normalizeSearchText.js';
import { insertRow } from '../database/statements.js';

const DUPLICATE_WINDOW_MS = 10_000;

export const TRANSLATION_COLUMNS = [
  'id',
  'sourceText',
  'translatedText',
  'sourceLang',
  'targetLang',
  'detectedLang',
  'origin',
  'engine',
  'starred',
  'createdAt',
].map((name) => `translations.${name}`);

// Some SQLite bindings end a string at its first NUL.
const removeNulls = (text) => text.replaceAll('\0', '');

export const createSearchKey = (text) => normalizeSearchText(removeNulls(text));

export function convertToRow(translation) {
  const { id, createdAt, sourceText, translatedText, sourceLang, targetLang, origin, engine } =
    translation;
  return {
    id,
    sourceText: removeNulls(sourceText),
    translatedText: removeNulls(translatedText),
    sourceLang,
    targetLang,
    detectedLang: translation.detectedLang ?? null,
    origin,
    engine,
    starred: translation.starred ? 1 : 0,
    createdAt,
    // A search key has no line break, so no match spans both texts.
    searchText: `${createSearchKey(sourceText)}\n${createSearchKey(translatedText)}`,
  };
}

export function convertFromRow({ sequence, searchText, ...row }) {
  return { ...row, starred: row.starred === 1 };
}

function isDuplicate(row, lastRow) {
  const normalizeText = ({ sourceText }) => sourceText.normalize('NFC').replace(/\s+/g, ' ').trim();
  const elapsedMs = Date.parse(row.createdAt) - Date.parse(lastRow.createdAt);
  return (
    Math.abs(elapsedMs) <= DUPLICATE_WINDOW_MS &&
    ['sourceLang', 'targetLang', 'origin'].every((name) => row[name] === lastRow[name]) &&
    normalizeText(row) === normalizeText(lastRow)
  );
}

export function updateStarred(connection, { id, starred }) {
  return connection.runAsync('UPDATE translations SET starred = ? WHERE id = ?', [
    starred ? 1 : 0,
    id,
  ]);
}

/**
 * Resolves the stored Translation. A duplicate of the last item updates that item instead, because
 * the same source can have a more complete translation after a retry or a download.
 */
export async function insertTranslation(connection, translation) {
  const row = convertToRow(translation);
  const lastRow = await connection.getFirstAsync(
    `SELECT ${TRANSLATION_COLUMNS} FROM translations ORDER BY sequence DESC LIMIT 1`,
  );
  if (!lastRow || !isDuplicate(row, lastRow)) {
    await insertRow(connection, 'translations', row);
    return convertFromRow(row);
  }
  const { translatedText, engine, searchText } = row;
  const starred = row.starred || lastRow.starred;
  await connection.runAsync(
    'UPDATE translations SET translatedText = ?, engine = ?, searchText = ?, starred = ? WHERE id = ?',
    [translatedText, engine, searchText, starred, lastRow.id],
  );
  return convertFromRow({ ...lastRow, translatedText, engine, starred });
}
