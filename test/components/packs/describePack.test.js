import { describeFailure, describeProgress } from '../../../src/components/packs/describePack.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { createTimeEstimator } from '../../../src/services/packs/createTimeEstimator.js';

const i18n = createI18n();
const context = { t: i18n.t, i18n, isConnected: true };

test.each([
  [74e6, 18, '74 of 118 MB · about 20 s left'],
  [500e3, 150, '500 kB of 118 MB · about 3 min left'],
  [2e6, 56, '2 of 118 MB · about 1 min left'],
  [2e6, null, '2 of 118 MB'],
])('describes receivedBytes=%i, remainingSeconds=%s', (receivedBytes, remainingSeconds, text) => {
  const pack = { phase: 'transferring', sizeBytes: 118e6, receivedBytes, remainingSeconds };
  expect(describeProgress(pack, context)).toBe(text);
});

test.each([
  [{ reason: 'noSpace', missingBytes: 46_100_000 }, 'Free up 47 MB'],
  [{ reason: 'noSpace', missingBytes: 1 }, 'Free up 0.1 kB'],
  [{ reason: 'connectionLost' }, 'Connection lost at 41%'],
  [{ reason: 'serverError', status: 503 }, 'Server error (503)'],
  [{ reason: 'damaged' }, 'The download was damaged'],
  [{ reason: 'appUpdateNeeded' }, 'App update needed'],
  [{ reason: 'tooLarge', limit: 1e9 }, 'over the 1 GB limit'],
  [{ reason: 'responseTooLarge', limit: 2e6 }, 'over the 2 MB limit'],
])('describes the failure %j', (failure, expectedText) => {
  const { title, hint } = describeFailure({ failure, progress: 0.419 }, context);
  expect(`${title} ${hint}`).toContain(expectedText);
  expect(hint).not.toContain('hints.');
});

test('the time estimate ignores resumed bytes, follows the recent rate and survives a restart', () => {
  const clock = jest.spyOn(Date, 'now');
  const estimateRemainingSeconds = createTimeEstimator(1000);
  const samples = [
    [0, 500],
    [1, 600],
    [10, 690],
    [20, 700],
    [21, 10],
    [22, 20],
  ];
  const estimates = samples.map(([seconds, receivedBytes]) => {
    clock.mockReturnValue(seconds * 1000);
    return estimateRemainingSeconds(receivedBytes);
  });
  expect(estimates).toEqual([null, 4, 31, 300, null, 98]);
});
