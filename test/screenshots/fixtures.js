import path from 'node:path';
import { test as phoneTest } from '../e2e/support/fixtures.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../dist/screenshots');

export const test = phoneTest.extend({
  /** Writes the phone's screen to dist/screenshots/<theme>-<width>/<name>.png. */
  captureScreen: ({ page }, runTest, { project }) =>
    runTest(async (name) => {
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        clip: await page.locator('#overlay-layers').boundingBox(),
        animations: 'disabled',
      });
    }),
});

export { expect } from '@playwright/test';
