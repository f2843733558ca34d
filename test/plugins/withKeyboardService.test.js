import withKeyboardService from '../../plugins/withKeyboardService.js';
import { applyConfigPlugin } from '../support/applyConfigPlugin.js';
import { readKotlinSource } from '../support/kotlinSource.js';

let project;
beforeAll(async () => {
  project = await applyConfigPlugin(withKeyboardService);
});

test('declares one input method, whose definition metadata has the name that Kotlin reads', () => {
  const [service, ...otherServices] = project.application.service;
  expect(otherServices).toEqual([]);
  expect(service.$).toMatchObject({
    'android:permission': 'android.permission.BIND_INPUT_METHOD',
    'android:exported': 'true',
  });
  expect(readKotlinSource('keyboard')).toContain(`"${service['meta-data'][1].$['android:name']}"`);
  expect(project.files['main/res/xml/input_method.xml']).toContain(
    'supportsSwitchingToNextInputMethod="true"',
  );
});

test.each([
  ['', 'Tapglot keyboard', 'qwertyuiop', 'Send'],
  ['-b+fr', 'Clavier Tapglot', 'azertyuiop', 'Envoyer'],
  ['-b+zh+Hans', 'Tapglot 键盘', 'qwertyuiop', '发送'],
])(
  'bundles the label, layout and key descriptions for qualifier %j',
  (qualifier, label, topRow, sendLabel) => {
    const { pages, variants } = JSON.parse(
      project.files[`main/res/raw${qualifier}/keyboard_definition.json`],
    );
    expect(project.files[`main/res/values${qualifier}/keyboard.xml`]).toContain(`>${label}<`);
    expect(pages.lowercase[0].map(({ text }) => text).join('')).toBe(topRow);
    expect(variants.send).toMatchObject({
      description: sendLabel,
      icon: expect.stringMatching(/^\p{Co}$/u),
    });
  },
);
