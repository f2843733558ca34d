import {
  getHistoryItems,
  getShareSheet,
  seedHistory,
  simulateNewerDatabase,
  swipeHistoryItem,
} from '../e2e/support/history.js';
import { expect, test } from './fixtures.js';

const HOUR_MS = 3_600_000;
const ROWS = [
  [80, 'phrase', 'en', 'ar', 'I am allergic to peanuts.', 'لدي حساسية من الفول السوداني.'],
  [25, 'keyboard', 'en', 'it', 'thank you', 'grazie'],
  [24, 'bubble', 'fr', 'en', 'On se retrouve devant le café.', 'See you outside the café.'],
  [2, 'conversation', 'en', 'ja', 'Where can I buy a ticket?', '切符はどこで買えますか？'],
  [1, 'camera', 'it', 'en', 'Risotto ai funghi', 'Mushroom risotto'],
  [0, 'text', 'en', 'es', 'Where is the station?', '¿Dónde está la estación?'],
];

test('history', async ({ page, phone, captureScreen }) => {
  async function captureText(name, text) {
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(`history-${name}`);
  }
  await phone.launch();
  await phone.openTab('History');
  await captureText('empty', 'No translations yet');
  await seedHistory(
    page,
    ROWS.map(([ageHours, origin, sourceLang, targetLang, sourceText, translatedText]) => ({
      createdAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      starred: ageHours === 0,
      origin,
      sourceLang,
      targetLang,
      sourceText,
      translatedText,
    })),
  );
  const items = getHistoryItems(page);
  await captureText('list', 'Where is the station?');
  await swipeHistoryItem(page, items.nth(1));
  await captureText('undo', 'Translation deleted');
  await phone.tap('Undo');
  await items.first().click();
  await captureText('detail', 'Translate again');
  await phone.tap('Back');
  await phone.tap('Clear all');
  await captureText('clear', 'Clear all history?');
  await phone.tap('Cancel');
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await phone.tap('Export');
  await captureText('export', 'Only what the filter shows');
  await page.getByRole('button', { name: 'CSV file' }).click();
  await expect(getShareSheet(page)).toBeVisible();
  await captureScreen('history-share');
  await phone.tap('Done');
  await page.getByRole('textbox', { name: 'Search history' }).fill('umbrella');
  await captureText('no-match', 'Nothing found');
  await simulateNewerDatabase(page);
  await phone.openTab('History');
  await captureText('failure', "Can't open your history");
  await phone.tap('Start a new history');
  await captureText('archive', 'Your earlier history is kept');
});
