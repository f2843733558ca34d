import { createSimulatedTranslationAdapters } from '../../../dev/fakes/translation/createSimulatedTranslationAdapters.js';
import { readDetectionModel } from '../../../scripts/eval/readDetectionModel.cjs';

export function createTestTranslationAdapters(context) {
  const { modelLoaders } = createSimulatedTranslationAdapters(context);
  return { modelLoaders, readDetectionModel };
}
