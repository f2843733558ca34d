// The native half of expo-sqlite, over a real SQLite.
import fs from 'node:fs';
import path from 'node:path';
import sqlite3 from 'node-sqlite3-wasm';

class NativeStatement {
  async runAsync({ connection }, parameters, _blobParameters, isArray) {
    const rows = connection.all(this.source, isArray ? Object.values(parameters) : parameters);
    this.columnNames = Object.keys(rows[0] ?? {});
    this.pendingRows = rows.map(Object.values);
    return {
      ...connection.get('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId'),
      firstRowValues: this.pendingRows.shift() ?? [],
    };
  }
  getColumnNamesAsync = async () => this.columnNames;
  stepAsync = async () => this.pendingRows.shift() ?? null;
  getAllAsync = async () => this.pendingRows.splice(0);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  constructor(databasePath) {
    this.connection = new sqlite3.Database(databasePath);
  }
  initAsync = async () => this.connection.exec('PRAGMA synchronous = OFF');
  execAsync = async (source) => this.connection.exec(source);
  prepareAsync = async (statement, source) => Object.assign(statement, { source });
  isInTransactionAsync = async () => this.connection.inTransaction;
  closeAsync = async () => this.connection.close();
}

export function createSqliteModule(storage) {
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: storage.getPath('files/SQLite'),
    ensureDatabasePathExistsAsync: (databasePath) =>
      fs.promises.mkdir(path.dirname(databasePath), { recursive: true }),
  };
}
