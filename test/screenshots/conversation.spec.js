import {
  getSpeakerPanel,
  holdMicrophone,
  launchConversation,
  speakPhrase,
} from '../e2e/support/conversation.js';
import { expect, test } from './fixtures.js';

test('conversation', async ({ page, phone, captureScreen }) => {
  async function capturePanelText(name, text) {
    await expect(getSpeakerPanel(page, 'A')).toContainText(text);
    await expect(phone.getButton('Stop')).toBeHidden();
    await captureScreen(`conversation-${name}`);
  }
  const selectControl = (label, option) =>
    phone.adjustControls((controls) => controls.getByLabel(label).selectOption(option));

  await launchConversation(phone, { controls: { permissions: { microphone: 'denied' } } });
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen('conversation-permission');
  await phone.tap('Open settings');
  await phone.grantInSystemSettings();
  await capturePanelText('empty', 'Hold to speak');
  await holdMicrophone(page, 'English');
  await capturePanelText('listening', 'Does this');
  await page.mouse.up();
  await capturePanelText('turn', 'この電車');
  await speakPhrase(page, 'Japanese');
  await capturePanelText('reply', 'ten minutes');

  await phone.setAirplaneMode(true);
  await speakPhrase(page, 'English');
  await capturePanelText('failed', 'Retry');
  await phone.setAirplaneMode(false);
  await phone.tap('Retry');
  await selectControl('Microphone hears', 'silence');
  await speakPhrase(page, 'English');
  await capturePanelText('silence', "Didn't catch that");
  await selectControl('Microphone hears', 'busy');
  await phone.getButton('Speak English').press('Enter');
  await expect(page.getByText('Another app may be using')).toBeVisible();
  await captureScreen('conversation-busy');

  await phone.openTab('History');
  await page.getByTestId('history-item').nth(1).click();
  await page.getByTestId('transcript-turn').last().scrollIntoViewIfNeeded();
  await captureScreen('conversation-transcript');
  await phone.tap('Back');
  await selectControl('Speech models', 'downloadable');
  await phone.openTab('Conversation');
  await expect(phone.getButton('Allow once')).toBeVisible();
  await captureScreen('conversation-consent');
  await phone.tap('Not now');
  await capturePanelText('setup', 'Tap to set up');
});
