import { XML } from 'expo/config-plugins';
import withBubbleService from '../../plugins/withBubbleService.js';
import { RESOURCES } from '../../src/i18n/createI18n.js';
import { applyConfigPlugin } from '../support/applyConfigPlugin.js';

let project;
beforeAll(async () => {
  project = await applyConfigPlugin(withBubbleService);
});

test('declares the overlay permission and one service that only the system can bind', () => {
  expect(project.manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.SYSTEM_ALERT_WINDOW' } },
  ]);
  expect(project.application.service).toMatchObject([
    { $: { 'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE' } },
  ]);
});

test('requests window content and screenshots, and no events, gestures or key filtering', async () => {
  const document = await XML.parseXMLAsync(project.files['main/res/xml/bubble_service.xml']);
  const attributeNames = Object.keys(document['accessibility-service'].$);
  expect(attributeNames.filter((name) => /:can|EventTypes/.test(name))).toEqual([
    'android:canRetrieveWindowContent',
    'android:canTakeScreenshot',
  ]);
});

test.each([
  ['en', 'values'],
  ['fr', 'values-b+fr'],
  ['zh-Hans', 'values-b+zh+Hans'],
])('takes the %s service description from its locale file', (languageCode, directory) => {
  expect(project.files[`main/res/${directory}/bubble.xml`]).toContain(
    RESOURCES[languageCode].bubble.service.description,
  );
});
