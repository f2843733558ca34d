import { DictionaryScreen } from './DictionaryScreen.js';

export const dictionaryRoutes = { Dictionary: DictionaryScreen };
