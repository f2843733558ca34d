import {
  chooseKeyboardLanguage,
  focusMessageField,
  getKeyboard,
  getKeyboardButton,
  holdKey,
  KEYBOARD_CONTROLS,
} from '../e2e/support/keyboard.js';
import { installPack } from '../e2e/support/packs.js';
import { expect, test } from './fixtures.js';

test('keyboard', async ({ page, phone, captureScreen }) => {
  const keyboard = getKeyboard(page);
  async function captureState(name, visibleText) {
    await expect(keyboard.getByText(visibleText, { exact: true }).first()).toBeVisible();
    await captureScreen(`keyboard-${name}`);
  }
  await phone.launch({ controls: KEYBOARD_CONTROLS });
  await phone.openApp('Messenger');
  await focusMessageField(page);
  await chooseKeyboardLanguage(page, 'to', 'Italian');
  await captureState('pack-missing', 'Download Italian');
  await installPack(page, 'it');
  await captureState('empty', 'Insert');
  await page.keyboard.type('thank you');
  await captureState('preview', 'On-device');
  const portraitSize = page.viewportSize();
  await page.setViewportSize({ width: 780, height: 422 });
  await page.getByRole('log').focus();
  await focusMessageField(page);
  await captureState('landscape', 'On-device');
  await page.setViewportSize(portraitSize);
  await page.getByRole('log').focus();
  await focusMessageField(page);
  await holdKey(page, 'o');
  await captureState('accents', 'ø');
  await page.mouse.up();
  await page.keyboard.press('Backspace');
  await page.keyboard.insertText(
    '! I have no allergies. I will be a little late. See you at the restaurant',
  );
  await getKeyboardButton(page, 'Numbers and symbols').click();
  await captureState('long-draft', 'On-device');
  await keyboard.getByRole('button', { name: 'Change languages' }).click();
  await captureState('picker', 'Italiano');
  await getKeyboardButton(page, 'Close').click();
  await getKeyboardButton(page, 'Plain typing').click();
  await getKeyboardButton(page, 'Shift').dblclick();
  await captureState('plain', 'Q');
  await getKeyboardButton(page, 'Translate').click();
  for (const [language, keyLabel] of Object.entries({
    French: 'Français',
    Russian: 'й',
    Japanese: 'q',
    Arabic: 'ض',
  })) {
    await chooseKeyboardLanguage(page, 'from', language);
    if (language === 'Arabic') await page.keyboard.insertText('شكرا جزيلا');
    await captureState(language.toLowerCase(), keyLabel);
  }
  await phone.openApp('Sign-in form');
  await page.getByLabel('Mot de passe').click();
  await captureState('password', 'q');
  await page.getByLabel('Numéro de carte').focus();
  await captureState('numbers', '5');
});
