import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { COLOR_SCHEMES } from '../../src/design/tokens.js';

extend([a11yPlugin]);

const SURFACES = ['background', 'surface', 'surfaceVariant', 'primaryContainer', 'errorContainer'];
const pairWithSurfaces = (foreground) => SURFACES.map((surface) => [foreground, surface]);

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'primary', 'error'].flatMap(pairWithSurfaces),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each(Object.entries(COLOR_SCHEMES))('%s scheme', (_name, colors) => {
  const findPairsBelow = (pairs, minimumRatio) =>
    pairs.filter(
      ([foreground, background]) =>
        colord(colors[foreground]).contrast(colors[background]) < minimumRatio,
    );

  test('defines every token', () => {
    expect(Object.keys(colors)).toEqual(Object.keys(COLOR_SCHEMES.light));
  });

  test('holds every text pair at 4.5:1', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('holds the outline at 3:1 on every surface', () => {
    expect(findPairsBelow(pairWithSurfaces('outline'), 3)).toEqual([]);
  });
});
