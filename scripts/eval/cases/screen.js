import { compareWithPeers } from '../screen/compareWithPeers.js';

export const isJitless = false;

export const runCase = () => compareWithPeers('base');
