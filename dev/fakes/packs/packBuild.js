import { delay } from 'es-toolkit/promise';
import { AppError, throwIfAborted } from '../../../src/utils/AppError.js';
import { SAMPLE_PACK_VERSION } from '../translation/samplePack.js';

const POLL_INTERVAL_MS = 1000;

/** Copies the dev server's `packBuild` and `builtLanguageCodes` to the session while it builds. */
export async function watchPackBuild({ session }) {
  try {
    for (;;) {
      session.setState(await (await fetch('/api/built-packs')).json());
      if (session.getState().packBuild.state !== 'building') return;
      await delay(POLL_INTERVAL_MS);
    }
  } catch {
    session.setState({ packBuild: { state: 'failed', message: 'The dev server is unreachable' } });
  }
}

/**
 * Holds the download of a sample pack while the real pack of its language is being built. The
 * sample is then withdrawn, and the pack manager continues with the catalog's new entry.
 */
export function createBuildAwareDownloader({ session }, downloader) {
  async function downloadFile(request) {
    const isSampleOf = (code) => request.url.endsWith(`/${code}-${SAMPLE_PACK_VERSION}.zip`);
    const isBuilding = ({ packBuild }) =>
      packBuild?.state === 'building' && isSampleOf(packBuild.languageCode);
    try {
      while (isBuilding(session.getState())) {
        session.setState({ isWaitingForPackBuild: true });
        // Without progress events the wait would count as a stall.
        request.onProgress(request.offset);
        await delay(POLL_INTERVAL_MS);
        throwIfAborted(request.signal);
      }
    } finally {
      session.setState({ isWaitingForPackBuild: false });
    }
    if (session.getState().builtLanguageCodes?.some(isSampleOf)) {
      throw new AppError('serverError', `A real pack replaced url=${request.url}`, { status: 404 });
    }
    await downloader.downloadFile(request);
  }
  return { downloadFile };
}
