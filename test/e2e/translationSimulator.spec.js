import { expect, test } from './support/fixtures.js';

test('the simulator explains a sample miss and can fail online calls', async ({ page, phone }) => {
  const notice = page.getByRole('region', { name: 'Sample translations' });
  const setOnlineFailure = (isOn) =>
    phone.adjustControls((panel) =>
      panel.getByRole('checkbox', { name: 'Fail online calls' }).setChecked(isOn),
    );
  await phone.launch({ settings: { sourceLang: 'en', targetLang: 'es' } });

  await phone.translateText('The purple elephant plays chess.');
  await expect(page.getByText('[es] The purple elephant plays chess.')).toBeVisible();
  await expect(notice).toContainText('no Spanish for this one');
  await phone.expectAccessible();
  await phone.getButton('Where is the station?', notice).click();
  await expect(notice).toBeHidden();

  await setOnlineFailure(true);
  await phone.tap('Translate');
  await expect(page.getByText("Couldn't translate online")).toBeVisible();

  await setOnlineFailure(false);
  await phone.tap('Retry');
  await expect(page.getByText('¿Dónde está la estación?')).toBeVisible();
});
