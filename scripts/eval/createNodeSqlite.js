import { rm } from 'node:fs/promises';
import path from 'node:path';
import sqlite3 from 'node-sqlite3-wasm';

/**
 * The `sqlite` adapter for Node, with the part of expo-sqlite's connection API that the app uses.
 * Without `directory`, databases are in memory.
 */
export function createNodeSqlite(directory) {
  return {
    async openDatabase(fileName) {
      const databasePath = directory ? path.join(directory, fileName) : ':memory:';
      const database = new sqlite3.Database(databasePath);
      return {
        databasePath,
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, parameters) => database.run(sql, parameters),
        getAllAsync: async (sql, parameters) => database.all(sql, parameters),
        getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
        isInTransactionAsync: async () => database.inTransaction,
        closeAsync: async () => database.close(),
      };
    },
    deleteDatabase: (fileName) => rm(path.join(directory, fileName)),
  };
}
