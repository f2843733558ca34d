import {
  clearPacksAddress,
  getPackRow,
  installPack,
  openPacksScreen,
  setControls,
} from '../e2e/support/packs.js';
import { expect, test } from './fixtures.js';

const CATALOG_URL = '**/packs/catalog.json';

test('packs: downloads', async ({ page, phone, captureScreen }) => {
  const search = page.getByRole('textbox', { name: 'Search languages' });
  await phone.launch();
  await openPacksScreen(page);
  await expect(phone.getButton('Download Arabic')).toBeVisible();
  await captureScreen('packs-empty');

  await installPack(page, 'fr');
  await setControls(page, { shouldDropDownload: true });
  await search.fill('German');
  await phone.tap('Download German');
  await expect(getPackRow(page, 'German')).toContainText('Connection lost');
  await setControls(page, { downloadBytesPerSecond: 10_000 });
  await search.fill('Japanese');
  await phone.tap('Download Japanese');
  await phone.tap('Back');
  await openPacksScreen(page);
  await expect(getPackRow(page, 'Japanese')).toContainText(/[3-9]\d of .* left/);
  await captureScreen('packs-downloading');

  await phone.tap('Cancel Japanese download');
  await phone.tap('Delete French');
  await captureScreen('packs-delete');
  await phone.tap('Cancel');

  await setControls(page, { isMetered: true, downloadBytesPerSecond: 0, capacityBytes: 300_000 });
  await phone.tap('Start now: German');
  await expect(phone.getButton('Download now')).toBeVisible();
  await captureScreen('packs-metered');
  await page.route(CATALOG_URL, async (route) => {
    const catalog = await (await route.fetch()).json();
    catalog.packs.find((entry) => entry.languageCode === 'fr').version = 'sample-2';
    await route.fulfill({ json: catalog });
  });
  await phone.tap('Download now');
  await expect(getPackRow(page, 'German')).toContainText('Not enough space');
  await captureScreen('packs-update-and-no-space');

  await search.fill('Latin');
  await captureScreen('packs-no-match');
});

test('packs: catalog states', async ({ page, phone, captureScreen }) => {
  await phone.launch({ controls: { isAirplaneMode: true } });
  await openPacksScreen(page, 'it');
  await captureScreen('packs-offline');

  const pendingRoute = new Promise((resolve) => page.route(CATALOG_URL, resolve, { times: 1 }));
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Loading the list of packs')).toBeVisible();
  await captureScreen('packs-loading');
  await (await pendingRoute).fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' });
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('packs-catalog-error');

  await clearPacksAddress(page);
  await phone.tap('Download Italian');
  await expect(getPackRow(page, 'Italian')).toContainText('No pack server is set');
  await captureScreen('packs-no-server');
});

test('packs: error card and picker', async ({ page, phone, captureScreen }) => {
  await phone.launch({
    settings: { sourceLang: 'en', targetLang: 'de' },
    controls: { isAirplaneMode: true, downloadBytesPerSecond: 10_000 },
  });
  await phone.translateText('A table for two, please');
  await expect(phone.getButton('Download German pack')).toBeVisible();
  await captureScreen('packs-panel');
  await phone.tap('Download German pack');
  await expect(getPackRow(page, 'German')).toContainText('Waiting for a connection');
  await captureScreen('packs-panel-waiting');
  await phone.setAirplaneMode(false);
  await expect(getPackRow(page, 'German')).toContainText('left');
  await captureScreen('packs-panel-downloading');
  await page.getByRole('button', { name: 'Translate to:' }).click();
  await page.getByRole('textbox', { name: 'Search languages' }).fill('g');
  await captureScreen('packs-picker');
});
