import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { computeChrf } from '../../../scripts/eval/chrf.js';
import { readTestSets } from '../../../scripts/eval/readCorpus.js';

const directory = mkdtempSync(path.join(tmpdir(), 'tapglot-corpus-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runScript(name, parameters, input = '') {
  return spawnSync(process.execPath, [`scripts/eval/${name}.js`, ...parameters], {
    input,
    encoding: 'utf8',
  });
}

test('detect-language prints one row per input line', () => {
  const { stdout } = runScript('detectLanguage', [], '\ufeffDanke\r\n\r\n謝謝');
  expect(stdout).toMatch(/^de\t0\.9\d\d\nund\t0\.000\nzh-Hant\t0\.9\d\d\n$/);
});

test.each([
  [
    'translate',
    ['--source', 'xx', '--target', 'en'],
    2,
    '--source "xx" is not a known language code',
  ],
  ['translate', ['--source', 'FR', '--target', 'en'], 1, 'Run: npm run packs:build -- fr'],
  ['evaluateTranslation', [], 2, '--corpus is required'],
])('%s %j exits with %d', (name, parameters, status, message) => {
  expect(runScript(name, [...parameters, '--packs-directory', directory])).toMatchObject({
    status,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('computeChrf gives the score of sacreBLEU 2.6.0', () => {
  const hypotheses = ['The cat sat on the mat.', 'Where is the station?', 'Yes, please', ''];
  const references = ['A cat is sitting on the mat.', 'Where is the train station?', 'Yes', 'No'];
  expect(computeChrf(hypotheses, references)).toBeCloseTo(52.62345154, 6);
  expect(computeChrf([''], ['No'])).toBe(0);
});

test('readTestSets reads Windows line ends and names a malformed line', async () => {
  writeFileSync(path.join(directory, 'fr.tsv'), '\ufeffOui\tYes\r\n\r\nNon\tNo\r\n');
  writeFileSync(path.join(directory, 'de.tsv'), 'Ja\tYes\nNein;No\n');
  expect(await readTestSets(directory, 'fr')).toMatchObject([
    { foreignLines: ['Oui', 'Non'], englishLines: ['Yes', 'No'] },
  ]);
  await expect(readTestSets(directory, 'de')).rejects.toThrow(
    'de.tsv:2 has 1 tab-separated fields',
  );
});
