// Stored translations and conversations. Every turn has its translation, and every conversation
// has at least one turn.
import { insertRow } from '../database/statements.js';
import { queryCount, queryPage, queryTranscript, queryTranslation } from './translationQueries.js';
import { insertTranslation, updateStarred } from './translationRows.js';

// The rows that deleting one translation can remove, by table, in insertion order.
const DEPENDENT_ROW_QUERIES = {
  translations: 'SELECT * FROM translations WHERE id = ?',
  conversations: `SELECT * FROM conversations
    WHERE id IN (SELECT conversationId FROM turns WHERE translationId = ?)`,
  turns: 'SELECT * FROM turns WHERE translationId = ?',
};

export function createHistory({ database: { runQuery, runWrite }, createId }) {
  const assignIdentity = (translation) => ({
    createdAt: new Date().toISOString(),
    ...translation,
    id: createId(),
  });

  return {
    /**
     * Resolves `{ translations, nextCursor }`, newest first.
     *
     * @param options `{ filter?: { query, isStarredOnly, origin }, cursor?, limit? }`
     */
    listTranslations: (options) => runQuery((connection) => queryPage(connection, options)),
    countTranslations: (filter) => runQuery((connection) => queryCount(connection, filter)),
    getTranslation: (id) => runQuery((connection) => queryTranslation(connection, id)),

    /** Resolves a page of listTranslations with the unfiltered `totalCount` and `starredCount`. */
    getOverview: (options) =>
      runQuery(async (connection) => ({
        ...(await queryPage(connection, options)),
        totalCount: await queryCount(connection),
        starredCount: await queryCount(connection, { isStarredOnly: true }),
      })),

    /** Resolves `{ conversation, turns }` for the conversation of a translation, or null. */
    getTranscript: (id) => runQuery((connection) => queryTranscript(connection, id)),

    saveTranslation(fields) {
      const translation = assignIdentity(fields);
      return runWrite((connection) => insertTranslation(connection, translation));
    },

    /** Stores one turn with its translation, and `conversation` itself on its first turn. */
    saveTurn({ conversation, speaker, translation: fields }) {
      const translation = assignIdentity({ ...fields, origin: 'conversation' });
      return runWrite(async (connection) => {
        const storedTranslation = await insertTranslation(connection, translation);
        await insertRow(connection, 'conversations', conversation);
        await connection.runAsync('UPDATE conversations SET endedAt = NULL WHERE id = ?', [
          conversation.id,
        ]);
        await insertRow(connection, 'turns', {
          id: createId(),
          conversationId: conversation.id,
          speaker,
          translationId: storedTranslation.id,
        });
        return storedTranslation;
      });
    },

    /** Ends every open conversation at `endedAt`, or without it at the time of its last turn. */
    endConversations: (endedAt = null) =>
      runWrite((connection) =>
        connection.runAsync(
          `UPDATE conversations SET endedAt = coalesce(?, (
             SELECT max(createdAt) FROM turns JOIN translations ON translations.id = translationId
             WHERE conversationId = conversations.id
           )) WHERE endedAt IS NULL`,
          [endedAt],
        ),
      ),

    async setTranslationStarred(change) {
      await runWrite((connection) => updateStarred(connection, change));
    },

    /** Deletes at once and resolves the snapshot that restoreTranslation takes. */
    deleteTranslation: (id) =>
      runWrite(async (connection) => {
        const snapshot = {};
        for (const [tableName, query] of Object.entries(DEPENDENT_ROW_QUERIES)) {
          snapshot[tableName] = await connection.getAllAsync(query, [id]);
        }
        await connection.runAsync('DELETE FROM translations WHERE id = ?', [id]);
        return snapshot;
      }),

    restoreTranslation: (snapshot) =>
      runWrite(async (connection) => {
        for (const [tableName, rows] of Object.entries(snapshot)) {
          for (const row of rows) await insertRow(connection, tableName, row);
        }
      }),

    async clearHistory() {
      await runWrite((connection) => connection.execAsync('DELETE FROM translations'));
      // secure_delete has erased the text. VACUUM only shrinks the file, and needs free space.
      await runQuery((connection) => connection.execAsync('VACUUM')).catch(() => {});
    },
  };
}
