import {
  extractTextBlocks,
  getContentBounds,
} from '../../../src/services/overlay/extractTextBlocks.js';
import { hasSparseText, mergeOcrBlocks } from '../../../src/services/overlay/ocrFallback.js';
import {
  createLine,
  createTextView,
  createView,
  createWindow,
  listTexts,
  SCREEN,
  toRect,
} from './fixtures.js';

const FULL_FRAME = [0, 0, 400, 800];
const extractBlocks = (...views) =>
  extractTextBlocks({ screen: SCREEN, windows: [createWindow(views)] });
const extractTexts = (...views) => listTexts(extractBlocks(...views));
const createWebPage = (...views) =>
  createView('android.webkit.WebView', FULL_FRAME, { text: 'Page title' }, views);
const createLink = (text, frame) =>
  createView('android.view.View', frame, { description: text, isClickable: true }, [
    createTextView(text, frame),
  ]);

describe('visibility', () => {
  test('drops invisible, off-screen, inverted, password and glyph-only nodes', () => {
    expect(
      extractTexts(
        createTextView('Visible', [0, 0, 100, 20]),
        createTextView('Invisible', [0, 30, 100, 20], { isVisible: false }),
        createTextView('Next page', [400, 0, 100, 20]),
        createTextView('Inverted', [0, 300, 100, -40]),
        createTextView('\ue87d', [0, 60, 20, 20]),
        createView('EditText', [0, 100, 200, 48], { text: 'secret', isPassword: true }, [
          createTextView('secret', [0, 100, 200, 48]),
        ]),
      ),
    ).toEqual(['Visible']);
  });

  test('clips to the scroll container and drops what is left as a sliver', () => {
    const list = createView('RecyclerView', [0, 100, 400, 200], {}, [
      createTextView('Above', [0, 82, 100, 20]),
      createTextView('Partial', [0, 280, 100, 60]),
      createTextView('Below', [0, 350, 100, 20]),
    ]);
    expect(extractBlocks(list)).toMatchObject([
      { text: 'Partial', bounds: toRect([0, 280, 100, 20]) },
    ]);
  });

  test('drops text under the keyboard or a dialog, and the text of system bars', () => {
    const capture = {
      screen: SCREEN,
      windows: [
        createWindow([
          createTextView('Title', [0, 40, 100, 20]),
          createTextView('Under dialog', [60, 220, 100, 20]),
          createTextView('Under keyboard', [0, 600, 100, 20]),
        ]),
        createWindow([createTextView('Dialog', [60, 260, 100, 20])], {
          frame: [40, 200, 320, 120],
          layer: 1,
        }),
        createWindow([], { type: 'inputMethod', frame: [0, 500, 400, 300], layer: 2 }),
        createWindow([createTextView('Carrier', [0, 0, 60, 20])], {
          type: 'system',
          frame: [0, 0, 400, 24],
          layer: 3,
        }),
        createWindow([], { type: 'system', layer: 4 }),
      ],
    };
    expect(listTexts(extractTextBlocks(capture))).toEqual(['Title', 'Dialog']);
    expect(getContentBounds(capture)).toEqual(toRect([0, 24, 400, 476]));
  });

  test.each([0, 1])('drops a row under a fixed bar at child index %i', (barIndex) => {
    const views = [
      createView('RecyclerView', FULL_FRAME, {}, [
        createTextView('Scrolled row', [16, 18, 200, 20]),
        createTextView('Visible row', [16, 100, 200, 20]),
      ]),
    ];
    const bar = createView('Toolbar', [0, 0, 400, 56], { isClickable: true }, [
      createTextView('Inbox', [250, 18, 60, 20]),
    ]);
    views.splice(barIndex, 0, bar);
    expect(extractTexts(...views)).toEqual(['Inbox', 'Visible row']);
  });

  test('drops the page behind an open drawer', () => {
    const layout = createView('DrawerLayout', FULL_FRAME, {}, [
      createView('FrameLayout', FULL_FRAME, {}, [createTextView('Page', [16, 400, 300, 20])]),
      createView('FrameLayout', [0, 0, 300, 800], {}, [createTextView('Menu', [16, 40, 100, 20])]),
    ]);
    expect(extractTexts(layout)).toEqual(['Menu']);
  });

  test('keeps the front one of two stacked pages, by drawing order', () => {
    const createPage = (name, drawingOrder, tops) =>
      createView(
        'FrameLayout',
        FULL_FRAME,
        { drawingOrder },
        tops.map((top) => createTextView(name, [16, top, 200, 20])),
      );
    expect(
      extractTexts(createPage('Front', 2, [40, 100]), createPage('Back', 1, [44, 104, 500])),
    ).toEqual(['Front', 'Front']);
  });

  test('keeps text under a transparent full-screen container', () => {
    expect(
      extractTexts(
        createTextView('Message', [16, 100, 200, 20]),
        createView('FrameLayout', FULL_FRAME, { drawingOrder: 2 }, [
          createTextView('Snackbar', [16, 740, 200, 20]),
        ]),
      ),
    ).toEqual(['Message', 'Snackbar']);
  });
});

describe('duplicates', () => {
  test('keeps one copy per position, and equal text in different rows', () => {
    expect(
      extractTexts(
        createView('Button', [0, 0, 200, 48], { text: 'Reply' }, [
          createTextView('Reply', [70, 14, 60, 20]),
        ]),
        createTextView('Reply', [0, 100, 60, 20]),
        createTextView('Reply', [1, 101, 60, 20]),
      ),
    ).toEqual(['Reply', 'Reply']);
  });

  test('keeps a paragraph in preference to the link inside it', () => {
    const text = 'Please read the terms before you continue';
    const paragraph = createView('TextView', [0, 0, 380, 20], { text }, [
      createTextView('terms', [120, 0, 40, 20]),
    ]);
    expect(extractTexts(paragraph)).toEqual([text]);
  });
});

describe('web pages', () => {
  test('joins a sentence that is split at a link and wraps', () => {
    const paragraph = createView('android.view.View', [16, 100, 368, 44], {}, [
      createTextView('Consultez les ', [16, 100, 100, 20]),
      createLink('horaires', [116, 100, 60, 20]),
      createTextView(', puis réservez votre place à bord du train.', [16, 100, 360, 44]),
    ]);
    expect(extractBlocks(createWebPage(paragraph))).toMatchObject([
      {
        text: 'Consultez les horaires, puis réservez votre place à bord du train.',
        bounds: toRect([16, 100, 360, 44]),
      },
    ]);
  });

  test('joins Japanese without spaces', () => {
    const page = createWebPage(
      createTextView('詳しくは', [16, 100, 64, 20]),
      createLink('こちら', [80, 100, 48, 20]),
      createTextView('をご覧ください。', [128, 100, 128, 20]),
    );
    expect(extractTexts(page)).toEqual(['詳しくはこちらをご覧ください。']);
  });

  test('keeps list rows, table cells and menu links apart, and skips alternative text', () => {
    const page = createWebPage(
      createLink('Home', [0, 0, 60, 20]),
      createLink('News', [60, 0, 60, 20]),
      createTextView('apples', [16, 100, 60, 22]),
      createTextView('pears', [16, 120, 60, 22]),
      createTextView('Name', [16, 200, 100, 20]),
      createTextView('City', [116, 200, 100, 20]),
      createView('android.widget.Image', [16, 300, 300, 200], { text: 'harbour-photo' }),
    );
    expect(extractTexts(page)).toEqual(['Home', 'News', 'apples', 'pears', 'Name', 'City']);
  });
});

describe('descriptions', () => {
  const backButton = createView('android.widget.Button', [0, 0, 48, 48], { description: 'Back' });
  const describedView = createView('android.view.View', [16, 100, 300, 24], {
    description: 'Mes commandes',
  });

  test('reads Flutter text but not its icon labels', () => {
    const payButton = createView('android.widget.Button', [16, 200, 200, 48], {
      description: 'Payer',
    });
    expect(extractTexts(backButton, describedView, payButton)).toEqual(['Mes commandes', 'Payer']);
  });

  test('ignores descriptions where text nodes exist', () => {
    expect(
      extractTexts(backButton, describedView, createTextView('Title', [60, 10, 100, 24])),
    ).toEqual(['Title']);
  });
});

test('accepts 5,000 nodes and refuses one more', () => {
  const views = Array.from({ length: 5000 }, () => createView('View', [0, 0, 10, 10]));
  expect(extractTexts(...views.slice(1))).toEqual([]);
  expect(() => extractTexts(...views)).toThrow(
    expect.objectContaining({ code: 'tooManyNodes', details: { limit: 5000 } }),
  );
});

test('requests OCR for a titled picture, and merges only the text that is pixels', () => {
  const title = createLine('Chapitre 3', [60, 20, 100, 22]);
  expect(hasSparseText([title], SCREEN)).toBe(true);
  expect(hasSparseText([createLine('mot '.repeat(30), [0, 0, 380, 60])], SCREEN)).toBe(false);
  const ocrBlocks = [
    createLine('Chapltre 3', [62, 24, 90, 16]),
    createLine('Balloon', [60, 200, 90, 16]),
  ];
  expect(listTexts(mergeOcrBlocks([title], ocrBlocks))).toEqual(['Chapitre 3', 'Balloon']);
});

test.each([
  ['a padded chip', [70, 110, 80, 20], { alignment: 'center', availableWidth: 176 }],
  ['a wide row', [10, 110, 80, 20], { alignment: undefined, availableWidth: 200 }],
  ['a trailing value', [130, 110, 80, 20], { alignment: 'right', availableWidth: 200 }],
])('narrows %s to its characters', (_title, textFrame, expectedBlock) => {
  const props = { textBounds: toRect(textFrame), textLineHeight: 20 };
  const [block] = extractBlocks(createTextView('Nouveau', [10, 100, 200, 40], props));
  expect(block).toMatchObject({ ...expectedBlock, bounds: { top: 110, bottom: 130 } });
});
