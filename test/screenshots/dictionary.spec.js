import {
  chooseDictionaryLanguage,
  getHeadword,
  lookUpWord,
  NO_ENTRY_CONSOLE_ERROR,
} from '../e2e/support/dictionary.js';
import { setControls } from '../e2e/support/packs.js';
import { expect, test } from './fixtures.js';

test('dictionary', async ({ page, phone, captureScreen }) => {
  phone.expectedConsoleErrors.push(NO_ENTRY_CONSOLE_ERROR);
  await phone.launch();
  await phone.tap('Dictionary');
  await expect(page.getByText('Look up any word')).toBeVisible();
  await captureScreen('dictionary-start');
  for (const [screenName, languageName, word] of [
    ['dictionary-long-word', 'French', 'bibliothèque'],
    ['dictionary-synonyms', 'English', 'hello'],
    ['dictionary', 'English', 'station'],
  ]) {
    await chooseDictionaryLanguage(page, languageName);
    await lookUpWord(page, word);
    await expect(getHeadword(page, word)).toBeVisible();
    await captureScreen(screenName);
    await phone.tap('Star');
    await expect(phone.getButton('Remove star')).toBeVisible();
    await phone.tap('Clear search');
  }
  await captureScreen('dictionary-starred');

  await lookUpWord(page, 'stashun');
  await expect(page.getByText('No entry')).toBeVisible();
  await captureScreen('dictionary-no-entry');
  await setControls(page, { shouldFailOnline: true });
  await lookUpWord(page, 'train');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('dictionary-failure');
  await phone.setAirplaneMode(true);
  await phone.tap('Retry');
  await captureScreen('dictionary-offline');
  await phone.tap('Clear search');
  await captureScreen('dictionary-offline-starred');
});

test('dictionary under On-device only', async ({ phone, captureScreen }) => {
  await phone.launch({ settings: { enginePref: 'deviceOnly' } });
  await phone.tap('Dictionary');
  await captureScreen('dictionary-off');
});
