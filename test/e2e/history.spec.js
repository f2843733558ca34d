import Papa from 'papaparse';
import { expect, test } from './support/fixtures.js';
import {
  downloadSharedFile,
  getHistoryItems,
  getShareSheet,
  listHistory,
  seedHistory,
  simulateNewerDatabase,
  swipeHistoryItem,
} from './support/history.js';
import { expectSpoken } from './support/speech.js';

const ITEMS = [
  { sourceText: 'Where is the station?', translatedText: '¿Dónde está la estación?' },
  {
    sourceText: 'She said "yes", twice',
    translatedText: '彼女は「はい」と二回言った',
    targetLang: 'ja',
    origin: 'bubble',
  },
  {
    sourceText: 'Скидка 50%\nсегодня',
    translatedText: 'خصم 50% اليوم',
    sourceLang: 'ru',
    targetLang: 'ar',
    origin: 'camera',
  },
];

async function openHistory({ page, phone }, overridesList = ITEMS) {
  await phone.launch();
  await seedHistory(page, overridesList);
  await phone.openTab('History');
  return getHistoryItems(page);
}

test('acceptance 10: the starred filter shows only the starred item', async ({ page, phone }) => {
  const items = await openHistory({ page, phone });
  await phone.getButton('Star', items.filter({ hasText: 'station' })).click();
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await expect(items).toHaveText([/Where is the station/]);
  await phone.expectAccessible();

  await page.getByRole('radio', { name: 'Bubble' }).click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await phone.tap('Show everything');
  await expect(items).toHaveCount(3);

  const searchField = page.getByRole('textbox', { name: 'Search history' });
  await searchField.fill(' DONDE esta ');
  await expect(items).toHaveText([/Dónde está/]);
  await searchField.fill('%');
  await expect(items).toHaveText([/Скидка/]);
});

test('acceptance 11: CSV export keeps quotes and non-Latin scripts', async ({ page, phone }) => {
  await openHistory({ page, phone });
  await phone.tap('Export');
  await expect(page.getByText('3 translations')).toBeVisible();
  await page.getByRole('button', { name: 'CSV file' }).click();
  const { fileName, contents } = await downloadSharedFile(page);
  expect(fileName).toMatch(/^tapglot-history-[\d-]+\.csv$/);
  expect(contents).toMatch(/^\ufeff"createdAt","sourceLang","targetLang","sourceText",/);
  const { data: rows } = Papa.parse(contents, { header: true, skipEmptyLines: true });
  expect(rows).toMatchObject(ITEMS.toReversed());

  await page.getByRole('radio', { name: 'Bubble' }).click();
  await phone.tap('Export');
  await page.getByRole('radio', { name: '1 translation' }).click();
  await page.getByRole('button', { name: 'Share as text' }).click();
  await expect(getShareSheet(page)).toContainText('彼女は「はい」と二回言った');
  await expect(getShareSheet(page)).not.toContainText('station');
});

test('acceptance 12: deleting one item and clearing all leaves the empty state', async ({
  page,
  phone,
}) => {
  const items = await openHistory({ page, phone });
  await swipeHistoryItem(page, items.nth(1));
  await expect(items).toHaveText([/Скидка/, /station/]);
  await phone.tap('Undo');
  await expect(items).toHaveText([/Скидка/, /She said/, /station/]);
  await swipeHistoryItem(page, items.first());
  await expect(items).toHaveCount(2);

  await phone.getButton('Star', items.first()).click();
  await phone.tap('Clear all');
  const confirmation = page.getByRole('dialog', { name: 'Clear all history?' });
  await expect(confirmation).toContainText(
    '2 translations for good. That includes 1 starred item.',
  );
  await phone.getButton('Clear all', confirmation).click();
  await expect(page.getByText('No translations yet')).toBeVisible();
  await expect(phone.getButton('Export')).toBeDisabled();
  expect(await listHistory(page)).toEqual([]);
});

test('pages through history, and acts on an item from its detail screen', async ({
  page,
  phone,
}) => {
  const olderItems = Array.from({ length: 60 }, (_, index) => ({
    sourceText: `Sentence ${index}.`,
    createdAt: '2025-03-04T12:00:00.000Z',
  }));
  const items = await openHistory({ page, phone }, [...olderItems, ...ITEMS]);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today', /March \d, 2025/]);

  await items.getByText('She said').click();
  await phone.tap('Delete');
  await expect(phone.getButton('Undo')).toBeVisible();
  await expect(items.getByText('She said')).toHaveCount(0);

  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(items.last()).toContainText('Sentence 0.', { timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.getByRole('textbox', { name: 'Search history' }).fill('where');
  await expect(items).toHaveCount(1);
  await items.click();
  const card = page.getByTestId('history-detail');
  await phone.getButton('Star', card).click();
  await expect(phone.getButton('Remove star', card)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(ITEMS[0].translatedText);
  await phone.tap('Listen');
  await expectSpoken(page, { text: ITEMS[0].translatedText, languageCode: 'es' });
  await phone.tap('Share');
  await expect(getShareSheet(page)).toContainText('Where is the station?');
  await phone.tap('Done');
  await phone.tap('Translate again');
  await expect(page.getByTestId('translation-result')).toContainText(ITEMS[0].translatedText);
});

test('keeps a newer database, starts a new one and restores the old one later', async ({
  page,
  phone,
}) => {
  const items = await openHistory({ page, phone });
  await simulateNewerDatabase(page);
  await phone.openTab('History');
  await expect(page.getByText('A newer version of Tapglot saved it.')).toBeVisible();
  await phone.tap('Start a new history');
  await phone.tap('Try to restore it');
  await expect(page.getByText("It still can't be opened")).toBeVisible();
  await seedHistory(page, [{ sourceText: 'In the new file' }]);

  await page.evaluate(async () => {
    const archive = await window.tapglot.services.sqlite.openDatabase('tapglot.db');
    await archive.execAsync('PRAGMA user_version = 1');
    await archive.closeAsync();
  });
  await phone.tap('Try to restore it');
  await expect(items).toHaveText([/In the new file/, /Скидка/, /She said/, /station/]);
});

test('a second tab explains the lock and gets history once the first closes', async ({
  page,
  phone,
  context,
}) => {
  await openHistory({ page, phone });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('dialog', { name: 'open in another tab' }).getByRole('button').click();
  await secondPage.getByRole('tab', { name: 'History' }).click();
  await expect(secondPage.getByText('Close that one, then try again.')).toBeVisible();
  await page.close();
  await secondPage.getByRole('button', { name: 'Retry' }).click();
  await expect(getHistoryItems(secondPage)).toHaveCount(3);
});
