import { createPlaywrightConfig } from '../e2e/support/createPlaywrightConfig.js';

export default await createPlaywrightConfig({
  testDir: import.meta.dirname,
  useBuiltPacks: true,
  timeout: 600_000,
});
