import { expect } from '@playwright/test';

// The first recognition starts the OCR workers, and Auto can try five scripts.
export const OCR_TIMEOUT = { timeout: 45000 };

export const CAMERA_GRANTED = { permissions: { camera: 'granted' } };

export const getCameraBoxes = (page) => page.getByTestId('camera-box');

/** Waits for the box that shows `text`, on one line or several. */
export async function expectCameraBox(page, text) {
  const box = getCameraBoxes(page).filter({ hasText: new RegExp(text.replaceAll(' ', ' ?')) });
  await expect(box).toBeVisible(OCR_TIMEOUT);
  return box;
}

/** Picks a sample in the open gallery. `name` is Menu, Street sign, Handwritten note, Manga or Game. */
export function pickGalleryPhoto(page, name) {
  return page.getByRole('dialog', { name: 'Select a photo' }).getByRole('button', { name }).click();
}

/** Uploads `{ name, mimeType, buffer }` in the open gallery. */
export function uploadGalleryPhoto(page, file) {
  return page.getByLabel('Upload a photo').setInputFiles(file);
}

export const BLANK_PHOTO = {
  name: 'wall.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="160"><rect width="120" height="160" fill="#9db4c0"/></svg>',
  ),
};

export function selectCameraScene(phone, label) {
  return phone.adjustControls((panel) => panel.getByLabel('Camera scene').selectOption({ label }));
}

export function countTemporaryImages(page) {
  return page.evaluate(
    () => window.tapglot.simulator.session.getState().imageStore.listUris().length,
  );
}
