import {
  chooseDictionaryLanguage,
  getHeadword,
  getWordField,
  lookUpWord,
  NO_ENTRY_CONSOLE_ERROR,
} from './support/dictionary.js';
import { expect, test } from './support/fixtures.js';
import { getShareSheet } from './support/history.js';
import { setControls } from './support/packs.js';
import { expectSpoken, listUtterances } from './support/speech.js';

// One second of silence: a WAV header for 8,000 unsigned 8-bit mono samples, then the samples.
const RECORDING = Buffer.concat([
  Buffer.from(
    '52494646641f000057415645666d74201000000001000100401f0000401f00000100080064617461401f0000',
    'hex',
  ),
  Buffer.alloc(8000, 128),
]);

test('opens from a one-word result, speaks, and stars and shares words', async ({
  page,
  phone,
}) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'fr' } });
  await phone.translateText('Hello');
  await page.getByRole('link', { name: /Bonjour/ }).click();
  await expect(page.getByText('/bɔ̃.ʒuʁ/')).toBeVisible();
  await phone.tap('Listen');
  await expectSpoken(page, { text: 'bonjour', languageCode: 'fr' });
  await phone.expectAccessible();
  await phone.tap('salut');
  await expect(getHeadword(page, 'salut')).toBeVisible();
  await phone.tap('Star');

  await phone.tap('Clear search');
  await chooseDictionaryLanguage(page, 'English');
  const requestCount = phone.onlineRequests.length;
  await getWordField(page).pressSequentially(' RUN. ');
  await phone.tap('Look up');
  await phone.tap('More meanings');
  await expect(page.getByText('To stand as a candidate.')).toBeVisible();
  expect(phone.onlineRequests).toHaveLength(requestCount + 1);
  await phone.tap('Star');
  await expect(phone.getButton('Remove star')).toBeVisible();

  await page.reload();
  await phone.tap('Dictionary');
  await phone.getButton('Remove star').first().click();
  await expect(phone.getButton('Remove star')).toHaveCount(1);
  await phone.tap('Undo');
  await expect(phone.getButton('Remove star')).toHaveCount(2);
  await phone.tap('Share starred words');
  await expect(getShareSheet(page)).toContainText('English\n• run\n\nFrench\n• salut');
  await phone.tap('Done');
  await phone.tap('salut French');
  await expect(page.getByText('/sa.ly/')).toBeVisible();
});

test('explains a missing entry, a server failure and being offline, and recovers', async ({
  page,
  phone,
}) => {
  phone.expectedConsoleErrors.push(NO_ENTRY_CONSOLE_ERROR);
  await phone.launch();
  await phone.tap('Dictionary');
  await lookUpWord(page, 'stashun');
  await expect(page.getByText('No entry')).toBeVisible();
  await phone.tap('station');
  await expect(getHeadword(page, 'station')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Sample words' })).toBeHidden();

  await setControls(page, { shouldFailOnline: true });
  await lookUpWord(page, 'train');
  await expect(page.getByText("Couldn't look this up")).toBeVisible();
  await setControls(page, { shouldFailOnline: false });
  await phone.tap('Retry');
  await expect(getHeadword(page, 'train')).toBeVisible();

  await phone.setAirplaneMode(true);
  await expect(getHeadword(page, 'train')).toBeVisible();
  await lookUpWord(page, 'moon');
  await expect(page.getByText('Dictionary needs internet')).toBeVisible();
  await phone.tap('Network settings');
  await phone.tap('Turn off airplane mode');
  await expect(getHeadword(page, 'moon')).toBeVisible();
});

test('sends nothing under On-device only and links to that setting', async ({ page, phone }) => {
  await phone.launch({ settings: { enginePref: 'deviceOnly' } });
  await phone.tap('Dictionary');
  await lookUpWord(page, 'water');
  await expect(page.getByText('Dictionary is off')).toBeVisible();
  await phone.tap('Change this setting');
  expect(phone.onlineRequests).toEqual([]);
  await page.getByRole('radio', { name: 'Prefer on-device' }).click();
  await phone.tap('Back');
  await expect(getHeadword(page, 'water')).toBeVisible();
});

test('renders a sparse entry and requests its recording only on tap', async ({ page, phone }) => {
  let recordingRequestCount = 0;
  await page.route('/api/dictionary/en/echo', (route) =>
    route.fulfill({ json: [{ phonetics: [{ audio: '/echo.wav' }] }] }),
  );
  await page.route('/echo.wav', (route) => {
    recordingRequestCount += 1;
    return route.fulfill({ contentType: 'audio/wav', body: RECORDING });
  });
  await phone.launch({ settings: { speechRate: 0.5 } });
  await phone.tap('Dictionary');
  await lookUpWord(page, 'echo');
  await expect(getHeadword(page, 'echo')).toBeVisible();
  expect(recordingRequestCount).toBe(0);
  await phone.tap('Listen');
  await expect.poll(() => recordingRequestCount).toBe(1);
  await expect(phone.getButton('Listen')).toBeVisible();
  expect(await listUtterances(page)).toEqual([]);
});
