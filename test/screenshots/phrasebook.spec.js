import {
  getPhraseRows,
  openPhraseCategory,
  searchPhrasebook,
  starPhrase,
  tapPhrase,
} from '../e2e/support/phrasebook.js';
import { setAvailableVoices } from '../e2e/support/speech.js';
import { expect, test } from './fixtures.js';

test('phrasebook', async ({ page, phone, captureScreen }) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'ja' } });
  await openPhraseCategory(phone, 'Dining');
  await page.getByRole('radio', { name: 'Food allergy' }).click();
  await starPhrase(page, 'I am allergic to eggs.');
  await tapPhrase(page, 'I am allergic to peanuts.');
  await captureScreen('phrasebook-speaking');
  await expect(page.getByTestId('speech-caption')).toBeHidden();
  await captureScreen('phrasebook-category');
  await phone.tap('Show full screen');
  await captureScreen('phrasebook-full-screen');
  await phone.tap('Close');
  await phone.tap('Back');
  await captureScreen('phrasebook');

  await searchPhrasebook(page, 'Is the museum open?');
  await expect(page.getByText('No phrase found')).toBeVisible();
  await captureScreen('phrasebook-no-match');
  await phone.chooseLanguage('to', 'Arabic');
  await searchPhrasebook(page, 'ticket');
  await setAvailableVoices(phone, 'English only');
  const speakButton = getPhraseRows(page).first().getByRole('button', { name: 'Listen' });
  await speakButton.click();
  await captureScreen('phrasebook-search-no-voice');
  await setAvailableVoices(phone, 'Online voices only');
  await speakButton.click();
  await captureScreen('speech-consent');
  await phone.tap('Not now');
  await phone.tap('Clear search');

  await phone.setAirplaneMode(true);
  await phone.chooseLanguage('to', 'Swedish');
  await phone.tap('Hotel');
  await expect(page.getByRole('alert').filter({ hasText: 'Swedish pack' })).toBeVisible();
  await captureScreen('phrasebook-pack-missing');
  await phone.setAirplaneMode(false);
  await phone.tap('Dismiss the notice');
  await captureScreen('phrasebook-machine-translation');
});
