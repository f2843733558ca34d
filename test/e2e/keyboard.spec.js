import { expect, test } from './support/fixtures.js';
import { listHistory } from './support/history.js';
import {
  chooseKeyboardLanguage,
  focusMessageField,
  getKeyboard,
  getKeyboardButton,
  getMessageField,
  holdKey,
  insertTranslation,
  KEYBOARD_CONTROLS,
  tapKeys,
} from './support/keyboard.js';

const getLastMessage = (page) => page.getByRole('log').locator('p').last();

async function openMessenger({ page, phone }) {
  await phone.openApp('Messenger');
  await focusMessageField(page);
}

test('acceptance 8: "thank you" with target Italian inserts "grazie"', async ({ page, phone }) => {
  await phone.launch({ controls: KEYBOARD_CONTROLS });
  await openMessenger({ page, phone });
  await chooseKeyboardLanguage(page, 'to', 'Italian');
  await tapKeys(page, 'thank you');
  await getKeyboardButton(page, 'Download Italian').click();
  await expect(phone.getButton('Delete Italian')).toBeVisible();

  await openMessenger({ page, phone });
  await expect(getKeyboard(page).getByRole('status')).toHaveText('grazie');
  await expect(getKeyboard(page)).toContainText('On-device');
  await expect(getMessageField(page)).toHaveValue('');
  await phone.expectAccessible();
  await insertTranslation(page, 'grazie');
  await getKeyboardButton(page, 'Send').click();
  await expect(getLastMessage(page)).toHaveText('grazie');
  expect(phone.onlineRequests).toEqual([]);
  expect(await listHistory(page)).toEqual([]);
});

test('physical keys, paste and composed input edit the draft, online once allowed', async ({
  page,
  phone,
}) => {
  await phone.launch({ controls: KEYBOARD_CONTROLS });
  await openMessenger({ page, phone });
  await getKeyboardButton(page, 'Allow online').click();
  await page.getByRole('switch', { name: 'Allow online in keyboard' }).click();
  await page.getByRole('switch', { name: 'Save keyboard translations' }).click();

  await openMessenger({ page, phone });
  await page.evaluate(() => navigator.clipboard.writeText('Thank'));
  await page.keyboard.press('ControlOrMeta+v');
  await page.keyboard.type(' yiu');
  for (const key of ['ArrowLeft', 'Backspace', 'o']) await page.keyboard.press(key);
  await expect(getKeyboard(page)).toContainText('Thank yo|u');
  await expect(getKeyboard(page)).toContainText('Online');
  await page.keyboard.press('Enter');
  await expect(getMessageField(page)).toHaveValue('Gracias');
  await page.keyboard.press('Enter');
  await expect(getLastMessage(page)).toHaveText('Gracias');
  await expect
    .poll(() => listHistory(page))
    .toMatchObject([{ origin: 'keyboard', engine: 'online' }]);

  const devtools = await page.context().newCDPSession(page);
  await page.keyboard.type('zzz caf');
  await devtools.send('Input.imeSetComposition', { text: '´', selectionStart: 1, selectionEnd: 1 });
  await page.keyboard.insertText('é');
  await expect(getKeyboard(page)).toContainText('zzz café|');
  await phone.tap('Where is the station?');
  await insertTranslation(page, '¿Dónde está la estación?');
});

test('plain typing keeps the draft, and sign-in fields bypass the draft', async ({
  page,
  phone,
}) => {
  await phone.launch({ controls: KEYBOARD_CONTROLS });
  await openMessenger({ page, phone });
  await getKeyboardButton(page, 'Shift').click();
  await tapKeys(page, 'Caf');
  await holdKey(page, 'e');
  await expect(getKeyboard(page).getByText('ê')).toBeVisible();
  await page.mouse.up();
  await getKeyboardButton(page, 'Plain typing').click();
  await getKeyboardButton(page, 'Shift').dblclick();
  await tapKeys(page, ' OK');
  await page.keyboard.insertText('👨‍👩‍👧');
  await getKeyboardButton(page, 'Backspace').click();
  await getKeyboardButton(page, 'Send').click();
  await expect(getLastMessage(page)).toHaveText('Café OK');

  await page.keyboard.type('oops');
  await holdKey(page, 'Backspace');
  await expect(getMessageField(page)).toHaveValue('');
  await page.mouse.up();
  await getKeyboardButton(page, 'Translate').click();
  await page.keyboard.type('unsent');

  await phone.openApp('Sign-in form');
  await page.getByLabel('Mot de passe').fill('');
  await tapKeys(page, 'abc');
  await expect(page.getByLabel('Mot de passe')).toHaveValue('abc');
  await expect(getKeyboard(page)).toContainText('Typed directly, not translated');
  await page.getByLabel('Numéro de carte').click();
  await tapKeys(page, '42');
  await expect(page.getByLabel('Numéro de carte')).toHaveValue('42');

  await openMessenger({ page, phone });
  await expect(getKeyboard(page)).toContainText('Type in English');
  await getKeyboardButton(page, 'Switch keyboard').click();
  await phone.tap("This computer's keyboard");
  await page.keyboard.type('salut');
  await expect(getMessageField(page)).toHaveValue('salut');
  await expect(getKeyboard(page)).toBeHidden();
});
