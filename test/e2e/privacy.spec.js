import { getBubble, getBubblePanel, launchWithBubble, translateScreen } from './support/bubble.js';
import { OCR_TIMEOUT, pickGalleryPhoto } from './support/camera.js';
import { speakPhrase } from './support/conversation.js';
import { lookUpWord } from './support/dictionary.js';
import { expect, test } from './support/fixtures.js';
import { focusMessageField, getKeyboardButton } from './support/keyboard.js';
import { openPhraseCategory } from './support/phrasebook.js';

const PERMISSION_NAMES = ['keyboard', 'camera', 'microphone'];
const STATIC_PATH =
  /^\/(_expo|assets|scenes|vendor)\/|^\/(favicon\.ico|packs\/catalog\.json|api\/pack-build)$|\.bundle$/;

test('with On-device only, no feature sends anything, although every pack is missing and every opt-in is on', async ({
  page,
  context,
  phone,
}) => {
  await launchWithBubble(phone, {
    settings: {
      enginePref: 'deviceOnly',
      sourceLang: 'en',
      targetLang: 'sv',
      keyboardOnline: true,
      consents: { bubble: true, camera: true, speechRecognition: true, speechVoices: true },
    },
    controls: {
      permissions: Object.fromEntries(PERMISSION_NAMES.map((name) => [name, 'granted'])),
    },
  });
  const requests = [];
  const consoleTexts = [];
  context.on('request', (request) => requests.push(request));
  page.on('console', (message) => consoleTexts.push(message.text()));
  const expectMissingPack = (name) =>
    expect(
      page.getByRole('main').getByText(`Download the ${name} pack or go online`).first(),
    ).toBeVisible(OCR_TIMEOUT);

  await phone.translateText('my confidential sentence');
  await expectMissingPack('Swedish');

  await phone.tap('Dictionary');
  await lookUpWord(page, 'confidential');
  await expect(page.getByRole('main')).toContainText('On-device only');
  await phone.tap('Back');

  await phone.openTab('Camera');
  await expectMissingPack('French');
  await phone.tap('Gallery');
  await pickGalleryPhoto(page, 'Menu');
  await expect(page.getByTestId('camera-photo')).toBeVisible();
  await expectMissingPack('French');
  await phone.tap('Back');

  await phone.openTab('Conversation');
  await speakPhrase(page, 'English');
  await expectMissingPack('Swedish');

  await openPhraseCategory(phone, 'Hotel');
  await expectMissingPack('Swedish');

  await phone.openApp('Messenger');
  await translateScreen(page);
  await expect(getBubblePanel(page)).toContainText('Download the French pack or go online');
  await getBubble(page).click();
  await focusMessageField(page);
  await page.keyboard.type('my confidential reply');
  await page.keyboard.press('Enter');
  await expect(getKeyboardButton(page, 'Download Swedish')).toBeVisible();

  const dynamicRequests = requests.filter((request) => {
    const { protocol, pathname } = new URL(request.url());
    return protocol === 'http:' && (request.method() !== 'GET' || !STATIC_PATH.test(pathname));
  });
  expect(dynamicRequests.map((request) => request.url())).toEqual([]);
  expect(consoleTexts.join('\n')).not.toMatch(/confidential|Lyon|légumes|airport/);
});
