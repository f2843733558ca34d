import { createCrashLog } from '../../../src/services/crashReports/createCrashLog.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';

function createTestLog(isEnabled) {
  const keyValueStorage = createMemoryStorage();
  const crashLog = createCrashLog({
    keyValueStorage,
    appVersion: '1.0.0',
    isEnabled: () => isEnabled,
  });
  return { crashLog, readStorage: () => [...keyValueStorage.entries.values()].join('') };
}

test('records nothing while disabled', async () => {
  const { crashLog, readStorage } = createTestLog(false);
  await crashLog.recordError(new Error('failure'));
  expect(readStorage()).toBe('');
});

test('records the error type and frames without any text from the message', async () => {
  const { crashLog, readStorage } = createTestLog(true);
  const error = new TypeError('Cannot read "secret"\n    at secret (home:10:30)');
  await crashLog.recordError(Object.assign(error, { code: 'a secret code' }));
  await crashLog.recordError('secret rejection');
  const reports = await crashLog.listReports();
  expect(reports.map(({ errorName }) => errorName)).toEqual(['string', 'TypeError']);
  expect(reports[1].frames[0]).toMatch(/\(\d+:\d+\)$/);
  expect(readStorage()).not.toContain('secret');
});

test('keeps the 20 newest of concurrent reports and deletes them on request', async () => {
  const { crashLog, readStorage } = createTestLog(true);
  const errors = Array.from({ length: 25 }, (_, index) =>
    Object.assign(new Error(), { code: `code${index}` }),
  );
  await Promise.all(errors.map(crashLog.recordError));
  const reports = await crashLog.listReports();
  expect([reports.length, reports[0].errorCode]).toEqual([20, 'code24']);
  await crashLog.deleteReports();
  expect(readStorage()).toBe('');
});
