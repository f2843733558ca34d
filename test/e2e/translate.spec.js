import { expect, test } from './support/fixtures.js';

test('blocks input over 5,000 characters and keeps all of it', async ({ page, phone }) => {
  await phone.launch();
  const input = page.getByRole('textbox', { name: 'Text to translate' });
  await input.fill('a'.repeat(5001));
  await expect(page.getByText('5,001 / 5,000')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Too long. The limit is 5,000 characters.');
  await expect(phone.getButton('Translate')).toBeDisabled();
  await expect(input).toHaveValue('a'.repeat(5001));
  await phone.expectAccessible();
});
