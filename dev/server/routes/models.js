import express from 'express';
import { getPackBuildStatus } from '../backgroundPackBuild.js';

/** Serves onnxruntime-web, which Metro cannot bundle, and the background build's status. */
export function createModelsRouter() {
  return express
    .Router()
    .use('/vendor/onnxruntime', express.static('node_modules/onnxruntime-web/dist'))
    .get('/api/pack-build', (_request, response) => response.json(getPackBuildStatus()));
}
