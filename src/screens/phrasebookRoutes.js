import { PhrasebookScreen } from './PhrasebookScreen.js';
import { PhraseCategoryScreen } from './PhraseCategoryScreen.js';

export const phrasebookRoutes = {
  Phrasebook: PhrasebookScreen,
  PhraseCategory: PhraseCategoryScreen,
};
