import { AppError } from '../../utils/AppError.js';
import { MIGRATIONS } from './migrations.js';
import { runTransaction } from './statements.js';

async function migrateSchema(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      'newerVersion',
      `Database user_version=${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Opens `fileName` at the latest schema version. After a rejection the file is unchanged. */
export async function openConnection(sqlite, fileName, migrations = MIGRATIONS) {
  const connection = await sqlite.openDatabase(fileName);
  try {
    // Overwrites deleted text with zeros.
    await connection.execAsync('PRAGMA secure_delete = ON');
    await migrateSchema(connection, migrations);
    await connection.execAsync('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
