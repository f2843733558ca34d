import { copyFile, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSqlite } from '../../../scripts/eval/createNodeSqlite.js';
import { DEFAULT_FILE_NAME } from '../../../src/services/database/fileRegistry.js';
import { MIGRATIONS, TABLE_NAMES } from '../../../src/services/database/migrations.js';
import { openConnection } from '../../../src/services/database/openConnection.js';
import expectedData from '../../fixtures/database/1.0.json' with { type: 'json' };
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { createTranslation } from '../../support/createTranslation.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const FIXTURE_PATH = 'test/fixtures/database/1.0.db';
const PAGE_BYTES = 4096;
const USER_VERSION_OFFSET = 60;

let directory, filePath, sqlite, keyValueStorage;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'tapglot-database-'));
  filePath = path.join(directory, DEFAULT_FILE_NAME);
  sqlite = createNodeSqlite(directory);
  keyValueStorage = createMemoryStorage();
  await copyFile(FIXTURE_PATH, filePath);
});
afterEach(() => rm(directory, { recursive: true }));

async function launchApplication() {
  const { services, store } = await startTestApplication({
    overrides: { sqlite, keyValueStorage },
  });
  return { ...services, getStatus: () => store.getState().database };
}

async function editFile(editBytes) {
  const bytes = await readFile(filePath);
  editBytes(bytes);
  await writeFile(filePath, bytes);
  return bytes;
}

const setUserVersion = (version) => (bytes) => bytes.writeUInt32BE(version, USER_VERSION_OFFSET);
const isFileEqualTo = async (bytes) => bytes.equals(await readFile(filePath));

test('opens the database of release 1.0 whole', async () => {
  const { history, favorites } = await launchApplication();
  const { translations } = await history.listTranslations();
  expect({
    translations,
    transcript: await history.getTranscript(translations[0].id),
    phrases: await favorites.listPhrases('ja'),
    words: await favorites.listWords(),
  }).toEqual(expectedData);
  expect(await history.countTranslations({ query: 'ESTACION' })).toBe(1);
});

test('a new database and an upgraded one have the same schema', async () => {
  const [newSchema, upgradedSchema] = await Promise.all(
    ['new.db', DEFAULT_FILE_NAME].map(async (fileName) =>
      (await openConnection(sqlite, fileName)).getAllAsync(
        "SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'",
      ),
    ),
  );
  expect(newSchema).toEqual(upgradedSchema);
  const tables = newSchema.filter(({ type }) => type === 'table');
  expect(tables.map(({ name }) => name)).toEqual(TABLE_NAMES);
});

test('applies pending migrations together or not at all', async () => {
  const originalBytes = await readFile(filePath);
  const migrations = [...MIGRATIONS, 'ALTER TABLE translations ADD COLUMN note TEXT'];
  await expect(
    openConnection(sqlite, DEFAULT_FILE_NAME, [...migrations, 'INVALID']),
  ).rejects.toThrow('syntax error');
  expect(await isFileEqualTo(originalBytes)).toBe(true);

  const connection = await openConnection(sqlite, DEFAULT_FILE_NAME, migrations);
  expect(await connection.getAllAsync('SELECT note FROM translations')).toHaveLength(8);
});

test.each([
  ['a later schema', 'newerVersion', setUserVersion(MIGRATIONS.length + 1)],
  ['a damaged header', 'damaged', (bytes) => bytes.fill(7, 0, 100)],
  ['damaged pages', 'damaged', (bytes) => bytes.fill(7, PAGE_BYTES)],
])('reports a file with %s and never changes it', async (_name, failure, editBytes) => {
  const bytes = await editFile(editBytes);
  const { history, database, getStatus } = await launchApplication();
  expect(getStatus().failure).toBe(failure);
  await expect(history.saveTranslation(createTranslation())).rejects.toMatchObject({
    code: 'databaseUnavailable',
  });

  await Promise.all([database.startNewFile(), database.startNewFile()]);
  await history.saveTranslation(createTranslation());
  await expect(database.restoreArchives()).rejects.toMatchObject({ code: 'databaseFailed' });

  const restartedApplication = await launchApplication();
  expect(restartedApplication.getStatus()).toMatchObject({ failure: null, hasArchive: true });
  expect(await restartedApplication.history.countTranslations()).toBe(1);
  expect(await readdir(directory)).toHaveLength(2);
  expect(await isFileEqualTo(bytes)).toBe(true);

  await restartedApplication.database.deleteArchives();
  expect(await readdir(directory)).not.toContain(DEFAULT_FILE_NAME);
});

test('merges an archive that has become readable', async () => {
  await editFile(setUserVersion(99));
  const { history, favorites, database, getStatus } = await launchApplication();
  await database.startNewFile();
  const createdAt = '2027-02-01T00:00:00.000Z';
  const newTranslation = await history.saveTranslation(createTranslation({ createdAt }));

  await editFile(setUserVersion(1));
  await database.restoreArchives();
  const { translations } = await history.listTranslations();
  expect(translations).toEqual([newTranslation, ...expectedData.translations]);
  expect(await history.getTranscript(translations[1].id)).toEqual(expectedData.transcript);
  expect(await favorites.listWords()).toEqual(expectedData.words);
  expect(getStatus().hasArchive).toBe(false);
});

test('recovers from a temporary open failure on the next operation', async () => {
  jest.spyOn(sqlite, 'openDatabase').mockRejectedValue(new Error('unable to open database file'));
  const { history, getStatus } = await launchApplication();
  expect(getStatus().failure).toBe('inaccessible');
  sqlite.openDatabase.mockRestore();
  expect(await history.countTranslations()).toBe(8);
  expect(getStatus().failure).toBeNull();
});

test('deleting and clearing leave no text in the file, and keep favourites', async () => {
  const { history, favorites } = await launchApplication();
  const longText = 'confidential '.repeat(380);
  const { id } = await history.saveTranslation(createTranslation({ sourceText: longText }));
  const isInFile = async (text) => (await readFile(filePath)).includes(text);
  expect(await isInFile('confidential')).toBe(true);
  await history.deleteTranslation(id);
  expect(await isInFile('confidential')).toBe(false);

  await history.clearHistory();
  const { conversation, turns } = expectedData.transcript;
  for (const text of ['station', 'Выход', '切符', conversation.id, turns[0].id]) {
    expect(await isInFile(text)).toBe(false);
  }
  expect(await readdir(directory)).toEqual([DEFAULT_FILE_NAME]);
  expect(await favorites.listWords()).toEqual(expectedData.words);
  expect(await favorites.listPhrases('ja')).toEqual(expectedData.phrases);
});
