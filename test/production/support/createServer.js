import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { zipSync } from 'fflate';

export const SERVER_URL = 'https://server.invalid';
export const ONLINE_TRANSLATION = 'Mon chien adore le jardin d’été.';
export const DEFINITION = 'A plot of land where plants grow.';

const PACK_DIRECTORY = 'test/fixtures/pack/1.0';

function readFixtureFiles() {
  const readEntry = (name) => [name, fs.readFileSync(`${PACK_DIRECTORY}/${name}`)];
  return Object.fromEntries(fs.readdirSync(PACK_DIRECTORY).map(readEntry));
}

function createPackRoutes(files) {
  const manifest = JSON.parse(files['manifest.json']);
  const zipBytes = zipSync(files);
  const entry = {
    languageCode: manifest.languageCode,
    version: manifest.version,
    url: 'fr.zip',
    sizeBytes: zipBytes.length,
    installedSizeBytes: Object.values(files).reduce((total, bytes) => total + bytes.length, 0),
    md5: createHash('md5').update(zipBytes).digest('hex'),
  };
  return { '/catalog.json': { formatVersion: 1, packs: [entry] }, '/fr.zip': zipBytes };
}

/** Answers the native HTTP clients without a socket, and lists their requests in `requestUrls`. */
export function createServer() {
  const requestUrls = [];
  const routes = {
    ...createPackRoutes(readFixtureFiles()),
    '/languages': [{ code: 'en' }, { code: 'fr' }],
    '/translate': { translatedText: [ONLINE_TRANSLATION] },
    '/en/garden': [
      {
        word: 'garden',
        phonetics: [{ audio: '/garden.mp3' }],
        meanings: [{ partOfSpeech: 'noun', definitions: [{ definition: DEFINITION }] }],
      },
    ],
  };

  async function handleRequest(url) {
    requestUrls.push(url);
    const data = routes[url.replace(SERVER_URL, '')];
    const body = ArrayBuffer.isView(data) ? data : Buffer.from(JSON.stringify(data ?? {}));
    return { status: data ? 200 : 404, body };
  }

  const publishPack = ({ files }) => Object.assign(routes, createPackRoutes(files));
  return { requestUrls, handleRequest, publishPack };
}
