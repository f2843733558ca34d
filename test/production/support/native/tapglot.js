// The app's own Android modules. Their functions and parameter counts come from the Kotlin source.
import { createTextMeasurer } from '../../../../src/services/overlay/createTextMeasurer.js';
import { createRect } from '../../../../src/services/overlay/geometry.js';
import { parseModuleDefinition, readKotlinSource } from '../../../support/kotlinSource.js';
import { FRENCH_TEXT } from '../texts.js';
import { VOICES } from './speech.js';

const SCREEN = { width: 1080, height: 2400, fontScale: 2.75 };
const TEXT_NODE = {
  parentIndex: -1,
  className: 'android.widget.TextView',
  text: FRENCH_TEXT,
  bounds: createRect({ left: 40, top: 400, width: 1000, height: 60 }),
};
const WINDOW = { type: 'application', layer: 0, bounds: createRect(SCREEN), nodes: [TEXT_NODE] };

const measureText = createTextMeasurer((segment) => segment.length / 2);

function createModuleEntry(packageName, implementations) {
  const { name, functions } = parseModuleDefinition(readKotlinSource(packageName));
  const entries = Object.entries(functions).map(([functionName, { length: expectedCount }]) => [
    functionName,
    jest.fn(async (...values) => {
      if (values.length !== expectedCount) {
        throw new Error(
          `${functionName} takes ${expectedCount} arguments, received ${values.length}`,
        );
      }
      return implementations[functionName]?.(...values);
    }),
  ]);
  return [name, Object.fromEntries(entries)];
}

export function createTapglotModules() {
  return Object.fromEntries([
    createModuleEntry('bubble', {
      getStatus: () => ({
        canDrawOverlays: true,
        isServiceEnabled: true,
        isServiceConnected: true,
      }),
      captureScreen: () => JSON.stringify({ screen: SCREEN, windows: [WINDOW] }),
      recognizeLines: () => '[]',
      sampleColors: (rects) => JSON.stringify(JSON.parse(rects).map(() => [0xffffff])),
      measureText: async (...values) => JSON.stringify(await measureText(...values)),
    }),
    createModuleEntry('keyboard', {
      getStatus: () => ({ isEnabled: true, isSelected: true }),
      commitText: () => true,
    }),
    createModuleEntry('voices', {
      getLocalVoiceIds: () => VOICES.map(({ identifier }) => identifier),
    }),
  ]);
}
