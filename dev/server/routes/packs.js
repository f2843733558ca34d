import path from 'node:path';
import { once } from 'es-toolkit/function';
import express from 'express';
import { DEFAULT_PACKS_DIRECTORY, listBuiltPacks } from '../../../scripts/packs/catalog.js';
import packLanguageCodes from '../../../src/data/packLanguages.json' with { type: 'json' };
import { getPackBuildStatus } from '../backgroundPackBuild.js';
import { createPackServer } from '../packs/createPackServer.js';
import { createSampleArchive } from '../packs/sampleArchives.js';

/** Serves each language's built pack if `useBuiltPacks` and there is one, and else a sample pack. */
export function createPacksRouter({ useBuiltPacks, packsDirectory = DEFAULT_PACKS_DIRECTORY }) {
  const listSampleArchives = once(() => packLanguageCodes.map((code) => createSampleArchive(code)));
  const listBuiltEntries = async () => (useBuiltPacks ? listBuiltPacks(packsDirectory) : []);

  async function listArchives() {
    const builtArchives = (await listBuiltEntries()).map((entry) => ({
      entry,
      filePath: path.join(packsDirectory, entry.url),
    }));
    const archives = [...listSampleArchives(), ...builtArchives];
    return [...new Map(archives.map((archive) => [archive.entry.languageCode, archive])).values()];
  }

  return express
    .Router()
    .use('/packs', createPackServer(listArchives))
    .get('/api/built-packs', async (_request, response) => {
      response.json({
        packBuild: useBuiltPacks ? getPackBuildStatus() : { state: 'idle' },
        builtLanguageCodes: (await listBuiltEntries()).map((entry) => entry.languageCode),
      });
    });
}
