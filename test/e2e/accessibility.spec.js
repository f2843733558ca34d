import { getSpeakerPanel, launchConversation } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const MAX_TAB_PRESS_COUNT = 40;

async function focusByTabKey(page, locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

test('chooses a language, translates and opens History with keys alone', async ({
  page,
  phone,
}) => {
  async function activateControl(locator, text = '') {
    await focusByTabKey(page, locator);
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'es' } });
  const targetButton = phone.getButton('Translate to: Spanish');
  await activateControl(targetButton);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await activateControl(targetButton);
  await activateControl(page.getByRole('textbox', { name: 'Search languages' }), 'french');
  await activateControl(page.getByRole('textbox', { name: 'Text to translate' }), 'Hello');
  await activateControl(phone.getButton('Translate'));
  await expect(page.getByTestId('translation-result')).toContainText('Bonjour');
  await activateControl(page.getByRole('tab', { name: 'History' }));
  await activateControl(page.getByTestId('history-item').getByRole('button').first());
  await expect(phone.getButton('Translate again')).toBeVisible();
});

test('in landscape the tabs and both speakers are side by side', async ({ page, phone }) => {
  await launchConversation(phone);
  await page.setViewportSize({ width: 844, height: 422 });
  const columns = [
    page.getByRole('tablist'),
    getSpeakerPanel(page, 'B'),
    getSpeakerPanel(page, 'A'),
  ];
  await expect(async () => {
    const [tabs, first, second] = await Promise.all(columns.map((column) => column.boundingBox()));
    expect(first.x).toBeGreaterThan(tabs.x + tabs.width);
    expect(second.x).toBeGreaterThan(first.x + first.width);
  }).toPass({ timeout: 10_000 });
  await phone.expectAccessible();
});
