import { phrasebookReducer } from './phrasebookSlice.js';

export const phrasebookFeature = { reducers: { phrasebook: phrasebookReducer } };
