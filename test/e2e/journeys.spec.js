// The three kinds of user, each from a fresh install and through visible controls only.
import {
  enableBubble,
  getBubble,
  getBubblePanel,
  getOverlays,
  getPanelButton,
  translateScreen,
} from './support/bubble.js';
import { expectCameraBox } from './support/camera.js';
import { getSpeakerPanel, speakPhrase } from './support/conversation.js';
import { getHeadword } from './support/dictionary.js';
import { expect, test } from './support/fixtures.js';
import { downloadSharedFile, getHistoryItems } from './support/history.js';
import { focusMessageField, insertTranslation } from './support/keyboard.js';
import { openPhraseCategory, tapPhrase } from './support/phrasebook.js';
import { expectSpoken } from './support/speech.js';

async function downloadPackFromSettings(page, phone, name) {
  await phone.tap('Settings');
  await page.getByRole('button', { name: 'Offline packs' }).click();
  await page.getByRole('textbox', { name: 'Search languages' }).fill(name);
  await phone.tap(`Download ${name}`);
  await expect(phone.getButton(`Delete ${name}`)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
}

test('traveller: pack, airplane mode, menu, conversation and emergency phrase', async ({
  page,
  phone,
}) => {
  await phone.launch({ isFirstLaunch: true });
  await phone.tap('Skip');
  await downloadPackFromSettings(page, phone, 'French');
  await phone.setAirplaneMode(true);

  await phone.openTab('Camera');
  await phone.tap('Allow camera');
  await phone.tap('While using the app');
  await expectCameraBox(page, 'Vegetable soup');

  // The language of the downloaded pack is now the default partner language.
  await phone.openTab('Conversation');
  await phone.tap('Allow microphone');
  await phone.tap('While using the app');
  await speakPhrase(page, 'English');
  await expect(getSpeakerPanel(page, 'B')).toContainText("Ce train va-t-il à l'aéroport ?");

  await openPhraseCategory(phone, 'Emergency');
  await tapPhrase(page, 'Call an ambulance!');
  await expectSpoken(page, { text: expect.stringContaining('ambulance'), languageCode: 'fr' });
  expect(phone.onlineRequests).toEqual([]);
});

test('learner: manga, star, dictionary and export', async ({ page, phone }) => {
  await phone.launch({ isFirstLaunch: true });
  await phone.tap('Skip');
  await downloadPackFromSettings(page, phone, 'Japanese');
  await enableBubble(page, phone);

  await phone.openApp('Manga');
  await translateScreen(page);
  await getPanelButton(page, 'Show as a list').click();
  await getPanelButton(page, 'Star').first().click();
  await expect(getPanelButton(page, 'Remove star')).toBeVisible();

  await phone.openApp('Tapglot');
  await phone.translateText('ありがとう');
  await page.getByRole('link', { name: 'Dictionary: ありがとう' }).click();
  await expect(getHeadword(page, 'ありがとう')).toBeVisible();
  await phone.tap('Back');

  await phone.openTab('History');
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await expect(getHistoryItems(page)).toHaveText([/The moon is so beautiful tonight/]);
  await phone.tap('Export');
  await page.getByRole('button', { name: 'CSV file' }).click();
  const { contents } = await downloadSharedFile(page);
  expect(contents).toMatch(/"ja","en","今夜は月[^"]*","The moon [^"]*","bubble","true"/);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('chatter: reads with the bubble and replies with the keyboard', async ({ page, phone }) => {
    await phone.launch({ isFirstLaunch: true });
    await phone.tap('Skip');
    await downloadPackFromSettings(page, phone, 'French');
    await enableBubble(page, phone);
    await phone.tap('Settings');
    await page.getByRole('group', { name: 'Tapglot keyboard' }).getByRole('button').click();
    await phone.grantInSystemSettings();

    await phone.openApp('Messenger');
    await translateScreen(page);
    await expect(getOverlays(page).last()).toContainText('Tell me if you have any allergies');
    await getBubble(page).click();
    await expect(getBubblePanel(page)).toBeHidden();

    await focusMessageField(page);
    await page.keyboard.type('I have no allergies.');
    await insertTranslation(page, "Je n'ai pas d'allergies.");
    await page.keyboard.press('Enter');
    await expect(page.getByRole('log')).toContainText("Je n'ai pas d'allergies.");
    expect(phone.onlineRequests).toEqual([]);
  });
});
