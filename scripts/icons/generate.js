// Renders the launcher icons, the splash image and the favicon from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { COLOR_SCHEMES } from '../../src/design/tokens.js';
import { findChromium } from '../findChromium.js';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');
const { light, dark } = COLOR_SCHEMES;

// An adaptive icon's content must fit the circle of 66/108 of its width.
const IMAGES = [
  { name: 'icon', size: 1024, logoScale: 0.66, color: light.onPrimary, background: light.primary },
  { name: 'adaptive-icon', size: 1024, logoScale: 0.48, color: light.onPrimary },
  { name: 'monochrome-icon', size: 1024, logoScale: 0.48, color: '#000' },
  { name: 'splash-icon', size: 1024, logoScale: 0.7, color: light.primary },
  { name: 'splash-icon-dark', size: 1024, logoScale: 0.7, color: dark.primary },
  { name: 'favicon', size: 96, logoScale: 1, color: light.primary },
];

const logo = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, logoScale, color, background = 'none' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; color: ${color}; background: ${background}; }
    svg { width: ${size * logoScale}px; }
  </style>${logo}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
}
await browser.close();
