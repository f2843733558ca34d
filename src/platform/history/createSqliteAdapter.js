import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Works on phones and in browsers. */
export function createSqliteAdapter() {
  return { openDatabase: openDatabaseAsync, deleteDatabase: deleteDatabaseAsync };
}
