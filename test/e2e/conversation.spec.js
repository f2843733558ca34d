import {
  getLatestTranscript,
  getMicrophone,
  getMicrophoneIndicator,
  getSpeakerPanel,
  holdMicrophone,
  launchConversation,
  speakPhrase,
} from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { getHistoryItems, listHistory } from './support/history.js';
import { expectSpoken } from './support/speech.js';

const QUESTION = { en: 'Does this train go to the airport?', ja: 'この電車は空港に行きますか？' };

test('acceptance 7: holding microphone A shows, speaks and saves one Japanese turn', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Conversation');
  await phone.tap('Allow microphone');
  await phone.tap('While using the app');
  await page.getByRole('button', { name: 'Their language:' }).click();
  await page.getByRole('textbox', { name: 'Search languages' }).fill('Japanese');
  await page.getByRole('radio', { name: 'Japanese' }).click();
  const [panelA, panelB] = ['A', 'B'].map((speaker) => getSpeakerPanel(page, speaker));
  await expect(panelB).toContainText('長押しして話す');
  await expect(panelB).toHaveCSS('transform', 'matrix(-1, 0, 0, -1, 0, 0)');

  await holdMicrophone(page, 'English');
  await expect(panelA).toContainText('Does this');
  await expect(getMicrophone(page, 'Japanese')).toBeDisabled();
  await page.mouse.move(30, 500);
  await expect(panelA).toContainText('Listening…');
  await page.mouse.up();

  await expect(panelA).toContainText(QUESTION.ja);
  await expect(panelB).toContainText(QUESTION.ja);
  await expectSpoken(page, { text: QUESTION.ja, languageCode: 'ja' });
  await expect
    .poll(() => getLatestTranscript(page))
    .toMatchObject({
      conversation: { langA: 'en', langB: 'ja', endedAt: null },
      turns: [{ speaker: 'A', translation: { sourceText: QUESTION.en, origin: 'conversation' } }],
    });
  await phone.expectAccessible();

  await page.getByRole('slider', { name: 'Speech speed' }).press('ArrowRight');
  await speakPhrase(page, 'Japanese');
  await expectSpoken(page, { text: 'Yes, it leaves in ten minutes.', rate: 1.1 });

  await phone.openTab('History');
  await getHistoryItems(page).last().click();
  await expect(page.getByTestId('transcript-turn')).toHaveText([/airport/, /ten minutes/]);
  expect((await getLatestTranscript(page)).conversation.endedAt).not.toBeNull();
});

test('explains a short press, silence and a failed translation, and works by keyboard', async ({
  page,
  phone,
}) => {
  await launchConversation(phone, { controls: { microphoneInput: 'silence' } });
  const panel = getSpeakerPanel(page, 'A');
  const microphone = getMicrophone(page, 'English');
  await speakPhrase(page, 'English');
  await expect(panel).toContainText("Didn't catch that");

  await microphone.press('Enter');
  await expect(getMicrophoneIndicator(page)).toBeVisible();
  await phone.openTab('Translate');
  await expect(getMicrophoneIndicator(page)).toBeHidden();
  await phone.openTab('Conversation');

  // With the clock fixed, a slow machine cannot turn the click into a hold.
  await page.clock.setFixedTime(Date.now());
  await microphone.click();
  await expect(panel).toContainText('Keep holding while you speak');

  await phone.adjustControls(async (controls) => {
    await controls.getByLabel('Microphone hears').selectOption('The phrase');
    await controls.getByLabel('Next spoken phrase').fill('Where is the station?');
  });
  await phone.setAirplaneMode(true);
  await microphone.press('Space');
  await expect(panel).toContainText('Press again to finish');
  await microphone.press('Space');
  await expect(panel).toContainText('Download the Japanese pack or go online');
  await expect(panel).toContainText('Where is the station?');
  expect(await listHistory(page)).toEqual([]);
  await phone.tap('New conversation');
  await phone.tap('Cancel');

  await phone.setAirplaneMode(false);
  await phone.tap('Retry');
  await expectSpoken(page, { text: '駅はどこですか？' });
  await expect.poll(() => listHistory(page)).toHaveLength(1);
  await phone.tap('New conversation');
  await expect(panel).not.toContainText('station');

  // A failure changes the layout. The microphone that is held at that time still gets its release.
  const pendingRoute = new Promise((resolve) => page.route('**/translate', resolve));
  await microphone.press('Enter');
  await microphone.press('Enter');
  await holdMicrophone(page, 'Japanese');
  await (await pendingRoute).fulfill({ json: {} });
  await expect(panel).toContainText("Couldn't translate online");
  await page.mouse.up();
  await expect(getMicrophoneIndicator(page)).toBeHidden();
});

test('asks before network recognition, and offers the speech model instead', async ({
  page,
  phone,
}) => {
  await launchConversation(phone, { controls: { speechModels: 'downloadable' } });
  await expect(page.getByText('Recognise English speech online?')).toBeVisible();
  await phone.tap('Download speech model');
  await expect(page.getByText('Recognise Japanese speech online?')).toBeVisible();
  await phone.tap('Not now');
  await expect(getMicrophone(page, 'Japanese')).toHaveCount(0);
  await speakPhrase(page, 'English');

  await phone.tap('Set up Japanese speech recognition');
  await phone.tap('Allow once');
  await speakPhrase(page, 'Japanese');
  await expect.poll(() => listHistory(page)).toHaveLength(2);
});
