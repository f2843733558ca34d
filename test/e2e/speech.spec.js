import { expect, test } from './support/fixtures.js';
import { expectSpoken, listUtterances, setAvailableVoices } from './support/speech.js';

test('the speak button plays, stops, explains a missing voice and asks before going online', async ({
  page,
  phone,
}) => {
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'es', speechRate: 0.5 } });
  await phone.translateText('Where is the station? '.repeat(5));
  await phone.tap('Listen');
  await expectSpoken(page, { languageCode: 'es', rate: 0.5, isNetworkVoice: false });
  await expect(page.getByTestId('speech-caption')).toHaveAttribute('data-text', /la estación/);
  await phone.tap('Stop');
  await expect(page.getByTestId('speech-caption')).toBeHidden();

  await setAvailableVoices(phone, 'English only');
  const unavailableButton = phone.getButton('Listen. No Spanish voice on this phone');
  const tooltip = page.getByRole('tooltip');
  await unavailableButton.hover();
  await expect(tooltip).toHaveText('No Spanish voice on this phone');
  await page.mouse.move(0, 0);
  await expect(tooltip).toBeHidden();
  await unavailableButton.press('Enter');
  await expect(tooltip).toBeInViewport({ ratio: 1 });

  await setAvailableVoices(phone, 'Online voices only');
  await phone.tap('Listen');
  await phone.tap('Not now');
  expect(await listUtterances(page)).toHaveLength(1);
  await phone.tap('Listen');
  await phone.tap('Allow once');
  await expectSpoken(page, { isNetworkVoice: true });
});
