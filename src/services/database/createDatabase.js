// Owns the only connection. Operations run one at a time in call order, so no statement joins
// another caller's transaction. A file that cannot be read is never written to, and only
// deleteArchives removes it.
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { readFileRegistry, writeFileRegistry } from './fileRegistry.js';
import { TABLE_NAMES } from './migrations.js';
import { openConnection } from './openConnection.js';
import { runTransaction } from './statements.js';

// expo-sqlite exposes SQLite's result only as message text.
function classifyError(error) {
  if (error.code === 'newerVersion') return error.code;
  if (/malformed|not a database|no such (table|column)/.test(error.message)) return 'damaged';
  return /database is locked/.test(error.message) ? 'locked' : 'inaccessible';
}

async function copyRows(connection, sourcePath) {
  await connection.runAsync('ATTACH ? AS archive', [sourcePath]);
  try {
    await runTransaction(connection, async () => {
      for (const tableName of TABLE_NAMES) {
        const columns = await connection.getAllAsync(`PRAGMA main.table_info(${tableName})`);
        const names = columns.map(({ name }) => name).filter((name) => name !== 'sequence');
        await connection.execAsync(
          `INSERT OR IGNORE INTO main.${tableName} (${names})
           SELECT ${names} FROM archive.${tableName} ORDER BY rowid`,
        );
      }
    });
  } finally {
    await connection.execAsync('DETACH archive');
  }
}

/**
 * @param onStatusChange Receives a patch of `{ failure, hasArchive }`. `failure` is null, `damaged`,
 *   `newerVersion`, `locked` or `inaccessible`.
 * @param onDataChange Called after every committed write.
 */
export function createDatabase({
  sqlite,
  keyValueStorage,
  createId,
  onStatusChange,
  onDataChange,
}) {
  let connection = null;
  let failure = null;
  const enqueueOperation = createSerialQueue();

  function setFailure(nextFailure) {
    failure = nextFailure;
    onStatusChange({ failure });
  }

  async function openActiveFile() {
    try {
      const { activeFileName, archivedFileNames } = await readFileRegistry(keyValueStorage);
      onStatusChange({ hasArchive: archivedFileNames.length > 0 });
      connection ??= await openConnection(sqlite, activeFileName);
      setFailure(null);
    } catch (error) {
      setFailure(classifyError(error));
    }
  }

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.closeAsync();
  }

  async function runTask(task) {
    // A file with damaged pages can still open, so only retryOpen tries it again.
    if (!connection && failure !== 'damaged') await openActiveFile();
    if (!connection) {
      throw new AppError('databaseUnavailable', `The database is closed: failure=${failure}`);
    }
    try {
      return await task(connection);
    } catch (error) {
      if (classifyError(error) === 'damaged') {
        setFailure('damaged');
        await closeConnection();
      }
      // SQLite's messages never contain bound values.
      throw new AppError('databaseFailed', error.message);
    }
  }

  async function removeArchives(prepareRemoval) {
    const { activeFileName, archivedFileNames } = await readFileRegistry(keyValueStorage);
    const remainingNames = [];
    for (const fileName of archivedFileNames) {
      try {
        await prepareRemoval?.(fileName);
        await sqlite.deleteDatabase(fileName);
      } catch {
        remainingNames.push(fileName);
      }
    }
    await writeFileRegistry(keyValueStorage, { activeFileName, archivedFileNames: remainingNames });
    onStatusChange({ hasArchive: remainingNames.length > 0 });
    onDataChange();
    if (remainingNames.length > 0) {
      throw new AppError('databaseFailed', `Cannot process archivedFileNames=${remainingNames}`);
    }
  }

  async function importArchive(fileName) {
    const archive = await openConnection(sqlite, fileName);
    await archive.closeAsync();
    await copyRows(connection, archive.databasePath);
  }

  return {
    /** Runs `task(connection)` outside a transaction. */
    runQuery: (task) => enqueueOperation(() => runTask(task)),

    /** Runs `task(connection)` in a transaction. */
    runWrite: (task) =>
      enqueueOperation(async () => {
        const result = await runTask(() => runTransaction(connection, task));
        onDataChange();
        return result;
      }),

    retryOpen: () => enqueueOperation(openActiveFile),

    /** After a failure, continues in a new file and keeps the current one as an archive. */
    startNewFile: () =>
      enqueueOperation(async () => {
        if (!failure) return;
        const { activeFileName, archivedFileNames } = await readFileRegistry(keyValueStorage);
        await writeFileRegistry(keyValueStorage, {
          activeFileName: `tapglot-${createId()}.db`,
          archivedFileNames: [...archivedFileNames, activeFileName],
        });
        await openActiveFile();
      }),

    /** Merges each readable archive into the active file. Rejects if an archive remains. */
    restoreArchives: () => enqueueOperation(() => removeArchives(importArchive)),

    deleteArchives: () => enqueueOperation(() => removeArchives()),
  };
}
