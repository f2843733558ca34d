// A LibreTranslate-compatible endpoint on the sample table, with the real server's validation.
import express from 'express';
import { readDetectionModel } from '../../../scripts/eval/readDetectionModel.cjs';
import { getLanguage, LANGUAGES } from '../../../src/data/languages.js';
import { translateSampleText } from '../../fakes/translation/sampleTable.js';

const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

function findRequestError(body) {
  const missingName = ['q', 'source', 'target'].find((name) => !body[name]?.length);
  if (missingName) return `Invalid request: missing ${missingName} parameter`;
  if ([body.q].flat().some((text) => typeof text !== 'string'))
    return 'Invalid request: q is not text';
  const unsupportedCode = [body.source, body.target].find((code) => !getLanguage(code));
  return unsupportedCode ? `${unsupportedCode} is not supported` : null;
}

export function createTranslationRouter() {
  const router = express.Router();

  router.get('/api/translation/languages', (_request, response) => {
    response.json(LANGUAGES.map(({ code, name }) => ({ code, name, targets: LANGUAGE_CODES })));
  });

  router.post('/api/translation/translate', express.json(), ({ body = {} }, response) => {
    const error = findRequestError(body);
    if (error) {
      response.status(400).json({ error });
      return;
    }
    const translateText = (text) => translateSampleText(text, body.source, body.target);
    response.json({
      translatedText: Array.isArray(body.q) ? body.q.map(translateText) : translateText(body.q),
    });
  });

  // On a phone the detection model is a bundled asset.
  router.get('/vendor/fasttext/lid.176.ftz', async (_request, response) => {
    response.type('application/octet-stream').send(await readDetectionModel());
  });

  return router;
}
