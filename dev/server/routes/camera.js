import express from 'express';

const OCR_LANGUAGES = ['fra', 'spa', 'jpn', 'jpn_vert', 'chi_sim', 'kor', 'hin'];
const FONT_PACKAGES = ['lora', 'patrick-hand', 'zen-maru-gothic'];

const servePackageDirectory = (directory) => express.static(`node_modules/${directory}`);

/** Serves the OCR engine with its data, and the pictures and fonts of the simulator's scenes. */
export function createCameraRouter() {
  return express
    .Router()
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
