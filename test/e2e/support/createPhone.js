import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { CONTROLS_STORAGE_KEY } from '../../../dev/simulator/createSimulator.js';

const SETTINGS_STORAGE_KEY = 'tapglot.settings';

function seedStorage({ settings, controls, settingsKey, controlsKey }) {
  if (!window.location.protocol.startsWith('http') || sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  localStorage.setItem(controlsKey, JSON.stringify(controls));
  if (!settings) return;
  const translateUrl = `${window.location.origin}/api/translation`;
  localStorage.setItem(settingsKey, JSON.stringify({ formatVersion: 1, translateUrl, settings }));
}

/** Drives the app and the simulator through their visible controls. */
export function createPhone(page, theme) {
  const simulator = page.getByRole('complementary', { name: 'Simulator' });
  const getButton = (name, scope = page) => scope.getByRole('button', { name, exact: true });

  // A wide window has no bar and shows the whole panel.
  async function togglePanelView(name) {
    if (await getButton(name, simulator).isVisible()) await getButton(name, simulator).click();
  }

  return {
    getButton,
    /** Requests to the translation and dictionary endpoints. */
    onlineRequests: [],
    /** Patterns of the errors that Chromium logs for a failure that the test provokes. */
    expectedConsoleErrors: [],

    /** Opens the app past onboarding, or with nothing stored if `isFirstLaunch`. */
    async launch({ settings, controls = {}, isFirstLaunch = false } = {}) {
      await page.addInitScript(seedStorage, {
        settings: isFirstLaunch
          ? null
          : { enginePref: 'preferDevice', isOnboardingComplete: true, theme, ...settings },
        controls,
        settingsKey: SETTINGS_STORAGE_KEY,
        controlsKey: CONTROLS_STORAGE_KEY,
      });
      await page.goto('/');
      await expect(page.locator('#tapglot-app').getByRole('heading').first()).toBeVisible();
    },

    tap: (name) => getButton(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    setAirplaneMode: (isOn) =>
      simulator.getByRole('checkbox', { name: 'Airplane mode' }).setChecked(isOn),

    async openApp(name) {
      await togglePanelView('Apps');
      await getButton(name, simulator.getByRole('navigation')).click();
    },

    /** Opens the control panel, awaits `changeControls(panelLocator)` and closes the panel. */
    async adjustControls(changeControls) {
      await togglePanelView('Controls');
      await changeControls(simulator);
      await togglePanelView('Controls');
    },

    /** Flips the switch on the open page of the system settings and returns to the app. */
    async grantInSystemSettings() {
      await page.getByRole('region', { name: 'Android settings' }).getByRole('checkbox').check();
      await getButton('Back to Tapglot').click();
    },

    /** @param side `from` or `to`. */
    async chooseLanguage(side, name) {
      await page.getByRole('button', { name: `Translate ${side}:` }).click();
      await page.getByRole('textbox', { name: 'Search languages' }).fill(name);
      await page.getByRole('radio', { name, exact: true }).click();
    },

    async translateText(text) {
      await page.getByRole('textbox', { name: 'Text to translate' }).fill(text);
      await getButton('Translate').click();
    },

    /** Fails on any serious or critical axe-core violation on the page. */
    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const summaries = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
      expect(summaries).toEqual([]);
    },
  };
}
