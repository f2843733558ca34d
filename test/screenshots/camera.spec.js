import {
  BLANK_PHOTO,
  expectCameraBox,
  OCR_TIMEOUT,
  pickGalleryPhoto,
  selectCameraScene,
  uploadGalleryPhoto,
} from '../e2e/support/camera.js';
import { installPack } from '../e2e/support/packs.js';
import { expect, test } from './fixtures.js';

test('camera', async ({ page, phone, captureScreen }) => {
  test.slow();
  const waitForText = (text) => expect(page.getByText(text)).toBeVisible(OCR_TIMEOUT);
  const { width, height } = page.viewportSize();
  // A landscape preview shows only the middle of each scene.
  const waitForLiveBox = (lastText, middleText) =>
    expectCameraBox(page, width > height ? middleText : lastText);
  await phone.launch();
  await phone.openTab('Camera');
  await captureScreen('camera-permission');
  await phone.tap('Allow camera');
  await phone.tap('While using the app');
  await waitForText('Translate this online?');
  await captureScreen('camera-no-pack');
  await phone.tap('Translate online');
  await captureScreen('camera-consent');
  await installPack(page, 'fr');
  await waitForLiveBox('All our produce', 'Grilled pork');
  await captureScreen('camera-live');

  await selectCameraScene(phone, 'Handwritten note (French)');
  await waitForLiveBox('Please close', 'Your keys');
  await captureScreen('camera-note');
  await installPack(page, 'es');
  await selectCameraScene(phone, 'Street sign (Spanish)');
  await waitForLiveBox('Except Sundays', 'Train station');
  await captureScreen('camera-sign');
  await selectCameraScene(phone, 'In use by another app');
  await captureScreen('camera-unavailable');

  await phone.tap('Gallery');
  await expect(page.locator('.gallery-item canvas[data-ready]')).toHaveCount(5);
  await captureScreen('camera-gallery');
  await pickGalleryPhoto(page, 'Menu');
  await expectCameraBox(page, 'All our produce');
  await page.getByTestId('camera-photo').hover();
  await captureScreen('camera-photo');
  await phone.tap('Expand the text list');
  await captureScreen('camera-list');

  await phone.tap('Gallery');
  await pickGalleryPhoto(page, 'Manga');
  await expectCameraBox(page, 'The moon');
  await page.getByTestId('camera-photo').hover();
  await captureScreen('camera-manga');
  await phone.tap('Gallery');
  await uploadGalleryPhoto(page, BLANK_PHOTO);
  await waitForText('No text found');
  await captureScreen('camera-no-text');
  await phone.chooseLanguage('from', 'Arabic');
  await waitForText("The camera can't read Arabic");
  await captureScreen('camera-unsupported-script');
});
