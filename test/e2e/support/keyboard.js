import { expect } from '@playwright/test';

export const KEYBOARD_CONTROLS = { permissions: { keyboard: 'granted' } };

export const getKeyboard = (page) => page.getByRole('region', { name: 'Tapglot keyboard' });
export const getKeyboardButton = (page, name) =>
  getKeyboard(page).getByRole('button', { name, exact: true });
export const getMessageField = (page) => page.getByRole('textbox', { name: 'Message' });

/** The messenger must be in front, and the keyboard enabled. */
export async function focusMessageField(page) {
  await getMessageField(page).click();
  await expect(getKeyboard(page)).toBeVisible();
}

/** Taps the on-screen key of each character, which must be on the visible page. */
export async function tapKeys(page, text) {
  for (const character of text) {
    await getKeyboardButton(page, character === ' ' ? 'Space' : character).click();
  }
}

/** Presses the mouse on a key and leaves it down. */
export async function holdKey(page, name) {
  await getKeyboardButton(page, name).hover();
  await page.mouse.down();
}

/** @param side `from` or `to`. */
export async function chooseKeyboardLanguage(page, side, name) {
  const keyboard = getKeyboard(page);
  await keyboard.getByRole('button', { name: 'Change languages' }).click();
  await keyboard.getByRole('button', { name: `Translate ${side}:` }).click();
  await getKeyboardButton(page, name[0]).click();
  await keyboard
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function insertTranslation(page, expectedText) {
  await getKeyboardButton(page, 'Insert').click();
  await expect(getMessageField(page)).toHaveValue(expectedText);
}
