import {
  enableBubble,
  getBubble,
  getBubblePanel,
  getOverlays,
  sendMessage,
  translateScreen,
} from '../e2e/support/bubble.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openPacksScreen } from '../e2e/support/packs.js';

test('downloads the French pack, goes offline and translates a typed message in place', async ({
  page,
  phone,
}) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'fr' } });
  await test.step('download', async () => {
    await openPacksScreen(page, 'fr');
    await phone.tap('Download French');
    await expect(phone.getButton('Delete French')).toBeVisible({ timeout: 300_000 });
    await page.evaluate(() => window.tapglot.simulator.openDeepLink('tapglot://translate'));
  });
  await phone.setAirplaneMode(true);

  await test.step('English to French on the Translate tab', async () => {
    await phone.translateText('The red car is in front of the house.');
    await expect(page.getByText(/voiture rouge.*maison/).first()).toBeVisible({ timeout: 90_000 });
    expect(page.workers().some((worker) => worker.url().includes('ort.wasm'))).toBe(true);
  });

  await test.step('French to English with the bubble', async () => {
    await enableBubble(page, phone);
    await phone.openApp('Messenger');
    await sendMessage(page, 'Mon frère travaille dans un hôpital.');
    await translateScreen(page);
    await expect(
      getOverlays(page).filter({ hasText: /brother works (in|at) a hospital/ }),
    ).toBeVisible();
    await expect(getBubblePanel(page)).toContainText(/French → English\s*On-device/);
    await getBubble(page).click();
    await expect(getOverlays(page)).toHaveCount(0);
  });
  expect(phone.onlineRequests).toEqual([]);
});
