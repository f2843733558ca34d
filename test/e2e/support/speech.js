import { expect } from '@playwright/test';

/** Resolves `[{ text, languageCode, rate, isNetworkVoice }]` for everything spoken since launch. */
export function listUtterances(page) {
  return page.evaluate(() => window.tapglot.simulator.session.getState().utterances ?? []);
}

/** Waits until the latest utterance has the fields of `expectedUtterance`. */
export async function expectSpoken(page, expectedUtterance) {
  await expect
    .poll(async () => (await listUtterances(page)).at(-1) ?? {})
    .toMatchObject(expectedUtterance);
}

/** @param label An option of the simulator's "Available voices" control. */
export function setAvailableVoices(phone, label) {
  return phone.adjustControls((panel) =>
    panel.getByRole('combobox', { name: 'Available voices' }).selectOption({ label }),
  );
}
