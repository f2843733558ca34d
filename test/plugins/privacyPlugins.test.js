import withBackupDisabled from '../../plugins/withBackupDisabled.js';
import withLoopbackCleartext from '../../plugins/withLoopbackCleartext.js';
import withMlKitMetricsRemoved from '../../plugins/withMlKitMetricsRemoved.js';
import { applyConfigPlugin } from '../support/applyConfigPlugin.js';

test('withBackupDisabled excludes the database from both kinds of transfer', async () => {
  const { application, files } = await applyConfigPlugin(withBackupDisabled);
  expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  const sections = files['main/res/xml/data_extraction_rules.xml'].split('<device-transfer>');
  expect(sections).toEqual(Array(2).fill(expect.stringContaining('<exclude domain="database"')));
});

test('withLoopbackCleartext forbids other cleartext traffic in the release variant only', async () => {
  const { application, files } = await applyConfigPlugin(withLoopbackCleartext);
  const readConfig = (variant) => files[`${variant}/res/xml/network_security_config.xml`];
  expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  expect(readConfig('main')).toContain('<base-config cleartextTrafficPermitted="false"/>');
  expect(readConfig('main')).toContain('<domain includeSubdomains="false">127.0.0.1</domain>');
  expect(readConfig('debug')).toContain('<base-config cleartextTrafficPermitted="true"/>');
});

test('withMlKitMetricsRemoved marks each transport component for removal once', async () => {
  const { manifest, application } = await applyConfigPlugin(withMlKitMetricsRemoved);
  const expectedElement = {
    $: { 'android:name': expect.stringContaining('.datatransport.'), 'tools:node': 'remove' },
  };
  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  expect(application.service).toEqual([expectedElement, expectedElement]);
  expect(application.receiver).toEqual([expectedElement]);
});
