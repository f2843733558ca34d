// Invariants: no text outlives a call, and the abort signal is checked before and after each batch.
import { mapValues } from 'es-toolkit/object';
import { PIVOT_LANGUAGE } from '../../../data/languages.js';
import { AppError, throwIfAborted } from '../../../utils/AppError.js';
import { createResultCollector } from '../createResultCollector.js';
import { createTranslateEngine } from '../createTranslateEngine.js';
import { convertChineseScript, isChineseScriptPair } from '../text/chineseScript.js';
import { joinSegments, segmentText } from '../text/segmentText.js';
import { splitFirstBatch } from './batching.js';
import { createModelCache } from './createModelCache.js';
import { createSentenceQueue } from './createSentenceQueue.js';

/** The one or two model directions that lead from `sourceLang` to `targetLang`. */
function listDirections(sourceLang, targetLang) {
  if (sourceLang === targetLang || isChineseScriptPair(sourceLang, targetLang)) return [];
  return [
    { languageCode: sourceLang, name: 'toEnglish', sourceLang, targetLang: PIVOT_LANGUAGE },
    { languageCode: targetLang, name: 'fromEnglish', sourceLang: PIVOT_LANGUAGE, targetLang },
  ].filter(({ languageCode }) => languageCode !== PIVOT_LANGUAGE);
}

/** A sentence that the model failed on stays in the source language, unless all of them did. */
function createResult({ sentences, separators }, translations) {
  if (translations.every((translation) => translation === null)) {
    return { error: new AppError('deviceFailed', 'The model produced no valid output') };
  }
  const texts = translations.map((translation, index) => translation ?? sentences[index]);
  return { translatedText: joinSegments(texts, separators) };
}

function describeModel({ languageCode, version, directoryPath, manifest }, directionName) {
  const { format, files, options } = manifest.directions[directionName];
  const directory = directoryPath.replace(/\/$/, '');
  const filePaths = mapValues(files, ({ path }) => `${directory}/${path}`);
  const key = `${directory}/${version}/${directionName}`;
  return { key, languageCode, format, filePaths, options };
}

async function runSmokeTest(model) {
  const [{ tokenIds }] = await model.generate([model.encode('Hello')], { maxSteps: 2 });
  model.decode(tokenIds);
}

/** The `TranslateEngine` that runs the models of installed packs. */
export function createDeviceEngine({ getInstalledPack, modelLoaders }) {
  const modelCache = createModelCache({
    async loadModel({ format, filePaths, options }) {
      if (!modelLoaders[format]) throw new Error(`No model loader for format=${format}`);
      return modelLoaders[format]({ filePaths, options });
    },
  });

  function describeInstalledModel({ languageCode, name }) {
    const pack = getInstalledPack(languageCode);
    if (!pack) {
      throw new AppError('packMissing', `No pack is installed for languageCode=${languageCode}`, {
        languageCodes: [languageCode],
      });
    }
    return describeModel(pack, name);
  }

  // The pack is looked up for every batch, because it can be deleted or updated during a call.
  async function runWithModel(direction, operation) {
    try {
      await modelCache.runWithModel(() => describeInstalledModel(direction), operation);
    } catch (error) {
      if (error instanceof AppError) throw error;
      const message = `Model ${direction.languageCode}/${direction.name} failed: ${error.message}`;
      throw new AppError('deviceFailed', message, { languageCode: direction.languageCode });
    }
  }

  async function translateBatch(texts, sourceLang, targetLang, { signal, onResults } = {}) {
    throwIfAborted(signal);
    const collector = createResultCollector(texts, onResults);
    const stages = listDirections(sourceLang, targetLang).map((direction) => ({
      direction,
      queue: createSentenceQueue(direction),
    }));

    function enqueueSentence(sentence, stageIndex, onTranslated) {
      if (sentence === null || stageIndex === stages.length) {
        onTranslated(stages.length > 0 ? sentence : convertChineseScript(sentence, targetLang));
      } else {
        stages[stageIndex].queue.addSentence(sentence, (translation) =>
          enqueueSentence(translation, stageIndex + 1, onTranslated),
        );
      }
    }

    function enqueueText(text) {
      const segments = segmentText(text);
      const { sentences } = segments;
      const translations = new Array(sentences.length);
      let pendingCount = sentences.length;
      if (pendingCount === 0) collector.setResult(text, { translatedText: text });
      sentences.forEach((sentence, index) => {
        enqueueSentence(sentence, 0, (translation) => {
          translations[index] = translation;
          pendingCount -= 1;
          if (pendingCount === 0) collector.setResult(text, createResult(segments, translations));
        });
      });
    }

    /** Takes one batch through every stage, so that pivoted results also appear batch by batch. */
    async function runStages() {
      for (const { direction, queue } of stages) {
        if (!queue.hasWork()) continue;
        await runWithModel(direction, (model) => {
          throwIfAborted(signal);
          return queue.runNextBatch(model);
        });
      }
      throwIfAborted(signal);
      collector.flush();
    }

    const { uniqueTexts } = collector;
    for (const textGroup of onResults ? splitFirstBatch(uniqueTexts) : [uniqueTexts]) {
      textGroup.forEach(enqueueText);
      await runStages();
    }
    while (stages.some(({ queue }) => queue.hasWork())) await runStages();
    return collector.results;
  }

  return {
    ...createTranslateEngine('device', translateBatch),
    releaseModels: modelCache.releaseModels,
    /** Rejects with `modelFailed` unless both directions of the unpacked `pack` run. */
    async verifyPack(pack, signal) {
      for (const name of Object.keys(pack.manifest.directions)) {
        throwIfAborted(signal);
        await modelCache.runAndRelease(describeModel(pack, name), runSmokeTest).catch((error) => {
          throw new AppError('modelFailed', `Cannot run direction=${name}: ${String(error)}`);
        });
      }
    },
    async preloadModels(sourceLang, targetLang) {
      // Builds the script converter when the target is Chinese.
      convertChineseScript('', targetLang);
      for (const direction of listDirections(sourceLang, targetLang)) {
        await runWithModel(direction, () => {});
      }
    },
  };
}
