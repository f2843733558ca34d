import { expect } from '@playwright/test';

/** Downloads a pack from the dev server without leaving the current screen. */
export async function installPack(page, languageCode) {
  const status = await page.evaluate(async (code) => {
    const { services, store } = window.tapglot;
    await services.packManager.downloadPack(code, { isMeteredAllowed: true });
    return store.getState().packs.statuses[code];
  }, languageCode);
  expect(status).toMatchObject({ state: 'ready', failure: null });
}

/** Opens the Packs screen through its deep link. */
export async function openPacksScreen(page, languageCode = '') {
  await expect(page.locator('#tapglot-app h1').first()).toBeAttached();
  await page.evaluate(
    (url) => window.tapglot.simulator.openDeepLink(url),
    `tapglot://packs/${languageCode}`,
  );
  await expect(page.locator('h1', { hasText: 'Offline packs' })).toBeVisible();
}

/** The row of a language on the Packs screen or in a download panel. */
export const getPackRow = (page, name) => page.getByRole('group', { name, exact: true });

export function setControls(page, patch) {
  return page.evaluate((controls) => window.tapglot.simulator.controls.setState(controls), patch);
}

/** Simulates a build without EXPO_PUBLIC_PACKS_URL. The store reads it at its next action. */
export function clearPacksAddress(page) {
  return page.evaluate(() => {
    const { services } = window.tapglot;
    services.defaultServers = { ...services.defaultServers, packsUrl: undefined };
  });
}
