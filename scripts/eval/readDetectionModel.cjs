// CommonJS, because Jest does not provide import.meta.
const { readFile } = require('node:fs/promises');

exports.readDetectionModel = function readDetectionModel() {
  return readFile(require.resolve('fasttext.wasm.js/dist/fastText/models/lid.176.ftz'));
};
