import {
  dragBubble,
  getBubble,
  getBubbleSwitch,
  getPanelButton,
  launchWithBubble,
  translateScreen,
} from '../e2e/support/bubble.js';
import { installPack, setControls } from '../e2e/support/packs.js';
import { test } from './fixtures.js';

const SAMPLE_APPS = ['Messenger', 'Social feed', 'News', 'Sign-in form', 'Manga', 'Game'];

test('bubble setup', async ({ page, phone, captureScreen }) => {
  await phone.launch();
  await getBubbleSwitch(page).click();
  await phone.tap('Open settings: Show over other apps');
  await phone.grantInSystemSettings();
  await captureScreen('bubble-setup');
  await phone.tap('Open settings: Read the screen on tap');
  await captureScreen('bubble-disclosure');
  await phone.tap('Agree and continue');
  await phone.tap('Back to Tapglot');
  await phone.tap("Android won't let you turn it on?");
  await captureScreen('bubble-restricted');
  await phone.tap('Close');
  await phone.tap('Open settings: Read the screen on tap');
  await phone.grantInSystemSettings();
  await captureScreen('bubble-consent');
  await phone.tap('Not now');
  await captureScreen('bubble-on');
  await phone.adjustControls((panel) => panel.getByLabel('Service terminated').check());
  await captureScreen('bubble-reconnect');
});

test('bubble over the sample apps', async ({ page, phone, captureScreen }) => {
  await launchWithBubble(phone);
  for (const languageCode of ['fr', 'es', 'ja']) await installPack(page, languageCode);
  for (const appName of SAMPLE_APPS) {
    const name = `bubble-${appName.toLowerCase().replace(' ', '-')}`;
    await phone.openApp(appName);
    await translateScreen(page);
    await captureScreen(name);
    await getBubble(page).click();
    await captureScreen(`${name}-original`);
  }
});

test('bubble panel', async ({ page, phone, captureScreen }) => {
  await launchWithBubble(phone);
  await installPack(page, 'fr');
  await translateScreen(page);
  await captureScreen('bubble-same-language');
  await phone.openApp('Social feed');
  await translateScreen(page);
  await captureScreen('bubble-ask-online');
  await getBubble(page).click();
  await phone.setAirplaneMode(true);
  await translateScreen(page);
  await captureScreen('bubble-missing-pack');
  await phone.openApp('Messenger');
  await translateScreen(page);
  await getPanelButton(page, 'Show as a list').click();
  await getPanelButton(page, 'Star').first().click();
  await getPanelButton(page, 'Remove star').waitFor();
  await captureScreen('bubble-list');
  await getPanelButton(page, /^Change languages/).click();
  await captureScreen('bubble-picker');
  await phone.setAirplaneMode(false);
  await setControls(page, { downloadBytesPerSecond: 10_000 });
  await getPanelButton(page, 'G').click();
  await getPanelButton(page, 'Download German').click();
  await getPanelButton(page, 'Cancel German download').waitFor();
  await captureScreen('bubble-picker-initial');
  await getBubble(page).click();
  await dragBubble(page, { x: 220, y: 420 });
  await captureScreen('bubble-drag');
});
