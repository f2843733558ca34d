import { createPlaywrightConfig } from './test/e2e/support/createPlaywrightConfig.js';

export default await createPlaywrightConfig({ testDir: 'test/e2e' });
