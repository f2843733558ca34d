import { expect, test } from './fixtures.js';

test('translate', async ({ page, phone, captureScreen }) => {
  await phone.launch({
    settings: { sourceLang: 'en', targetLang: 'es', recentLanguages: ['es', 'ja'] },
  });
  await captureScreen('translate-empty');
  await phone.translateText('Where is the station?');
  await expect(page.getByTestId('translation-result')).toBeVisible();
  await captureScreen('translate-result');
  await phone.tap('Show full screen');
  await captureScreen('translate-full-screen');
  await phone.tap('Close');
  await phone.tap('Translate to: Spanish');
  await captureScreen('translate-language-picker');
  await phone.tap('Close');

  await phone.translateText('Hello');
  await phone.chooseLanguage('to', 'Arabic');
  await expect(page.getByTestId('translation-result')).toContainText('Arabic');
  await captureScreen('translate-single-word');
  await phone.setAirplaneMode(true);
  await phone.chooseLanguage('to', 'German');
  await expect(page.getByText('Download the German pack or go online')).toBeVisible();
  await captureScreen('translate-pack-missing');
  await page
    .getByRole('textbox', { name: 'Text to translate' })
    .fill('A very long text. '.repeat(280));
  await captureScreen('translate-over-limit');
});
