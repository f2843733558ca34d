import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { zipSync } from 'fflate';
import manifest from '../../fixtures/pack/1.0/manifest.json' with { type: 'json' };

export const SERVER_URL = 'https://server.invalid';
export const ONLINE_TRANSLATION = 'Mon chien adore le jardin d’été.';
export const DEFINITION = 'A plot of land where plants grow.';

const PACK_DIRECTORY = 'test/fixtures/pack/1.0';

function createPackRoutes() {
  const fileEntries = fs
    .readdirSync(PACK_DIRECTORY)
    .map((name) => [name, fs.readFileSync(`${PACK_DIRECTORY}/${name}`)]);
  const zipBytes = zipSync(Object.fromEntries(fileEntries));
  const entry = {
    languageCode: manifest.languageCode,
    version: manifest.version,
    url: 'fr.zip',
    sizeBytes: zipBytes.length,
    installedSizeBytes: fileEntries.reduce((total, [, bytes]) => total + bytes.length, 0),
    md5: createHash('md5').update(zipBytes).digest('hex'),
  };
  return { '/catalog.json': { formatVersion: 1, packs: [entry] }, '/fr.zip': zipBytes };
}

/** Answers the native HTTP clients without a socket, and lists their requests in `requestUrls`. */
export function createServer() {
  const requestUrls = [];
  const routes = {
    ...createPackRoutes(),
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

  return { requestUrls, handleRequest };
}
