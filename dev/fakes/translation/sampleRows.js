import {
  loadPhraseTexts,
  PHRASEBOOK_LANGUAGE_CODES,
  PHRASES,
} from '../../../src/data/phrasebook/index.js';
import appRows from './samples/apps.json' with { type: 'json' };
import cameraRows from './samples/camera.json' with { type: 'json' };
import conversationRows from './samples/conversation.json' with { type: 'json' };
import greetingRows from './samples/greetings.json' with { type: 'json' };
import keyboardRows from './samples/keyboard.json' with { type: 'json' };

const phraseColumns = PHRASEBOOK_LANGUAGE_CODES.map((code) => [code, loadPhraseTexts(code)]);
const phraseRows = PHRASES.map(({ id }) =>
  Object.fromEntries(phraseColumns.map(([code, texts]) => [code, texts[id]])),
);

/** Model-written rows of `{ [languageCode]: sentence }`. On equal sentences the first row wins. */
export const SAMPLE_ROWS = [
  ...greetingRows,
  ...appRows,
  ...cameraRows,
  ...conversationRows,
  ...keyboardRows,
  ...phraseRows,
];
