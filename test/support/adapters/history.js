import { createFakeShareSheet } from '../../../dev/fakes/history/createFakeShareSheet.js';
import { createNodeSqlite } from '../../../scripts/eval/createNodeSqlite.js';

export function createTestHistoryAdapters({ simulator, adapters }) {
  return {
    sqlite: createNodeSqlite(),
    shareSheet: createFakeShareSheet({ simulator, fileSystem: adapters.fileSystem }),
  };
}
