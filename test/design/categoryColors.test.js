import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { PHRASE_CATEGORIES } from '../../src/data/phrasebook/index.js';
import { CATEGORY_COLORS } from '../../src/design/categoryColors.js';

extend([a11yPlugin]);

test.each(PHRASE_CATEGORIES)('the %s icon holds 4.5:1 on its tile in each scheme', (category) => {
  for (const { [category]: tile } of Object.values(CATEGORY_COLORS)) {
    expect(colord(tile.color).contrast(tile.backgroundColor)).toBeGreaterThanOrEqual(4.5);
  }
});
