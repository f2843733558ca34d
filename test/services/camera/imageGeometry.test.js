import fc from 'fast-check';
import {
  getPreviewScale,
  getVisibleRegion,
  measureTextAngle,
  straightenLines,
} from '../../../src/services/camera/imageGeometry.js';
import {
  createFocusTransform,
  FITTED_TRANSFORM,
  panTransform,
  zoomTransform,
} from '../../../src/services/camera/zoomTransform.js';
import { createLine, toRect } from '../overlay/fixtures.js';

const IMAGE_SIZE = { width: 900, height: 1200 };

test.each([
  [{ width: 300, height: 600 }, [150, 0, 600, 1200], 0.5],
  [{ width: 900, height: 400 }, [0, 400, 900, 400], 1],
])(
  'crops the centre of the image for a preview of %j',
  (viewSize, expectedFrame, expectedScale) => {
    expect(getVisibleRegion(IMAGE_SIZE, viewSize)).toEqual(toRect(expectedFrame));
    expect(getPreviewScale(IMAGE_SIZE, viewSize)).toBe(expectedScale);
  },
);

test('recovers the angle and the level bounds of a line at any rotation', () => {
  const property = fc.property(fc.integer({ min: -179, max: 179 }), (degrees) => {
    const expectedAngle = (degrees * Math.PI) / 180;
    const corners = [
      [-200, -100],
      [100, -100],
      [100, -70],
      [-200, -70],
    ].map(([x, y]) => ({
      x: 450 + x * Math.cos(expectedAngle) - y * Math.sin(expectedAngle),
      y: 600 + x * Math.sin(expectedAngle) + y * Math.cos(expectedAngle),
    }));
    const lines = [createLine('Sortie', [0, 0, 10, 10], { corners })];
    const angle = measureTextAngle(lines);
    const [{ bounds }] = straightenLines(lines, IMAGE_SIZE, angle);
    expect(angle).toBeCloseTo(expectedAngle);
    expect(Object.values(bounds).map(Math.round)).toEqual([250, 500, 550, 530]);
  });
  fc.assert(property, { seed: 6 });
});

test('takes a Japanese column as upright, not as a turned line', () => {
  const corners = [
    { x: 30, y: 0 },
    { x: 30, y: 200 },
    { x: 0, y: 200 },
    { x: 0, y: 0 },
  ];
  expect(measureTextAngle([createLine('出口はこちら', [0, 0, 30, 200], { corners })])).toBe(0);
});

describe('zoom', () => {
  const frame = { viewSize: { width: 400, height: 400 }, contentSize: { width: 300, height: 400 } };

  test('keeps the point between the fingers in place', () => {
    expect(zoomTransform(FITTED_TRANSFORM, frame, 2, { x: 250, y: 100 })).toEqual({
      zoom: 2,
      x: -50,
      y: 100,
    });
  });

  test('stops a pan at the edges of the image', () => {
    expect(panTransform({ zoom: 2, x: 0, y: 0 }, frame, { x: 900, y: -900 })).toEqual({
      zoom: 2,
      x: 100,
      y: -200,
    });
  });

  test('centres the text', () => {
    expect(createFocusTransform(frame, toRect([50, 80, 160, 160]))).toEqual({
      zoom: 2,
      x: 40,
      y: 80,
    });
  });
});
