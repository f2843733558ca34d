import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PIVOT_LANGUAGE } from '../../src/data/languages.js';

async function readLines(filePath) {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)).trimEnd();
  if (!text) throw new Error(`${filePath} is empty`);
  return text.normalize('NFC').split(/\r\n?|\n/);
}

async function readAlignedFiles(foreignPath) {
  const englishPath = path.join(path.dirname(foreignPath), `${PIVOT_LANGUAGE}.txt`);
  const [foreignLines, englishLines] = await Promise.all([foreignPath, englishPath].map(readLines));
  if (foreignLines.length !== englishLines.length) {
    throw new Error(
      `${foreignPath} has ${foreignLines.length} lines, but ${englishPath} has ${englishLines.length}`,
    );
  }
  return { foreignLines, englishLines };
}

async function readPairFile(filePath) {
  const rows = (await readLines(filePath)).flatMap((line, index) => {
    if (!line.trim()) return [];
    const fields = line.trim().split('\t');
    if (fields.length !== 2) {
      throw new Error(
        `${filePath}:${index + 1} has ${fields.length} tab-separated fields, expected 2`,
      );
    }
    return [fields];
  });
  return { foreignLines: rows.map((row) => row[0]), englishLines: rows.map((row) => row[1]) };
}

/**
 * Resolves `{ name, foreignLines, englishLines }` for each test set of `languageCode` in
 * `corpusDirectory` or its news/ and sentence-pairs/ subdirectories.
 */
export async function readTestSets(corpusDirectory, languageCode) {
  const testSets = [];
  for (const subdirectory of ['.', 'news', 'sentence-pairs']) {
    const directory = path.resolve(corpusDirectory, subdirectory);
    for (const [extension, readSet] of Object.entries({
      txt: readAlignedFiles,
      tsv: readPairFile,
    })) {
      const filePath = path.join(directory, `${languageCode}.${extension}`);
      if (existsSync(filePath))
        testSets.push({ name: path.basename(directory), ...(await readSet(filePath)) });
    }
  }
  return testSets;
}
