import { expect } from '@playwright/test';

export const getBubble = (page) => page.getByTestId('bubble');
export const getBubbleSwitch = (page) => page.getByRole('switch', { name: 'Translate any screen' });
export const getOverlays = (page) => page.getByTestId('bubble-overlay');
export const getBubblePanel = (page) => page.getByRole('group', { name: 'Screen translation' });

export function getPanelButton(page, name) {
  return getBubblePanel(page).getByRole('button', { name, exact: true });
}

/** Launches the app with both permissions granted and the bubble on. */
export function launchWithBubble(phone, { settings, controls } = {}) {
  const permissions = { overlay: 'granted', screenReading: 'granted', ...controls?.permissions };
  return phone.launch({
    settings: { bubbleEnabled: true, hasAcceptedScreenReading: true, ...settings },
    controls: { ...controls, permissions },
  });
}

/** Switches the bubble on from the Translate tab and grants both permissions as a user does. */
export async function enableBubble(page, phone) {
  await getBubbleSwitch(page).click();
  await phone.tap('Open settings: Show over other apps');
  await phone.grantInSystemSettings();
  await phone.tap('Open settings: Read the screen on tap');
  await phone.tap('Agree and continue');
  await phone.grantInSystemSettings();
  await expect(getBubble(page)).toBeVisible();
}

export function waitForBubbleResult(page) {
  return expect(getBubble(page)).toHaveAttribute('data-state', /showing|error/, {
    timeout: 90_000,
  });
}

/** Taps the idle bubble and waits until the whole screen has been handled. */
export async function translateScreen(page) {
  await expect(page.locator('#foreground-app canvas:not([data-ready])')).toHaveCount(0);
  await expect(getBubble(page)).toHaveAttribute('data-state', 'idle');
  await getBubble(page).click();
  await waitForBubbleResult(page);
}

/** Sends `text` in the open sample messenger. */
export async function sendMessage(page, text) {
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill(text);
  await field.press('Enter');
}

/** Presses the bubble and moves it to the page coordinates `{ x, y }`, without releasing it. */
export async function dragBubble(page, { x, y }) {
  await getBubble(page).hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });
}
