import { HistoryDetailScreen } from './HistoryDetailScreen.js';
import { HistoryScreen } from './HistoryScreen.js';

export const historyRoutes = { History: HistoryScreen, HistoryDetail: HistoryDetailScreen };
