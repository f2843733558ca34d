// Asserts that both phone bundles export, hold no development code, and credit every package.
import assert from 'node:assert/strict';
import notices from '../../src/data/notices.json' with { type: 'json' };
import { exportBundle } from './exportBundle.js';

const creditedNames = new Set(notices.sections.libraries.map(({ name }) => name));

for (const platform of ['android', 'ios']) {
  const { sourcePaths, packageDirectories } = await exportBundle(platform);
  assert.ok(
    sourcePaths.includes('src/platform/createDeviceServices.js'),
    `The ${platform} bundle lacks the device services`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => /^(dev|test|scripts)\//.test(sourcePath)),
    [],
    `The ${platform} bundle contains files from dev/, test/ or scripts/`,
  );
  const uncreditedNames = packageDirectories
    .map((directory) => directory.split('node_modules/').at(-1))
    .filter((name) => !creditedNames.has(name));
  assert.ok(
    uncreditedNames.length === 0,
    `No notice for ${uncreditedNames.join(', ')}: run \`npm run notices\``,
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, test/ or scripts/`);
}
