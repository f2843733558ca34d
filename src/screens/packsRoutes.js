import { PacksScreen } from './PacksScreen.js';

export const packsRoutes = { Packs: PacksScreen };
