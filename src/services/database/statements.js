/** Resolves the result of `task(connection)`, whose statements commit together or not at all. */
export async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** Inserts `row`, whose keys are column names, unless a row with its unique key exists. */
export function insertRow(connection, tableName, row) {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  return connection.runAsync(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) ON CONFLICT DO NOTHING`,
    Object.values(row),
  );
}
