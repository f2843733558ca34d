import express from 'express';
import { createCameraRouter } from './routes/camera.js';
import { createDictionaryRouter } from './routes/dictionary.js';
import { createModelsRouter } from './routes/models.js';
import { createPacksRouter } from './routes/packs.js';
import { createTranslationRouter } from './routes/translation.js';

const ROUTER_FACTORIES = [
  createPacksRouter,
  createTranslationRouter,
  createDictionaryRouter,
  createModelsRouter,
  createCameraRouter,
];

/** Serves the fake endpoints and browser runtimes. `useBuiltPacks` adds the packs in dist/packs/. */
export function createDevRouter({ useBuiltPacks }) {
  const router = express.Router();
  // Cross-origin isolation enables SharedArrayBuffer, for SQLite and WebAssembly threads.
  router.use((_request, response, next) => {
    response.set({
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    });
    next();
  });
  return router.use(ROUTER_FACTORIES.map((createRouter) => createRouter({ useBuiltPacks })));
}
