import { expect, test } from './support/fixtures.js';
import { listHistory } from './support/history.js';
import {
  getPhraseRows,
  openPhraseCategory,
  searchPhrasebook,
  starPhrase,
  tapPhrase,
} from './support/phrasebook.js';
import { expectSpoken, listUtterances, setAvailableVoices } from './support/speech.js';

test('acceptance 9: in airplane mode an Emergency phrase is listed and spoken', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.setAirplaneMode(true);
  await openPhraseCategory(phone, 'Emergency');
  await tapPhrase(page, 'Call an ambulance!');
  await expect(getPhraseRows(page, 'Call an ambulance!')).toContainText('¡Llame a una ambulancia!');
  await expectSpoken(page, { text: '¡Llame a una ambulancia!', languageCode: 'es' });
  await phone.expectAccessible();

  await setAvailableVoices(phone, 'None');
  await tapPhrase(page, 'Call the police!');
  await expect(page.getByText('No Spanish voice on this phone')).toBeVisible();
  await phone.tap('Show full screen');
  await expect(page.getByRole('dialog')).toContainText('¡Llame a la policía!');
  expect(await listUtterances(page)).toHaveLength(1);
  expect(phone.onlineRequests).toEqual([]);
});

test('searches every category and keeps stars per language across a restart', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Phrasebook');
  await phone.chooseLanguage('to', 'Japanese');
  await searchPhrasebook(page, ' PASSPORT ');
  await expect(getPhraseRows(page)).toHaveText([/こちらが私のパスポート/, /パスポートをなくし/]);
  await starPhrase(page, 'I have lost my passport.');
  await expect(phone.getButton('Remove star')).toBeVisible();

  await page.reload();
  await phone.openTab('Phrasebook');
  await expect(getPhraseRows(page)).toHaveText([/パスポートをなくし/]);
  await phone.expectAccessible();
  await phone.tap('Swap languages');
  await expect(page.getByText('Star a phrase to keep it here.')).toBeVisible();
  await phone.tap('Swap languages');

  await searchPhrasebook(page, 'The weather is nice today.');
  await phone.tap('Translate this');
  await expect(page.getByTestId('translation-result')).toContainText('Japanese');
});

test('a language that is not bundled needs its pack and is labelled', async ({ page, phone }) => {
  await phone.launch({
    settings: { sourceLang: 'en', targetLang: 'sv', enginePref: 'deviceOnly' },
  });
  const getVisibleText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  await openPhraseCategory(phone, 'Dining');
  await expect(getVisibleText('Download the Swedish pack or go online')).toBeVisible();
  await expect(getPhraseRows(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Download Swedish pack' }).click();
  await expect(getVisibleText('Machine translation')).toBeVisible();
  await expect(getVisibleText('On-device')).toBeVisible();
  await page.getByRole('radio', { name: 'Diet' }).click();
  await expect(getPhraseRows(page)).toHaveCount(9);
  await starPhrase(page, 'I am lactose intolerant.');
  await expect
    .poll(() => listHistory(page))
    .toMatchObject([{ sourceText: 'I am lactose intolerant.', origin: 'phrase', starred: true }]);
  expect(phone.onlineRequests).toEqual([]);
});
