import express from 'express';

/** Serves onnxruntime-web, which Metro cannot bundle. */
export function createModelsRouter() {
  return express
    .Router()
    .use('/vendor/onnxruntime', express.static('node_modules/onnxruntime-web/dist'));
}
