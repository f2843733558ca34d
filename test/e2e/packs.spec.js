import { expect, test } from './support/fixtures.js';
import { listHistory } from './support/history.js';
import { clearPacksAddress, getPackRow, openPacksScreen } from './support/packs.js';

const ENGLISH_TO_GERMAN = { sourceLang: 'en', targetLang: 'de' };
const PACK_MISSING_MESSAGE = 'Download the German pack or go online';

function recordRequests(page, urlPattern) {
  const requests = [];
  page.on('request', (request) => urlPattern.test(request.url()) && requests.push(request));
  return requests;
}

const searchLanguages = (page, query) =>
  page.getByRole('textbox', { name: 'Search languages' }).fill(query);

const selectControl = (phone, name, label) =>
  phone.adjustControls((panel) => panel.getByLabel(name).selectOption({ label }));

async function expectDeviceResult(page, translatedText) {
  await expect(page.getByText(translatedText, { exact: true })).toBeVisible();
  await expect(page.getByText('On-device', { exact: true })).toBeVisible();
}

test('acceptance 2: a downloaded pack translates in airplane mode', async ({ page, phone }) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'fr' } });
  await openPacksScreen(page);
  await expect(getPackRow(page, 'English')).toContainText('Included');
  await searchLanguages(page, ' FRANCAIS ');
  await phone.tap('Download French');
  await expect(phone.getButton('Delete French')).toBeVisible();

  await phone.setAirplaneMode(true);
  await page.reload();
  await phone.translateText('Hello');
  await expectDeviceResult(page, 'Bonjour');
  expect(phone.onlineRequests).toEqual([]);

  await test.step('the screen opens offline, and deleting frees the storage', async () => {
    await openPacksScreen(page);
    await expect(getPackRow(page, 'Arabic')).toContainText('201 kB');
    await phone.expectAccessible();
    await phone.tap('Delete French');
    await phone.tap('Delete');
    await expect(page.getByText('0 kB used', { exact: true })).toBeVisible();
    await phone.tap('Back');
    await phone.translateText('Hello');
    await expect(page.getByText('Download the French pack or go online')).toBeVisible();
  });
});

test('acceptance 3: offline without a pack asks for it and saves nothing', async ({
  page,
  phone,
}) => {
  await phone.launch({ settings: ENGLISH_TO_GERMAN, controls: { isAirplaneMode: true } });
  await phone.translateText('Where is the station?');
  await expect(page.getByText(PACK_MISSING_MESSAGE)).toBeVisible();
  expect(await listHistory(page)).toEqual([]);

  await test.step('the download from the message runs the translation by itself', async () => {
    await phone.tap('Download German pack');
    await expect(getPackRow(page, 'German')).toContainText('Waiting for a connection');
    await phone.setAirplaneMode(false);
    await expectDeviceResult(page, 'Wo ist der Bahnhof?');
  });
});

test('a download from the picker asks on a metered connection, then translates', async ({
  page,
  phone,
}) => {
  const packRequests = recordRequests(page, /\/packs\//);
  await phone.launch({
    settings: { ...ENGLISH_TO_GERMAN, enginePref: 'deviceOnly' },
    controls: { isMetered: true },
  });
  await phone.translateText('Where is the station?');
  await expect(page.getByText(PACK_MISSING_MESSAGE)).toBeVisible();
  expect(packRequests).toEqual([]);

  const question = page.getByRole('dialog', { name: 'Download on mobile data?' });
  await phone.tap('Download German pack');
  await expect(question).toContainText('Downloading German uses 201 kB of data');
  await phone.getButton('Close', question).click();

  await page.getByRole('button', { name: 'Translate to:' }).click();
  await searchLanguages(page, 'German');
  await phone.tap('Download German');
  await expect(question).toBeVisible();
  expect(packRequests.filter((request) => request.url().endsWith('.zip'))).toEqual([]);
  await phone.tap('Download now');
  await expect(page.getByRole('img', { name: 'German works offline' })).toBeVisible();
  await phone.tap('Close');
  await expectDeviceResult(page, 'Wo ist der Bahnhof?');
});

test('a dropped download resumes, and a retained zip survives a reload', async ({
  page,
  phone,
}) => {
  const zipRequests = recordRequests(page, /ja-.*\.zip$/);
  const row = getPackRow(page, 'Japanese');
  await phone.launch();
  await openPacksScreen(page, 'ja');
  await selectControl(phone, 'Free space', '300 kB');
  await phone.adjustControls((panel) => panel.getByLabel('Drop the download').check());
  await phone.tap('Download Japanese');
  await expect(row).toContainText('Connection lost at 40%');
  await phone.tap('Retry Japanese download');
  await expect(row).toContainText('Free up 110 kB');

  await page.reload();
  await selectControl(phone, 'Free space', '11.2 GB');
  await openPacksScreen(page);
  await phone.tap('Retry Japanese download');
  await expect(phone.getButton('Delete Japanese')).toBeVisible();
  expect(zipRequests.map((request) => request.headers().range)).toEqual([
    undefined,
    expect.stringMatching(/^bytes=80\d{3}-$/),
  ]);
});

test('downloads queue, continue across screens and can be cancelled', async ({ page, phone }) => {
  await phone.launch({ controls: { downloadBytesPerSecond: 10_000 } });
  await openPacksScreen(page);
  await phone.getButton('Download Albanian').dblclick();
  await phone.tap('Download Arabic');
  await phone.tap('Back');
  await openPacksScreen(page);
  await expect(getPackRow(page, 'Albanian')).toContainText(/of 201 kB · about \d+ (s|min) left/);
  await expect(getPackRow(page, 'Arabic')).toContainText('Next in line');
  await phone.tap('Cancel Albanian download');
  await selectControl(phone, 'Download speed', 'Unlimited');
  await expect(phone.getButton('Delete Arabic')).toBeVisible();
  await expect(page.getByText('201 kB used')).toBeVisible();

  await test.step('a download that another feature started asks through the link', async () => {
    await phone.adjustControls((panel) => panel.getByLabel('Metered connection').check());
    await page.evaluate(() => window.tapglot.services.packManager.downloadPack('it'));
    await openPacksScreen(page, 'it');
    await phone.tap('Wait for Wi-Fi');
    await expect(getPackRow(page, 'Italian')).toContainText('Waiting for Wi-Fi');
    await phone.adjustControls((panel) => panel.getByLabel('Metered connection').uncheck());
    await expect(phone.getButton('Delete Italian')).toBeVisible();
  });
});

test('an unset packs address links to the Servers screen', async ({ page, phone, baseURL }) => {
  await phone.launch({ settings: ENGLISH_TO_GERMAN });
  await clearPacksAddress(page);
  await page.getByRole('button', { name: 'Translate to:' }).click();
  await searchLanguages(page, 'German');
  await phone.tap('Download German');
  await expect(page.getByText('No pack server is set')).toBeVisible();
  await phone.tap('Server settings');
  await page.getByRole('group', { name: /pack/i }).getByRole('textbox').fill(`${baseURL}/packs`);
  await phone.tap('Save');
  await openPacksScreen(page);
  await expect(phone.getButton('Delete German')).toBeVisible();
});
