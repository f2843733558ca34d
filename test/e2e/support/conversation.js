import { expect } from '@playwright/test';
import { MIN_HOLD_MS } from '../../../src/store/conversation/createRecordingController.js';

/** @param speaker A, the bottom half, or B. */
export const getSpeakerPanel = (page, speaker) => page.getByTestId(`speaker-${speaker}`);

export const getMicrophone = (page, languageName) =>
  page.getByRole('button', { name: `Speak ${languageName}`, exact: true });

/** Visible while the simulated microphone is open. */
export const getMicrophoneIndicator = (page) => page.getByTestId('microphone-indicator');

/** Launches with the microphone granted and opens an English and Japanese conversation. */
export async function launchConversation(phone, { settings, controls } = {}) {
  await phone.launch({
    settings: { sourceLang: 'en', targetLang: 'ja', ...settings },
    controls: { permissions: { microphone: 'granted' }, ...controls },
  });
  await phone.openTab('Conversation');
}

/** Presses the microphone with the mouse and keeps it held. */
export async function holdMicrophone(page, languageName) {
  await expect(getMicrophone(page, languageName)).toBeEnabled();
  await getMicrophone(page, languageName).hover();
  await page.mouse.down();
  await expect(getMicrophoneIndicator(page)).toBeVisible();
  await page.waitForTimeout(MIN_HOLD_MS);
}

/** Says the simulator's next phrase. */
export async function speakPhrase(page, languageName) {
  await holdMicrophone(page, languageName);
  await page.mouse.up();
  await expect(getMicrophoneIndicator(page)).toBeHidden();
}

/** Resolves the stored `{ conversation, turns }` of the newest history item, or null. */
export function getLatestTranscript(page) {
  return page.evaluate(async () => {
    const { history } = window.tapglot.services;
    const [latest] = (await history.listTranslations()).translations;
    return latest ? history.getTranscript(latest.id) : null;
  });
}
