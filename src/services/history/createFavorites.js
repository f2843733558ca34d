import { insertRow } from '../database/statements.js';

/** Starred phrasebook phrases and dictionary words, listed newest first. */
export function createFavorites({ database: { runQuery, runWrite } }) {
  const listRows = (query, parameters = []) =>
    runQuery((connection) =>
      connection.getAllAsync(`${query} ORDER BY createdAt DESC, rowid DESC`, parameters),
    );

  async function setStarred(tableName, key, starred) {
    const condition = Object.keys(key)
      .map((columnName) => `${columnName} = ?`)
      .join(' AND ');
    await runWrite((connection) =>
      starred
        ? insertRow(connection, tableName, { ...key, createdAt: new Date().toISOString() })
        : connection.runAsync(`DELETE FROM ${tableName} WHERE ${condition}`, Object.values(key)),
    );
  }

  return {
    listPhrases: (targetLang) =>
      listRows('SELECT * FROM favoritePhrases WHERE targetLang = ?', [targetLang]),
    setPhraseStarred: ({ phraseId, targetLang, starred }) =>
      setStarred('favoritePhrases', { phraseId, targetLang }, starred),
    listWords: () => listRows('SELECT * FROM favoriteWords'),
    setWordStarred: ({ word, lang, starred }) =>
      setStarred('favoriteWords', { word, lang }, starred),
  };
}
