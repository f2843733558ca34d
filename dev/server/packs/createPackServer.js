import express from 'express';
import { PACK_FORMAT_VERSION } from '../../../src/services/packs/packFormat.js';

/** Serves a byte range. `?dropAtByte=n` closes the connection at offset n of the file. */
function sendBytes(request, response, bytes) {
  const ranges = request.range(bytes.length);
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${bytes.length}`).sendStatus(416);
    return;
  }
  const { start, end } = ranges?.[0] ?? { start: 0, end: bytes.length - 1 };
  if (ranges?.[0]) {
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${bytes.length}`);
  }
  response.type('zip').set({ 'Accept-Ranges': 'bytes', 'Content-Length': end + 1 - start });
  const dropOffset = Number(request.query.dropAtByte);
  if (dropOffset <= end) {
    response.write(bytes.subarray(start, dropOffset), () => response.destroy());
  } else {
    response.end(bytes.subarray(start, end + 1));
  }
}

/**
 * A static pack host.
 *
 * @param listArchives Resolves `{ entry, bytes }` or `{ entry, filePath }` for each pack.
 */
export function createPackServer(listArchives) {
  return express
    .Router()
    .get('/catalog.json', async (_request, response) => {
      const packs = (await listArchives()).map(({ entry }) => entry);
      response.set('Cache-Control', 'no-cache').json({ formatVersion: PACK_FORMAT_VERSION, packs });
    })
    .get('/:fileName', async (request, response) => {
      const archives = await listArchives();
      const archive = archives.find(({ entry }) => entry.url === request.params.fileName);
      if (!archive) response.sendStatus(404);
      else if (archive.filePath) response.sendFile(archive.filePath, { dotfiles: 'allow' });
      else sendBytes(request, response, archive.bytes);
    });
}
