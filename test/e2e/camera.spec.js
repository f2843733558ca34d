import {
  BLANK_PHOTO,
  CAMERA_GRANTED,
  countTemporaryImages,
  expectCameraBox,
  getCameraBoxes,
  OCR_TIMEOUT,
  pickGalleryPhoto,
  selectCameraScene,
  uploadGalleryPhoto,
} from './support/camera.js';
import { expect, test } from './support/fixtures.js';
import { listHistory } from './support/history.js';
import { installPack } from './support/packs.js';
import { expectSpoken } from './support/speech.js';

test.slow();

/** Fails unless the box of the menu's first dish is over its print, at (415, 509) of 1080 x 1440. */
async function expectFirstDishInPlace(page, picture) {
  const box = await expectCameraBox(page, 'Vegetable soup');
  await expect(async () => {
    const [frame, bounds] = [await picture.boundingBox(), await box.boundingBox()];
    const scale = frame.height / 1440;
    const x = 540 + (bounds.x + bounds.width / 2 - frame.x - frame.width / 2) / scale;
    const y = (bounds.y + bounds.height / 2 - frame.y) / scale;
    expect(Math.hypot(x - 415, y - 509)).toBeLessThan(15);
  }).toPass({ timeout: 5000 });
}

test('acceptance 5: a menu from the gallery gets overlays and Save adds one gallery item', async ({
  page,
  phone,
}) => {
  await phone.launch({ controls: CAMERA_GRANTED });
  await phone.openTab('Camera');
  await phone.tap('Gallery');
  await pickGalleryPhoto(page, 'Menu');
  const photo = page.getByTestId('camera-photo');
  await expectFirstDishInPlace(page, photo);
  await expect(getCameraBoxes(page)).toHaveCount(8);
  await expect(getCameraBoxes(page).filter({ hasText: '€' })).toHaveCount(0);
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
  await phone.expectAccessible();

  const { width } = await photo.boundingBox();
  await phone.tap('Zoom in');
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(width * 2, 0);
  const { x } = await photo.boundingBox();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(250, 300, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await photo.boundingBox()).x).toBeGreaterThan(x + 80);
  await expectFirstDishInPlace(page, photo);
  await page.getByRole('switch', { name: 'Show original' }).click();
  await expect(getCameraBoxes(page)).toHaveCount(0);

  const row = page.getByTestId('camera-row').filter({ hasText: 'Soupe de légumes' });
  await phone.getButton('Listen', row).click();
  await expectSpoken(page, { text: 'Vegetable soup' });
  await phone.getButton('Copy', row).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Vegetable soup');

  expect(await listHistory(page)).toEqual([]);
  await phone.tap('Save');
  await expect(page.getByText('Saved to history')).toBeVisible();
  expect(await listHistory(page)).toMatchObject([
    {
      origin: 'gallery',
      engine: 'online',
      sourceLang: 'fr',
      translatedText: expect.stringMatching(/^Vegetable soup 8 ?€$/m),
    },
  ]);
});

test('acceptance 6: denied camera permission shows the card, and the gallery still works', async ({
  page,
  phone,
}) => {
  await phone.launch({ controls: { permissions: { camera: 'denied' } } });
  await phone.openTab('Camera');
  await expect(page.getByText('Tapglot needs the camera')).toBeVisible();
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
  await phone.expectAccessible();

  await phone.tap('Choose a photo');
  await uploadGalleryPhoto(page, {
    name: 'damaged.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByText("Couldn't open that image")).toBeVisible();
  await phone.tap('Choose a photo');
  await uploadGalleryPhoto(page, BLANK_PHOTO);
  await expect(page.getByText('No text found')).toBeVisible(OCR_TIMEOUT);
  await phone.tap('Choose another photo');
  await pickGalleryPhoto(page, 'Manga');
  await expectCameraBox(page, 'The moon is so beautiful tonight');
  await phone.chooseLanguage('from', 'Arabic');
  await expect(page.getByText("The camera can't read Arabic")).toBeVisible();
  await phone.tap('Back');
  await expect.poll(() => countTemporaryImages(page)).toBe(0);

  await phone.tap('Open settings');
  await phone.grantInSystemSettings();
  await expect(page.getByTestId('camera-preview')).toBeVisible();
});

test('the live view asks before going online, works offline with a pack, and stops on leaving', async ({
  page,
  phone,
}) => {
  const preview = page.getByTestId('camera-preview');
  await phone.launch({ controls: CAMERA_GRANTED });
  await phone.openTab('Camera');
  await phone.getButton('Translate online').click(OCR_TIMEOUT);
  expect(phone.onlineRequests).toEqual([]);
  await phone.tap('Allow once');
  await expectFirstDishInPlace(page, preview);
  await phone.expectAccessible();
  await selectCameraScene(phone, 'Street sign (Spanish)');
  await expectCameraBox(page, 'No parking');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect(preview).toHaveAttribute('data-torch', 'true');

  await phone.openApp('Messenger');
  await expect(preview).toHaveCount(0);
  await phone.openApp('Tapglot');
  await expect(phone.getButton('Translate online')).toBeVisible(OCR_TIMEOUT);

  await installPack(page, 'fr');
  await phone.setAirplaneMode(true);
  await expect(page.getByText('Download the Spanish pack or go online')).toBeVisible();
  await selectCameraScene(phone, 'In use by another app');
  await expect(page.getByText("The camera isn't available")).toBeVisible();
  await selectCameraScene(phone, 'Handwritten note (French)');
  await expectCameraBox(page, 'Your keys are in your room');

  await phone.tap('Freeze');
  await expect(page.getByTestId('camera-row')).toHaveCount(3, OCR_TIMEOUT);
  await phone.tap('Save');
  await expect
    .poll(() => listHistory(page))
    .toMatchObject([{ origin: 'camera', engine: 'device' }]);
  await phone.tap('Back');
  await phone.openTab('Translate');
  await expect(preview).toHaveCount(0);
  await expect.poll(() => countTemporaryImages(page)).toBe(0);
});
