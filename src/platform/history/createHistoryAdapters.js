import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSqliteAdapter } from './createSqliteAdapter.js';

export function createHistoryAdapters() {
  return {
    sqlite: createSqliteAdapter(),
    shareSheet: {
      shareText: (message) => Share.share({ message }),
      shareFile: ({ path, mimeType }) => shareAsync(path, { mimeType }),
    },
  };
}
