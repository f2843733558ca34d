import { COLOR_SCHEMES } from '../../src/design/tokens.js';
import { createPlaywrightConfig } from '../e2e/support/createPlaywrightConfig.js';

const SIMULATOR_BAR_HEIGHT = 32;
const SCREEN_SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
  { width: 844, height: 390 },
];

export default await createPlaywrightConfig({
  testDir: import.meta.dirname,
  projects: Object.keys(COLOR_SCHEMES).flatMap((theme) =>
    SCREEN_SIZES.map(({ width, height }) => ({
      name: `${theme}-${width}`,
      use: { theme, viewport: { width, height: height + SIMULATOR_BAR_HEIGHT } },
    })),
  ),
});
