import { createSqliteAdapter } from '../../../src/platform/history/createSqliteAdapter.js';
import { createFakeShareSheet } from './createFakeShareSheet.js';

/** Resolves whether this tab got the lock, which it then holds until it closes. */
function acquireTabLock() {
  return new Promise((resolve) => {
    navigator.locks.request('tapglot.database', { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}

// In a second tab expo-sqlite's worker fails until the page reloads. The lock keeps the worker
// from starting, so the database opens once the first tab has closed.
function createSingleTabSqlite(simulator) {
  const sqlite = createSqliteAdapter();
  let hasLock = false;
  let hasShownDialog = false;
  return {
    ...sqlite,
    async openDatabase(fileName) {
      hasLock ||= await acquireTabLock();
      if (hasLock) return sqlite.openDatabase(fileName);
      if (!hasShownDialog) {
        hasShownDialog = true;
        simulator.showDialog({
          title: 'Tapglot is open in another tab',
          message: 'You can translate here. To use history and stars too, close the other tab.',
          choices: [{ label: 'Continue' }],
        });
      }
      throw new Error('database is locked by another tab');
    },
  };
}

export function createSimulatedHistoryAdapters({ simulator, adapters }) {
  return {
    sqlite: createSingleTabSqlite(simulator),
    shareSheet: createFakeShareSheet({ simulator, fileSystem: adapters.fileSystem }),
  };
}
