import express from 'express';

const OCR_LANGUAGES = ['fra', 'spa', 'jpn', 'jpn_vert', 'chi_sim', 'kor', 'hin'];
const FONT_PACKAGES = ['lora', 'patrick-hand', 'zen-maru-gothic'];

// Tesseract prints notes to stderr, which would show as console errors. Failures reject instead.
const WORKER_SOURCE = "console.error = console.debug; importScripts('worker.min.js');";

const servePackageDirectory = (directory) => express.static(`node_modules/${directory}`);

/** Serves the OCR engine with its data, and the pictures and fonts of the simulator's scenes. */
export function createCameraRouter() {
  return express
    .Router()
    .get('/vendor/tesseract/worker.js', (_request, response) =>
      response.type('js').send(WORKER_SOURCE),
    )
    .use(
      '/vendor/tesseract',
      servePackageDirectory('tesseract.js/dist'),
      servePackageDirectory('tesseract.js-core'),
      OCR_LANGUAGES.map((name) =>
        servePackageDirectory(`@tesseract.js-data/${name}/4.0.0_best_int`),
      ),
    )
    .use(
      '/vendor/fonts',
      FONT_PACKAGES.map((name) => servePackageDirectory(`@fontsource/${name}/files`)),
    )
    .use('/scenes', express.static('dev/fakes/camera/scenes/artwork'));
}
