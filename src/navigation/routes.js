import { cameraRoutes } from '../screens/cameraRoutes.js';
import { conversationRoutes } from '../screens/conversationRoutes.js';
import { dictionaryRoutes } from '../screens/dictionaryRoutes.js';
import { historyRoutes } from '../screens/historyRoutes.js';
import { packsRoutes } from '../screens/packsRoutes.js';
import { phrasebookRoutes } from '../screens/phrasebookRoutes.js';
import { settingsRoutes } from '../screens/settingsRoutes.js';
import { TranslateScreen } from '../screens/TranslateScreen.js';

/** Ionicon name by tab route, in display order. */
export const TAB_ICONS = {
  Translate: 'language',
  Camera: 'camera',
  Conversation: 'chatbubbles',
  Phrasebook: 'book',
  History: 'time',
};

const ROUTES = Object.entries({
  Translate: TranslateScreen,
  ...cameraRoutes,
  ...conversationRoutes,
  ...phrasebookRoutes,
  ...historyRoutes,
  ...packsRoutes,
  ...dictionaryRoutes,
  ...settingsRoutes,
}).map(([name, component]) => ({ name, component }));

export const TAB_ROUTES = ROUTES.filter(({ name }) => name in TAB_ICONS);
export const STACK_ROUTES = ROUTES.filter(({ name }) => !(name in TAB_ICONS));
