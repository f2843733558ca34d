import { throwIfAborted } from '../../utils/AppError.js';
import { getVisibleRegion } from './imageGeometry.js';
import { readImage } from './readImage.js';
import { sampleBlockColors } from './sampleBlockColors.js';
import { trackBlocks } from './trackBlocks.js';

// JavaScript decodes the thumbnail within the frame's budget, at a cost proportional to its area.
const THUMBNAIL_SIZE = 48;
// Colours are sampled again at this interval, because the exposure adapts.
const COLOR_FRAME_INTERVAL = 4;

/** Resolves the reading of the part of `image` that the preview shows, with tracked, coloured blocks. */
export async function readLiveFrame({
  camera,
  image,
  frameIndex,
  previousReading,
  sourceLang,
  viewSize,
  signal,
}) {
  throwIfAborted(signal);
  const reading = await readImage({
    camera,
    image,
    sourceLang,
    signal,
    region: getVisibleRegion(image, viewSize),
    previousAngle: previousReading?.angle,
    preferredScript: previousReading?.script,
    isScriptLocked: previousReading?.isSameScene,
  });
  const trackedReading = {
    ...reading,
    ...trackBlocks(previousReading?.blocks ?? [], reading.blocks),
  };
  const needsColors = trackedReading.blocks.some(
    ({ pixels }) => !pixels || frameIndex % COLOR_FRAME_INTERVAL === 0,
  );
  if (!needsColors) return trackedReading;
  const thumbnail = await camera.readThumbnail(image, THUMBNAIL_SIZE);
  return { ...trackedReading, blocks: sampleBlockColors(trackedReading, thumbnail) };
}
