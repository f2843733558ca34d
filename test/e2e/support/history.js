import { readFile } from 'node:fs/promises';
import { createTranslation } from '../../support/createTranslation.js';

/** The rows that the History tab has rendered. */
export const getHistoryItems = (page) => page.getByTestId('history-item');

export const getShareSheet = (page) => page.getByRole('dialog', { name: 'Share', exact: true });

/** Resolves the first page of stored Translations, newest first. */
export async function listHistory(page) {
  const { translations } = await page.evaluate(() =>
    window.tapglot.services.history.listTranslations(),
  );
  return translations;
}

/** Saves one Translation for each object of overrides, in order. */
export async function seedHistory(page, overridesList) {
  await page.evaluate(
    (translations) =>
      Promise.all(translations.map(window.tapglot.services.history.saveTranslation)),
    overridesList.map(createTranslation),
  );
}

/** Drags the row `item` to the left with the mouse, by `fraction` of its width. */
export async function swipeHistoryItem(page, item, fraction = 0.6) {
  await item.hover();
  const { x, y, width, height } = await item.boundingBox();
  const startX = x + width * 0.75;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - width * fraction, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Downloads the file on the share sheet, closes the sheet and resolves `{ fileName, contents }`. */
export async function downloadSharedFile(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getShareSheet(page).getByRole('button', { name: 'Download' }).click(),
  ]);
  const contents = await readFile(await download.path(), 'utf8');
  await getShareSheet(page).getByRole('button', { name: 'Done' }).click();
  return { fileName: download.suggestedFilename(), contents };
}

/** Marks the database as written by a later release, and reloads the app. */
export async function simulateNewerDatabase(page) {
  await page.evaluate(() =>
    window.tapglot.services.database.runQuery((connection) =>
      connection.execAsync('PRAGMA user_version = 999'),
    ),
  );
  await page.reload();
}
