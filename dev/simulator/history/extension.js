import { ShareSheet } from './ShareSheet.js';

export const historyExtension = { Layer: ShareSheet };
