import { createResultCache } from '../../../src/services/camera/createResultCache.js';
import { runLiveTranslation } from '../../../src/services/camera/runLiveTranslation.js';
import { readPhoto, translatePhoto } from '../../../src/services/camera/translatePhoto.js';
import { pickPhoto, saveOverlayText } from '../../../src/store/camera/thunks.js';
import { startTestApplication } from '../../support/startTestApplication.js';
import { createLine } from '../overlay/fixtures.js';

const createLines = (...texts) =>
  texts.map((text, index) =>
    createLine(text, [200, 300 + index * 100, text.length * 16, 32], { confidence: 0.9 }),
  );
const MENU_LINES = createLines('Soupe de légumes 8 €', 'Gâteau au chocolat 7 €');
const listBoxTexts = (overlay) => overlay.boxes.map(({ lines }) => lines.join(' '));

async function startCamera({
  installedPacks = ['fr'],
  feature = 'camera',
  sourceLang = 'auto',
} = {}) {
  const { services, store } = await startTestApplication({ controls: { installedPacks } });
  const { camera, translator } = services;
  const resultCache = createResultCache({ translator, feature, sourceLang, targetLang: 'en' });
  return { services, store, camera, resultCache };
}

describe('live view', () => {
  /** Plays `frames`, each a list of lines or an Error, and resolves the reported overlays. */
  async function playFrames({ camera, resultCache }, frames, controller = new AbortController()) {
    const overlays = [];
    const imageCounts = [];
    await runLiveTranslation({
      camera,
      resultCache,
      viewSize: { width: 300, height: 600 },
      signal: controller.signal,
      onOverlay: (overlay) => overlays.push(overlay),
      async captureFrame() {
        const lines = frames[imageCounts.length];
        imageCounts.push(camera.imageUris.size);
        if (!lines) controller.abort();
        if (lines instanceof Error) throw lines;
        return camera.createImage({ lines });
      },
    });
    expect(Math.max(...imageCounts, camera.imageUris.size)).toBe(0);
    return overlays;
  }

  test('translates unchanged text once and deletes each frame before the next', async () => {
    const application = await startCamera();
    const translateBlocks = jest.spyOn(application.services.translator, 'translateBlocks');
    const overlays = await playFrames(application, [MENU_LINES, new Error('Busy'), MENU_LINES]);
    expect(listBoxTexts(overlays.at(-1))).toEqual(['Vegetable soup', 'Chocolate cake']);
    expect(overlays.at(-1)).toMatchObject({ engine: 'device', sourceLang: 'fr', error: null });
    expect(overlays.at(-1).boxes[0].backgroundColor).toBe('#f4ead3');
    expect(translateBlocks).toHaveBeenCalledTimes(1);
  });

  test('ignores text that the preview crops away', async () => {
    const overlays = await playFrames(await startCamera(), [
      [createLine('Privé', [0, 300, 120, 32])],
    ]);
    expect(overlays.at(-1).rows).toEqual([]);
  });

  test('sends no request without consent', async () => {
    const application = await startCamera({ installedPacks: [] });
    const overlays = await playFrames(application, [MENU_LINES, MENU_LINES]);
    expect(overlays.at(-1).error).toMatchObject({
      code: 'consentRequired',
      details: { languageCodes: ['fr'] },
    });
    expect(application.services.fetch).not.toHaveBeenCalled();
  });

  test('keeps tracking, with no second request, while a translation is pending', async () => {
    const application = await startCamera();
    const translateBlocks = jest
      .spyOn(application.services.translator, 'translateBlocks')
      .mockReturnValue(new Promise(() => {}));
    const overlays = await playFrames(application, [MENU_LINES, createLines('Menu du jour')]);
    expect(overlays.at(-1).rows).toMatchObject([{ sourceText: 'Menu du jour' }]);
    expect(translateBlocks).toHaveBeenCalledTimes(1);
  });

  test('reports nothing for a frame that finishes after the abort', async () => {
    const application = await startCamera();
    const controller = new AbortController();
    jest.spyOn(application.camera, 'recognizeLines').mockImplementation(async () => {
      controller.abort();
      return MENU_LINES;
    });
    expect(await playFrames(application, [MENU_LINES], controller)).toEqual([]);
  });

  test('rejects with cameraFailed after four failed frames in a row', async () => {
    await expect(
      playFrames(await startCamera(), new Array(4).fill(new Error('Closed'))),
    ).rejects.toMatchObject({ code: 'cameraFailed' });
  });
});

describe('photo', () => {
  async function translateLines({ camera, resultCache }, lines) {
    const { signal } = new AbortController();
    const image = camera.createImage({ lines });
    const reading = await readPhoto({ camera, image, sourceLang: resultCache.sourceLang, signal });
    return new Promise((resolve) => {
      translatePhoto({
        reading,
        resultCache,
        signal,
        onOverlay: (overlay) => overlay.isPending || resolve(overlay),
      });
    });
  }

  test('saves a menu as one item with each price beside its dish', async () => {
    const application = await startCamera({ feature: 'gallery' });
    const overlay = await translateLines(application, MENU_LINES);
    expect(await application.store.dispatch(saveOverlayText(overlay, 'gallery'))).toMatchObject({
      sourceText: 'Soupe de légumes 8 €\nGâteau au chocolat 7 €',
      translatedText: 'Vegetable soup 8 €\nChocolate cake 7 €',
      sourceLang: 'fr',
      detectedLang: 'fr',
      targetLang: 'en',
      origin: 'gallery',
      engine: 'device',
    });
  });

  test('translates what it can of mixed text and names the missing pack', async () => {
    const lines = createLines(
      'Tous nos produits sont locaux.',
      'Sus llaves están en su habitación.',
    );
    const overlay = await translateLines(await startCamera(), lines);
    expect(listBoxTexts(overlay)).toEqual(['All our produce is local.']);
    expect(overlay.error.details.languageCodes).toEqual(['es']);
  });

  test('reports text that is already in the target language', async () => {
    const overlay = await translateLines(
      await startCamera(),
      createLines('Please keep this door closed.'),
    );
    expect(overlay).toMatchObject({ boxes: [], error: { code: 'sameLanguage' } });
  });

  test.each([
    ['noText', 'auto', []],
    ['scriptUnsupported', 'ru', MENU_LINES],
  ])('rejects with %s', async (code, sourceLang, lines) => {
    await expect(translateLines(await startCamera({ sourceLang }), lines)).rejects.toMatchObject({
      code,
    });
  });

  test('rejects with imageUnreadable when the recognizer fails', async () => {
    const application = await startCamera();
    jest.spyOn(application.camera, 'recognizeLines').mockRejectedValue(new Error('Native failure'));
    await expect(translateLines(application, [])).rejects.toMatchObject({
      code: 'imageUnreadable',
    });
  });

  test("deletes the picker's copy, also when it cannot be decoded", async () => {
    const { camera, store } = await startCamera();
    jest.spyOn(camera, 'pickImage').mockImplementation(async () => camera.createImage());
    const { uri } = await store.dispatch(pickPhoto());
    jest.spyOn(camera, 'resizeImage').mockRejectedValue(new Error('Decoding failed'));
    await expect(store.dispatch(pickPhoto())).rejects.toThrow('Decoding failed');
    expect([...camera.imageUris]).toEqual([uri]);
  });
});
