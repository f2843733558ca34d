import { sumSizes } from '../../../src/services/packs/packFormat.js';

export const LANGUAGE_CODES = ['fr', 'de'];
// The engine answers common phrases without a model; this sentence is not one of them.
export const GREETINGS = { en: 'Hello, world', fr: 'Bonjour le monde', de: 'Hallo Welt' };

export async function expectBothDirections({ app: { engine } }, languageCode) {
  const greeting = GREETINGS[languageCode];
  expect((await engine.translate(GREETINGS.en, 'en', languageCode)).translatedText).toBe(greeting);
  expect((await engine.translate(greeting, languageCode, 'en')).translatedText).toBe(GREETINGS.en);
}

/** For an idle device: no state hangs, `ready` translates both ways, and no file is an orphan. */
export async function expectInvariants(device) {
  const statuses = Object.values(device.app.statuses);
  const ownedPatterns = [];
  let reportedBytes = 0;
  for (const status of statuses) {
    const { languageCode, state, installedVersion } = status;
    expect(status.phase).toBeNull();
    if (state === 'ready') await expectBothDirections(device, languageCode);
    if (status.hasInstalledFiles) {
      ownedPatterns.push(`^packs/${languageCode}/${installedVersion ?? '[^/]+'}/[^/]+$`);
    }
    if (status.failure) ownedPatterns.push(`^packs/.downloads/${languageCode}/[^/]+\\.zip$`);
    reportedBytes += status.installedBytes + status.receivedBytes;
  }
  const files = device.listFiles();
  const orphans = files.filter(({ path }) => !ownedPatterns.some((pattern) => path.match(pattern)));
  expect(orphans).toEqual([]);
  expect(reportedBytes).toBe(sumSizes(files));
}
