import { expect, test } from './fixtures.js';

test('onboarding', async ({ phone, captureScreen }) => {
  await phone.launch({
    settings: { isOnboardingComplete: false },
    controls: { permissions: { overlay: 'granted' } },
  });
  await captureScreen('onboarding-languages');
  await phone.chooseLanguage('from', 'French');
  for (const stepName of ['offline', 'bubble', 'keyboard', 'travel']) {
    await phone.tap('Continue');
    await captureScreen(`onboarding-${stepName}`);
  }
});

test('settings', async ({ page, phone, captureScreen }) => {
  async function capturePage(title, name) {
    await phone.tap(title);
    await captureScreen(`settings-${name}`);
    await phone.tap('Back');
  }

  await phone.launch();
  await phone.tap('Settings');
  await captureScreen('settings-top');
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureScreen('settings-bottom');
  await capturePage('Privacy', 'privacy');
  await capturePage('Permissions', 'permissions');
  await capturePage('Licences', 'licenses');
  await capturePage('Crash log', 'crash-log-empty');
  await page.getByRole('switch', { name: 'Crash reports' }).click();
  await page.evaluate(() => window.tapglot.services.crashLog.recordError(new RangeError()));
  await capturePage('Crash log', 'crash-log');

  await phone.tap('Servers');
  await phone.getButton('Test connection').first().click();
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await page.getByLabel('Address').nth(1).fill('http://example.com');
  await phone.getButton('Test connection').nth(1).click();
  await captureScreen('settings-servers');
});
