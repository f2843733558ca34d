import { sampleBlockColors } from '../../../src/services/camera/sampleBlockColors.js';
import { selectBoxColors } from '../../../src/services/overlay/selectBoxColors.js';

test('finds the background colour around a line that blurs into one row of the thumbnail', () => {
  const rowValues = [240, 240, 170, 240, 240];
  const thumbnail = {
    width: 1,
    height: 5,
    data: rowValues.flatMap((value) => [value, value, value, 255]),
  };
  const block = { fontSize: 20, bounds: { left: 0, top: 65, right: 30, bottom: 85 } };
  const reading = { blocks: [block], imageSize: { width: 30, height: 150 }, angle: 0 };
  const [{ pixels }] = sampleBlockColors(reading, thumbnail);
  expect(selectBoxColors(pixels, true).backgroundColor).toBe('#f0f0f0');
});
