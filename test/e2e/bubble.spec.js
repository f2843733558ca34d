import {
  dragBubble,
  enableBubble,
  getBubble,
  getBubblePanel,
  getBubbleSwitch,
  getOverlays,
  getPanelButton,
  launchWithBubble,
  translateScreen,
} from './support/bubble.js';
import { expect, test } from './support/fixtures.js';
import { listHistory } from './support/history.js';
import { installPack } from './support/packs.js';
import { expectSpoken } from './support/speech.js';

const GREETING = 'Hi! Did you get to Lyon all right? 😊';

const getCaptureCount = (page) =>
  page.evaluate(() => window.tapglot.simulator.session.getState().bubbleCaptureCount);

test('acceptance 4: a tap on the bubble translates another app in place, and a second tap removes the overlays', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await installPack(page, 'fr');
  await phone.setAirplaneMode(true);
  await enableBubble(page, phone);
  await phone.openApp('Messenger');
  expect(await getCaptureCount(page)).toBe(0);

  await translateScreen(page);
  await expect(getOverlays(page)).toHaveText([
    GREETING,
    'Yes, I just got to the hotel',
    "Great. We're meeting at 19:30 in front of the restaurant, right by the river.",
    "Here's the menu: https://example.com/carte",
    "Tell me if you have any allergies and I'll let them know.",
  ]);
  await expect(getBubblePanel(page)).toContainText(/French → English\s*On-device/);
  const outgoingOverlay = getOverlays(page).nth(1);
  const sourceBox = await page.getByText("Oui, je viens d'arriver").boundingBox();
  for (const [name, value] of Object.entries(await outgoingOverlay.boundingBox())) {
    expect(Math.abs(value - sourceBox[name])).toBeLessThanOrEqual(6);
  }
  await expect(outgoingOverlay).toHaveCSS('background-color', 'rgb(59, 91, 219)');

  await getBubble(page).click();
  await expect(getOverlays(page)).toHaveCount(0);
  await expect(getBubblePanel(page)).toBeHidden();
  expect(await getCaptureCount(page)).toBe(1);
  expect(await listHistory(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lyon');
});

test('the toolbar shows the original, lists, speaks, saves and completes a mixed screen', async ({
  page,
  phone,
}) => {
  await launchWithBubble(phone);
  await installPack(page, 'fr');
  await translateScreen(page);
  await expect(getBubblePanel(page)).toContainText('This is already in English');

  await phone.openApp('Messenger');
  await translateScreen(page);
  await getPanelButton(page, 'Show original').click();
  await expect(getOverlays(page)).toHaveCount(0);
  await getPanelButton(page, 'Show original').click();
  await getPanelButton(page, 'Show as a list').click();
  await phone.expectAccessible();
  await getPanelButton(page, 'Listen').first().click();
  await expectSpoken(page, { text: GREETING });
  await getPanelButton(page, 'Save').click();
  await expect.poll(() => listHistory(page)).toMatchObject([{ origin: 'bubble' }]);

  await phone.openApp('Social feed');
  await expect(getOverlays(page)).toHaveCount(0);
  await translateScreen(page);
  await expect(getOverlays(page).first()).toContainText('The bakery on my street');
  await getPanelButton(page, 'Download Spanish').click();
  await expect(getOverlays(page)).toContainText(['Recent posts', 'Today we climbed', 'The bakery']);
  await expect(getOverlays(page).filter({ hasText: 'finished the book' })).toHaveCount(0);
  expect(phone.onlineRequests).toEqual([]);

  await page.setViewportSize({ width: 390, height: 560 });
  await expect(getOverlays(page)).toHaveCount(0);
  await phone.openApp('News');
  await translateScreen(page);
  await expect(getOverlays(page)).toContainText([
    'After ten years away, the night train will run again this summer.',
  ]);
  await page.mouse.move(150, 250);
  await page.mouse.wheel(0, 120);
  await expect(getOverlays(page)).toHaveCount(0);
});

test('sends nothing without consent, and never a password', async ({ page, phone }) => {
  await launchWithBubble(phone, {
    settings: { bubbleEnabled: false, hasAcceptedScreenReading: false },
  });
  await getBubbleSwitch(page).click();
  await expect(getBubble(page)).toBeHidden();
  await phone.expectAccessible();
  await phone.tap('Agree and continue');
  await expect(page.getByRole('heading', { name: 'Translate screens online?' })).toBeVisible();
  await phone.tap('Not now');

  await phone.openApp('Sign-in form');
  const revealedPassword = 'les vélos dorment dehors';
  await page.getByLabel('Numéro de carte').fill(revealedPassword);
  await translateScreen(page);
  await expect(getBubblePanel(page)).toContainText('Translate this online?');
  expect(phone.onlineRequests).toEqual([]);

  await getPanelButton(page, 'Allow once').click();
  await expect(getOverlays(page)).toContainText(['Password', 'Sign in', 'Forgot your password?']);
  await expect(getBubblePanel(page)).toContainText('Online');
  const sentText = phone.onlineRequests.map((request) => request.postData()).join();
  expect(sentText).toContain('Mot de passe');
  expect(sentText).not.toContain(await page.getByLabel('Mot de passe').inputValue());
  expect(sentText).not.toContain(revealedPassword);

  await page.getByText('Adresse électronique').click();
  await expect(page.getByLabel('Adresse électronique')).toBeFocused();
  await expect(getOverlays(page)).toHaveCount(0);
});

test('reads a game and a manga page through OCR', async ({ page, phone }) => {
  await launchWithBubble(phone);
  for (const languageCode of ['fr', 'ja']) await installPack(page, languageCode);
  await phone.openApp('Game');
  await translateScreen(page);
  await expect(getOverlays(page)).toContainText([
    'The light has been out for three days.',
    "I'll leave right away.",
  ]);
  await phone.openApp('Manga');
  await translateScreen(page);
  await expect(getOverlays(page)).toHaveCount(4);
  await expect(getOverlays(page).first()).toContainText('The moon is so beautiful tonight');
});

test('drags, snaps, opens the picker, reconnects and closes without reading the screen', async ({
  page,
  phone,
}) => {
  await launchWithBubble(phone);
  for (const [openLabel, closeLabel] of [
    ['Translate to: English', 'Close'],
    ['Settings', 'Back'],
  ]) {
    await expect(getBubble(page)).toBeVisible();
    await phone.tap(openLabel);
    await expect(getBubble(page)).toBeHidden();
    await phone.tap(closeLabel);
  }
  await dragBubble(page, { x: 120, y: 700 });
  await page.mouse.up();
  expect(await getCaptureCount(page)).toBe(0);
  await page.reload();
  expect(await getBubble(page).boundingBox()).toMatchObject({ x: 8, y: expect.closeTo(672, 0) });

  await getBubble(page).hover();
  await page.mouse.down();
  await expect(getPanelButton(page, 'Translate to: English')).toBeVisible();
  await page.mouse.up();
  await getPanelButton(page, 'G').click();
  await getPanelButton(page, 'Download German').click();
  await expect(getBubblePanel(page).getByLabel('German works offline')).toBeVisible();
  await getPanelButton(page, /^German/).click();
  await expect(getBubblePanel(page)).toBeHidden();
  await getBubble(page).click({ button: 'right' });
  await expect(getPanelButton(page, 'Translate to: German')).toBeVisible();

  await phone.adjustControls((panel) => panel.getByLabel('Service terminated').check());
  await expect(getBubble(page)).toBeHidden();
  await phone.tap('Reconnect');
  await page.getByRole('checkbox', { name: 'Use Tapglot' }).uncheck();
  await phone.grantInSystemSettings();

  await dragBubble(page, { x: 200, y: 500 });
  const { x, y } = await page.getByTestId('bubble-close-target').boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.up();
  await expect(getBubble(page)).toBeHidden();
  await expect(getBubbleSwitch(page)).not.toBeChecked();
  expect(await getCaptureCount(page)).toBe(0);
});
