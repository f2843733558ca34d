// The log stays on the device, holds no user text, and is written only while `isEnabled()`.
import { z } from 'zod';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createCrashReport } from './createCrashReport.js';

const STORAGE_KEY = 'tapglot.crashReports';
const FORMAT_VERSION = 1;
const MAX_REPORT_COUNT = 20;

const recordSchema = z.object({
  reports: z.array(
    z.object({
      createdAt: z.string(),
      appVersion: z.string(),
      errorName: z.string(),
      errorCode: z.string().nullable(),
      frames: z.array(z.string()),
    }),
  ),
});

export function createCrashLog({ keyValueStorage, appVersion, isEnabled }) {
  const enqueueWrite = createSerialQueue();

  /** Resolves the reports, newest first. Rejects when the stored log is unreadable. */
  async function listReports() {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    return json === null ? [] : recordSchema.parse(JSON.parse(json)).reports;
  }

  async function appendReport(error) {
    const reports = [createCrashReport({ error, appVersion }), ...(await listReports())];
    const record = { formatVersion: FORMAT_VERSION, reports: reports.slice(0, MAX_REPORT_COUNT) };
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(record));
  }

  return {
    listReports,
    /** Never rejects: a rejection here would be reported as another uncaught error. */
    async recordError(error) {
      if (isEnabled()) await enqueueWrite(() => appendReport(error)).catch(() => {});
    },
    deleteReports: () => enqueueWrite(() => keyValueStorage.removeItem(STORAGE_KEY)),
  };
}
