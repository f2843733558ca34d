import { expect, test } from './support/fixtures.js';

test('onboarding explains and requests each permission, and appears once', async ({
  page,
  phone,
}) => {
  const getPermission = (name) => page.getByRole('group', { name, exact: true });
  const expectState = (name, state) =>
    expect(getPermission(name).getByText(state, { exact: true })).toBeVisible();
  const continueOnboarding = async () => {
    await phone.expectAccessible();
    await phone.tap('Continue');
  };

  await phone.launch({ isFirstLaunch: true });
  await expect(phone.getButton('Translate to: English')).toBeVisible();
  await phone.chooseLanguage('from', 'French');
  await continueOnboarding();

  await page.getByRole('radio', { name: 'On-device only' }).click();
  await page.getByRole('button', { name: /Download French/ }).click();
  await continueOnboarding();

  await getPermission('Show over other apps').getByRole('button').click();
  await phone.grantInSystemSettings();
  await expectState('Show over other apps', 'On');
  await getPermission('Read the screen on tap').getByRole('button').click();
  await page.getByRole('dialog').getByRole('button', { name: /agree/i }).click();
  await phone.grantInSystemSettings();
  await expectState('Read the screen on tap', 'On');
  await continueOnboarding();

  await expectState('Tapglot keyboard', 'Off');
  await phone.tap('Continue');

  await getPermission('Camera').getByRole('button').click();
  await phone.tap('While using the app');
  await expectState('Camera', 'On');
  await getPermission('Microphone').getByRole('button').click();
  await phone.tap("Don't allow");
  await expect(getPermission('Microphone').getByRole('button')).toHaveText('Open settings');
  await phone.tap('Start translating');

  await expect(page.getByRole('switch', { name: 'Translate any screen' })).toBeChecked();
  await phone.translateText('Où est la gare ?');
  await expect(page.getByTestId('translation-result')).toContainText('On-device');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Translate' })).toBeVisible();

  await phone.tap('Controls');
  await phone.tap('Reset to a fresh install');
  await expect(phone.getButton('Skip')).toBeVisible();
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the interface and the target language follow the locale', async ({ page, phone }) => {
    await phone.launch({ isFirstLaunch: true });
    await expect(phone.getButton('翻訳先：日本語')).toBeVisible();
    await phone.tap('スキップ');
    await expect(page.getByRole('tab', { name: '履歴' })).toBeVisible();
  });
});

test('every setting takes effect and survives a restart', async ({ page, phone }) => {
  const radioNames = ['Online allowed', 'High contrast'];
  const switchNames = ['Allow online in keyboard', 'Save keyboard translations', 'Crash reports'];
  const choices = [
    ...radioNames.map((name) => page.getByRole('radio', { name })),
    ...switchNames.map((name) => page.getByRole('switch', { name })),
  ];
  await phone.launch();
  await phone.tap('Settings');
  await phone.expectAccessible();
  for (const choice of choices) await choice.click();
  await page.getByRole('slider', { name: 'Speech speed' }).press('ArrowRight');
  await page.getByRole('slider', { name: 'Bubble opacity' }).click({ position: { x: 1, y: 24 } });
  await expect(page.getByTestId('bubble-preview')).toHaveCSS('opacity', '0.3');

  await page.reload();
  await phone.tap('Settings');
  for (const choice of choices) await expect(choice).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Speech speed' })).toHaveAttribute(
    'aria-valuetext',
    '1.1×',
  );
  await expect(page.getByRole('slider', { name: 'Bubble opacity' })).toHaveAttribute(
    'aria-valuetext',
    '30%',
  );
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );

  for (const name of ['Privacy', 'Permissions', 'Licences']) {
    await phone.tap(name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('Back');
  }
});

test('servers are validated and tested, and a new address drops the key and consents', async ({
  page,
  phone,
  baseURL,
}) => {
  await phone.launch({ settings: { consents: { bubble: true }, servers: { apiKey: 'key-1' } } });
  await phone.tap('Settings');
  await phone.tap('Servers');
  for (const name of ['Translation', 'Dictionary', 'Offline packs']) {
    const card = page.getByRole('group', { name });
    await card.getByRole('button', { name: 'Test connection' }).click();
    await expect(card.getByRole('status')).toContainText('Connected.');
  }

  const address = page.getByRole('group', { name: 'Translation' }).getByLabel('Address');
  await address.fill('http://example.com');
  await phone.tap('Save');
  await expect(page.getByText('The address must start with https://.')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await address.fill(` ${baseURL}/other/ `);
  await expect(page.getByLabel('API key')).toHaveValue('');
  await phone.tap('Save');
  await expect(address).toHaveValue(`${baseURL}/other`);
  await phone.tap('Back');
  await phone.tap('Permissions');
  await expect(page.getByRole('switch', { name: 'Bubble' })).not.toBeChecked();
});

test('the crash log records only while enabled, omits user text, and can be shared and deleted', async ({
  page,
  phone,
}) => {
  phone.expectedConsoleErrors.push(/private words/);
  const reportUncaughtError = (name) =>
    page.evaluate((errorName) => window.reportError(new window[errorName]('private words')), name);
  await phone.launch();
  await reportUncaughtError('TypeError');
  await phone.tap('Settings');
  await page.getByRole('switch', { name: 'Crash reports' }).click();
  await reportUncaughtError('RangeError');

  await phone.tap('Crash log');
  const screen = page.getByRole('main');
  await expect(screen).toContainText('RangeError');
  await expect(screen).not.toContainText(/TypeError|private words/);
  await phone.expectAccessible();
  await phone.tap('Share');
  await expect(page.getByRole('dialog')).toContainText('Tapglot 1.0.0 RangeError');
  await page.getByRole('dialog').getByRole('button').last().click();
  await phone.tap('Delete log');
  await phone.tap('Delete');
  await expect(screen).toContainText('No crashes recorded');
});
