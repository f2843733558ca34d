// History queries and exports on a database file, through the production services.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadPhraseTexts, PHRASEBOOK_LANGUAGE_CODES } from '../../../src/data/phrasebook/index.js';
import { createDateFormatters } from '../../../src/i18n/createDateFormatters.js';
import { createDatabase } from '../../../src/services/database/createDatabase.js';
import { insertRow } from '../../../src/services/database/statements.js';
import { createHistory } from '../../../src/services/history/createHistory.js';
import { buildCsvExport, buildTextExport } from '../../../src/services/history/exportHistory.js';
import { convertToRow } from '../../../src/services/history/translationRows.js';
import { createNodeSqlite } from '../createNodeSqlite.js';
import { measureMedianMs } from '../measure.js';

export const isJitless = false;

const ORIGINS = ['text', 'bubble', 'camera'];

/** Two phrasebook sentences, in a target language that rotates through the bundled ones. */
function generateTranslation(rowIndex) {
  const targetLang = PHRASEBOOK_LANGUAGE_CODES[rowIndex % PHRASEBOOK_LANGUAGE_CODES.length];
  const [sourceText, translatedText] = ['en', targetLang].map((languageCode) => {
    const texts = Object.values(loadPhraseTexts(languageCode));
    return `${texts[rowIndex % texts.length]} ${texts[rowIndex % (texts.length - 1)]}`;
  });
  return {
    id: randomUUID(),
    sourceText,
    translatedText,
    sourceLang: 'en',
    targetLang,
    origin: ORIGINS[rowIndex % ORIGINS.length],
    engine: 'device',
    starred: rowIndex % 50 === 0,
    createdAt: new Date(Date.UTC(2025, 0, 1, 0, rowIndex * 20)).toISOString(),
  };
}

async function measureHistory(directory, rowCount) {
  const database = createDatabase({
    sqlite: createNodeSqlite(directory),
    keyValueStorage: { getItem: async () => null },
    onStatusChange() {},
    onDataChange() {},
  });
  const history = createHistory({ database, createId: randomUUID });
  await database.runWrite(async (connection) => {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      await insertRow(connection, 'translations', convertToRow(generateTranslation(rowIndex)));
    }
  });

  const measurePage = (filter) => measureMedianMs(() => history.getOverview({ filter }));
  const measureExport = (buildExport) =>
    measureMedianMs(buildExport, { runCount: 5, warmupCount: 1 });
  const { formatDate } = createDateFormatters({ language: 'en', localeTags: [] });
  const formatPair = ({ sourceLang, targetLang }) => `${sourceLang} → ${targetLang}`;
  return {
    firstPageMs: await measurePage(),
    filteredPageMs: await measurePage({ isStarredOnly: true, origin: 'camera' }),
    // A query with no match reads every row.
    searchMs: await measurePage({ query: 'the umbrella stand' }),
    csvExportMs: await measureExport(() => buildCsvExport({ history })),
    textExportMs: await measureExport(() => buildTextExport({ history, formatDate, formatPair })),
    saveMs: await measureMedianMs((runIndex) =>
      history.saveTranslation(generateTranslation(rowCount + runIndex)),
    ),
    clearMs: await measureMedianMs(history.clearHistory, { runCount: 1, warmupCount: 0 }),
  };
}

export async function runCase() {
  const results = {};
  for (const rowCount of [5000, 50_000]) {
    const directory = await mkdtemp(path.join(tmpdir(), 'tapglot-history-'));
    try {
      results[`rows${rowCount}`] = await measureHistory(directory, rowCount);
    } finally {
      await rm(directory, { recursive: true });
    }
  }
  return { medianMs: results.rows50000.searchMs, ...results };
}
