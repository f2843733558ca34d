import {
  FILE_RETENTION_MS,
  MAX_INTENT_TEXT_LENGTH,
} from '../../../src/services/sharing/createSharing.js';
import { startTestApplication } from '../../support/startTestApplication.js';

test.each([
  [MAX_INTENT_TEXT_LENGTH, {}],
  [MAX_INTENT_TEXT_LENGTH + 1, { fileName: 'tapglot.txt', mimeType: 'text/plain' }],
])('shares %d characters with the file fields %j', async (length, fileFields) => {
  const { services, simulator } = await startTestApplication();
  const contents = '語'.repeat(length);
  await services.sharing.shareText(contents);
  expect(simulator.session.getState().share).toEqual({ contents, ...fileFields });
});

test('a shared file outlives later exports and Clear all, until it expires', async () => {
  const { services, simulator } = await startTestApplication();
  const { sharing, shareSheet, fileSystem, history } = services;
  jest.spyOn(shareSheet, 'shareFile');
  const file = { fileName: 'history.csv', mimeType: 'text/csv' };
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  await sharing.shareFile({ ...file, contents: 'first' });
  clock.mockReturnValue(FILE_RETENTION_MS - 1);
  await sharing.shareFile({ ...file, contents: 'second' });
  await history.clearHistory();
  const [firstPath, secondPath] = shareSheet.shareFile.mock.calls.map(([{ path }]) => path);
  expect(await fileSystem.readText(firstPath)).toBe('first');

  clock.mockReturnValue(FILE_RETENTION_MS);
  simulator.openApp('messenger');
  await new Promise(setImmediate);
  await expect(fileSystem.readText(firstPath)).rejects.toThrow();
  expect(await fileSystem.readText(secondPath)).toBe('second');
});
