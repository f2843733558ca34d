import TextRecognition from '@react-native-ml-kit/text-recognition';
import { createRect } from '../../services/overlay/geometry.js';

const hasFrame = ({ frame }) => Boolean(frame);

function convertItem({ text, frame, cornerPoints }) {
  return {
    text,
    bounds: createRect(frame),
    corners: cornerPoints?.length === 4 ? cornerPoints : undefined,
  };
}

/** Resolves the OCR lines of an upright image file. Only the patched Android module has `confidence`. */
export async function recognizeLines({ uri }, script) {
  const { blocks } = await TextRecognition.recognize(uri, script);
  return blocks
    .flatMap(({ lines }) => lines.filter(hasFrame))
    .map((line) => ({
      ...convertItem(line),
      confidence: line.confidence || undefined,
      words: line.elements.every(hasFrame) ? line.elements.map(convertItem) : undefined,
    }));
}
