import { convertFromRow, createSearchKey, TRANSLATION_COLUMNS } from './translationRows.js';

export const PAGE_SIZE = 50;

function buildWhereClause({ query = '', isStarredOnly, origin } = {}, cursor) {
  const searchKey = createSearchKey(query);
  // Unlike LIKE, instr has no wildcard characters.
  const conditions = [
    isStarredOnly && ['starred = 1'],
    origin && ['origin = ?', origin],
    cursor && ['(createdAt, sequence) < (?, ?)', cursor.createdAt, cursor.sequence],
    searchKey && ['instr(searchText, ?) > 0', searchKey],
  ].filter(Boolean);
  return {
    whereClause: conditions.length ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    parameters: conditions.flatMap(([, ...values]) => values),
  };
}

export function isFilterActive(filter) {
  return buildWhereClause(filter).whereClause !== '';
}

export async function queryPage(connection, { filter, cursor, limit = PAGE_SIZE } = {}) {
  const { whereClause, parameters } = buildWhereClause(filter, cursor);
  const rows = await connection.getAllAsync(
    `SELECT sequence, ${TRANSLATION_COLUMNS} FROM translations ${whereClause}
     ORDER BY createdAt DESC, sequence DESC LIMIT ?`,
    [...parameters, limit + 1],
  );
  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    translations: rows.slice(0, limit).map(convertFromRow),
    nextCursor: lastRow && { createdAt: lastRow.createdAt, sequence: lastRow.sequence },
  };
}

export async function queryCount(connection, filter) {
  const { whereClause, parameters } = buildWhereClause(filter);
  const { rowCount } = await connection.getFirstAsync(
    `SELECT count(*) AS rowCount FROM translations ${whereClause}`,
    parameters,
  );
  return rowCount;
}

export async function queryTranslation(connection, id) {
  const row = await connection.getFirstAsync(
    `SELECT ${TRANSLATION_COLUMNS} FROM translations WHERE id = ?`,
    [id],
  );
  return row && convertFromRow(row);
}

export async function queryTranscript(connection, translationId) {
  const conversation = await connection.getFirstAsync(
    `SELECT conversations.* FROM turns JOIN conversations ON conversations.id = conversationId
     WHERE translationId = ? ORDER BY turns.sequence DESC LIMIT 1`,
    [translationId],
  );
  if (!conversation) return null;
  const rows = await connection.getAllAsync(
    `SELECT turns.id AS turnId, speaker, ${TRANSLATION_COLUMNS}
     FROM turns JOIN translations ON translations.id = translationId
     WHERE conversationId = ? ORDER BY turns.sequence`,
    [conversation.id],
  );
  const turns = rows.map(({ turnId, speaker, ...row }) => ({
    id: turnId,
    speaker,
    translation: convertFromRow(row),
  }));
  return { conversation, turns };
}
