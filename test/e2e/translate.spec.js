import { expect, test } from './support/fixtures.js';
import { getHistoryItems, listHistory } from './support/history.js';

const getInput = (page) => page.getByRole('textbox', { name: 'Text to translate' });
const getResult = (page) => page.getByTestId('translation-result');

test('acceptance 1: a fresh install translates online and saves one history item', async ({
  page,
  phone,
}) => {
  await phone.launch({ isFirstLaunch: true });
  await phone.tap('Skip');
  await phone.chooseLanguage('from', 'English');
  await phone.chooseLanguage('to', 'Spanish');
  await phone.translateText('Where is the station?');
  await expect(getResult(page)).toContainText('¿Dónde está la estación?');
  await expect(getResult(page)).toContainText('Online');
  await phone.expectAccessible();

  // A duplicate within 10 seconds is not saved again.
  await phone.tap('Translate');
  await expect(getResult(page)).toContainText('¿Dónde está la estación?');
  await phone.openTab('History');
  await expect(page.getByRole('button', { name: /¿Dónde está la estación\?/ })).toHaveCount(1);
});

test('Auto changes an equal target, and the result can be copied, starred, enlarged and swapped', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.translateText('Where is the station?');
  await expect(phone.getButton('Translate from: English (auto)')).toBeVisible();
  await expect(phone.getButton('Translate to: Spanish')).toBeVisible();

  await phone.tap('Copy');
  await expect(page.getByRole('alert')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '¿Dónde está la estación?',
  );
  await phone.tap('Star');
  await expect(phone.getButton('Remove star')).toBeVisible();
  await phone.tap('Show full screen');
  await expect(page.getByRole('dialog')).toContainText('¿Dónde está la estación?');
  await phone.expectAccessible();
  await phone.tap('Close');

  await phone.tap('Swap languages');
  await expect(getInput(page)).toHaveValue('¿Dónde está la estación?');
  await expect(getResult(page)).toContainText('Where is the station?');

  await getInput(page).fill('an unfinished draft');
  await phone.openTab('History');
  await getHistoryItems(page).first().click();
  await phone.tap('Translate again');
  await expect(getResult(page)).toContainText('Where is the station?');
  await phone.tap('Undo');
  await expect(getInput(page)).toHaveValue('an unfinished draft');
});

test('ignores blank input, and blocks input over 5,000 characters without cutting it', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.translateText(' \n ');
  await getInput(page).fill('a'.repeat(5001));
  await expect(page.getByText('5,001 / 5,000')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Too long. The limit is 5,000 characters.');
  await expect(phone.getButton('Translate')).toBeDisabled();
  await expect(getInput(page)).toHaveValue('a'.repeat(5001));
  expect(phone.onlineRequests).toEqual([]);
});

test('keeps the input after an online failure, retries, and drops a late response', async ({
  page,
  phone,
}) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'fr' } });
  const endpoint = '**/api/translation/translate';
  await page.route(endpoint, (route) => route.fulfill({ body: '<h1>Sign in to Wi-Fi</h1>' }), {
    times: 1,
  });
  await phone.translateText('Hello');
  await expect(page.getByRole('alert')).toContainText("Couldn't translate online");
  await expect(getInput(page)).toHaveValue('Hello');
  await phone.tap('Retry');
  await expect(getResult(page)).toContainText('Bonjour');

  const heldRoutes = [];
  await page.route(endpoint, (route) =>
    heldRoutes.length === 0 ? heldRoutes.push(route) : route.continue(),
  );
  await phone.translateText('Where is the station?');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await phone.translateText('Thank you');
  await expect(getResult(page)).toContainText('Merci');
  await heldRoutes[0].continue();
  await phone.tap('Star');
  await expect(phone.getButton('Remove star')).toBeVisible();
  await expect(getResult(page)).toContainText('Merci');
});

test('opens the picker with the best guesses when detection confidence is low', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.translateText('zat mek');
  const picker = page.getByRole('dialog', { name: 'Which language is this?' });
  await expect(picker.getByRole('heading', { name: 'Best guesses' })).toBeVisible();
  expect(phone.onlineRequests).toEqual([]);
  await phone.expectAccessible();
  await picker.getByRole('textbox').fill('francais');
  await picker.getByRole('textbox').press('Enter');
  await expect(phone.getButton('Translate from: French')).toBeVisible();
  await expect(getResult(page)).toContainText('Online');
});

test('input of only spaces and invisible characters does nothing', async ({ page, phone }) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'fr' } });
  await phone.translateText(' \u200b\u200e\n');
  await phone.translateText('Hello');
  await expect.poll(() => listHistory(page)).toMatchObject([{ sourceText: 'Hello' }]);
});
