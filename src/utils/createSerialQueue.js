import { limitAsync } from 'es-toolkit/promise';

/** Returns `enqueueTask(task)`, which resolves the result of `task` once earlier tasks have settled. */
export const createSerialQueue = () => limitAsync((task) => task(), 1);
