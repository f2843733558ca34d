// One tap of the bubble: capture, extract, recognize, translate, lay out.
// Invariants: the screen is captured once; the captured text exists only in this object; and nothing
// that a closed or superseded run produces reaches the state.
import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { computeOverlayLayout } from '../overlay/computeOverlayLayout.js';
import { extractTextBlocks, getContentBounds } from '../overlay/extractTextBlocks.js';
import { hasSparseText, mergeOcrBlocks } from '../overlay/ocrFallback.js';
import { recognizeTextBlocks } from '../overlay/recognizeTextBlocks.js';

const SCREENSHOT_ERROR_CODES = {
  secure: 'screenSecure',
  unsupported: 'screenshotUnsupported',
  failed: 'captureFailed',
};

const UNCHANGED = { status: 'skipped', reason: 'untranslatable' };

function convertError(error, fallbackCode) {
  if (error instanceof AppError) return error;
  return new AppError(fallbackCode, `Screen translation failed with errorName=${error?.name}`);
}

/** Detection is deterministic, so a block that it could not identify is not tried again. */
function isPending(result) {
  return !result || (result.status === 'failed' && result.error.code !== 'lowConfidence');
}

/** A name that translates to itself keeps the app's own rendering. */
function isUnchanged({ translatedText }, { text }) {
  return translatedText?.toLowerCase() === text.toLowerCase();
}

/**
 * `getRequest()` returns the current `{ pair, hasConsent, fallbackColors, preferredScript }`.
 * `onChange()` follows each change of `getState()`, whose `results` are indexed like its `blocks`.
 */
export function createScreenSession({ bubbleModule, translator, getRequest, onChange }) {
  let state = {
    // capturing, translating, recognizing or done.
    phase: 'capturing',
    pair: getRequest().pair,
    screen: null,
    viewport: null,
    screenshotStatus: null,
    blocks: [],
    results: [],
    boxes: [],
    // Null, automatic or requested.
    ocrTrigger: null,
    // Once OCR has run: `{ script, blockCount }` or `{ error }`.
    ocrOutcome: null,
    error: null,
  };
  let abortController = new AbortController();

  function updateState(signal, patch) {
    throwIfAborted(signal);
    state = { ...state, ...patch };
    onChange();
  }

  async function layOutResults(signal) {
    throwIfAborted(signal);
    const boxes = await computeOverlayLayout({
      blocks: state.blocks,
      translations: state.results.map((result) => result?.translatedText),
      previousBoxes: state.boxes,
      viewport: state.viewport,
      fontScale: state.screen.fontScale,
      targetLang: state.pair.targetLang,
      fallbackColors: getRequest().fallbackColors,
      measureText: bubbleModule.measureText,
      sampleColors: state.screenshotStatus === 'available' ? bubbleModule.sampleColors : undefined,
    });
    updateState(signal, { boxes });
  }

  async function translatePendingBlocks(signal) {
    const blockIndexes = [...state.blocks.keys()].filter((index) =>
      isPending(state.results[index]),
    );
    updateState(signal, {
      phase: 'translating',
      results: state.results.map((result) => (isPending(result) ? undefined : result)),
    });

    // Layouts run one at a time, each on the boxes of the one before. The last one is awaited below.
    let layoutQueue = Promise.resolve();
    function enqueueLayout() {
      layoutQueue = layoutQueue.then(() => layOutResults(signal));
      layoutQueue.catch(() => {});
      return layoutQueue;
    }
    function applyResults(batch) {
      if (signal.aborted) return;
      const results = [...state.results];
      for (const result of batch) {
        const blockIndex = blockIndexes[result.index];
        results[blockIndex] = isUnchanged(result, state.blocks[blockIndex]) ? UNCHANGED : result;
      }
      updateState(signal, { results });
      enqueueLayout();
    }

    if (blockIndexes.length > 0) {
      await translator.translateBlocks({
        ...state.pair,
        texts: blockIndexes.map((index) => state.blocks[index].text),
        contextTexts: state.blocks
          .filter((_, index) => state.results[index])
          .map(({ text }) => text),
        feature: 'bubble',
        hasConsent: getRequest().hasConsent,
        signal,
        onResults: applyResults,
      });
    }
    await enqueueLayout();
  }

  async function recognizeScreenshot(signal) {
    updateState(signal, { phase: 'recognizing' });
    try {
      const { screenshotStatus } = state;
      if (screenshotStatus !== 'available') {
        const message = `OCR needs a screenshot, but screenshotStatus=${screenshotStatus}`;
        throw new AppError(SCREENSHOT_ERROR_CODES[screenshotStatus], message);
      }
      const { blocks: ocrBlocks, script } = await recognizeTextBlocks({
        recognizeLines: bubbleModule.recognizeLines,
        sourceLang: state.pair.sourceLang,
        preferredScript: getRequest().preferredScript,
        region: state.viewport,
        signal,
      });
      const blocks = mergeOcrBlocks(state.blocks, ocrBlocks);
      const blockCount = blocks.length - state.blocks.length;
      updateState(signal, { blocks, ocrOutcome: { script, blockCount } });
    } catch (error) {
      updateState(signal, { ocrOutcome: { error: convertError(error, 'recognitionFailed') } });
    }
  }

  async function captureBlocks(signal) {
    const capture = await bubbleModule.captureScreen();
    const { screen, screenshotStatus } = capture;
    const blocks = extractTextBlocks(capture);
    updateState(signal, {
      screen,
      screenshotStatus,
      blocks,
      viewport: getContentBounds(capture),
      ocrTrigger: hasSparseText(blocks, screen) ? 'automatic' : null,
    });
  }

  /** Cancels the current run, applies `patch` and does whatever work the state still lacks. */
  async function runPipeline(patch) {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      updateState(signal, { ...patch, error: null });
      if (!state.screen) await captureBlocks(signal);
      await translatePendingBlocks(signal);
      if (state.ocrTrigger && !state.ocrOutcome) {
        await recognizeScreenshot(signal);
        if (state.ocrOutcome.blockCount > 0) await translatePendingBlocks(signal);
      }
      updateState(signal, { phase: 'done' });
    } catch (error) {
      if (signal.aborted) return;
      updateState(signal, { phase: 'done', error: convertError(error, 'captureFailed') });
    }
  }

  function changePair(pair) {
    if (!state.screen) {
      state = { ...state, pair };
      return;
    }
    // The source language selects the OCR script.
    const ocrPatch = pair.sourceLang !== state.pair.sourceLang && {
      ocrOutcome: null,
      blocks: state.blocks.filter(({ source }) => source === 'node'),
    };
    runPipeline({ pair, results: [], boxes: [], ...ocrPatch });
  }

  return {
    getState: () => state,
    translateScreen: () => runPipeline(),
    changePair,
    recognizeImages: () =>
      runPipeline({
        ocrTrigger: 'requested',
        ocrOutcome: state.ocrOutcome?.error ? null : state.ocrOutcome,
      }),
    closeSession() {
      abortController.abort();
      bubbleModule.releaseCapture();
    },
  };
}
