import { AUTO_LANGUAGE } from '../../data/languages.js';
import { joinRows } from '../../services/camera/summarizeResults.js';
import { MAX_PHOTO_SIZE } from '../../services/camera/translatePhoto.js';
import { saveTranslation } from '../history/thunks.js';
import { selectLanguagePair } from '../settings/selectors.js';

/** Resolves an upright, downscaled image from the gallery, or null if the user cancels. */
export const pickPhoto =
  () =>
  async (_dispatch, _getState, { camera }) => {
    const original = await camera.pickImage();
    if (!original) return null;
    return camera.resizeImage(original, MAX_PHOTO_SIZE).finally(() => camera.deleteImage(original));
  };

/** Saves the whole text of an overlay as one history item. `origin` is camera or gallery. */
export const saveOverlayText =
  ({ rows, sourceLang, targetLang, engine }, origin) =>
  (dispatch, getState) => {
    const isDetected = selectLanguagePair(getState(), 'camera').sourceLang === AUTO_LANGUAGE;
    const detectedLang = isDetected ? sourceLang : null;
    return dispatch(
      saveTranslation({ ...joinRows(rows), sourceLang, targetLang, detectedLang, origin, engine }),
    );
  };
