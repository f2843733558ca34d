// One session on a fresh iOS install, which has none of the app's own native modules.
import { screen, waitFor } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import manifest from '../fixtures/pack/1.0/manifest.json' with { type: 'json' };
import {
  chooseLanguage,
  findControl,
  findText,
  openActivity,
  openTab,
  pressControl,
  typeText,
  visitSettingsScreens,
} from './support/activity.js';
import { startPhone } from './support/startPhone.js';
import { ENGLISH_TEXT, FRENCH_TEXT } from './support/texts.js';

let phone;

beforeAll(() => {
  expect(Platform.OS).toBe('ios');
  phone = startPhone((storage) =>
    storage.copyFixture('pack/1.0', `files/packs/fr/${manifest.version}`),
  );
  openActivity(phone);
});

afterEach(() => {
  expect(phone.consoleLines.splice(0)).toEqual([]);
  expect(phone.server.requestUrls).toEqual([]);
});

afterAll(() => {
  screen.unmount();
  return phone.stop();
});

function expectNoAndroidFeature() {
  // A label or a title, unlike a description, has no full stop.
  const labels = screen.queryAllByText(/(bubble|keyboard|other apps|(any|the) screen)[^.]*$/i);
  expect(labels.map(({ props }) => props.children)).toEqual([]);
}

test('onboarding omits the bubble and the keyboard', async () => {
  await chooseLanguage('Translate to', 'French');
  for (const label of ['Continue', 'Continue', 'Start translating']) {
    expectNoAndroidFeature();
    await pressControl(label);
  }
});

test('translates on the device and speaks the result', async () => {
  await typeText('Text to translate', ENGLISH_TEXT);
  await pressControl('Translate');
  await findText(FRENCH_TEXT);
  expectNoAndroidFeature();
  await pressControl('Listen');
  await waitFor(() => expect(phone.modules.ExpoSpeech.speak.mock.lastCall[1]).toBe(FRENCH_TEXT));
});

test('no tab or settings screen has a bubble or keyboard control', async () => {
  for (const name of ['Camera', 'Conversation', 'Phrasebook', 'History']) {
    await openTab(name);
    await findControl(name, 'heading');
    expectNoAndroidFeature();
  }
  await findText(FRENCH_TEXT);
  await findControl('Gallery', 'radio');
  expectNoAndroidFeature();
  await pressControl('Settings');
  expectNoAndroidFeature();
  await visitSettingsScreens(expectNoAndroidFeature);
});
