import { AppError } from '../../utils/AppError.js';
import { requestJson } from '../../utils/requestJson.js';
import { createStoredValue } from './createStoredValue.js';
import { createFailure } from './packFailures.js';
import { parseCatalog } from './packFormat.js';

const STORAGE_KEY = 'tapglot.packCatalog';

/** Resolves the entries of the catalog at `packsUrl`, with absolute URLs. */
export async function fetchCatalog({ fetch, packsUrl, signal }) {
  const url = `${packsUrl}/catalog.json`;
  const { isOk, status, data } = await requestJson({ fetch, url, signal });
  if (!isOk) {
    throw new AppError('serverError', `The catalog request returned status=${status}`, { status });
  }
  return parseCatalog(data).map((entry) => ({ ...entry, url: `${packsUrl}/${entry.url}` }));
}

/**
 * Fetches the catalog on demand and keeps the last one for display. Downloads never use that copy.
 *
 * @param onChange Receives a patch of `{ listing: { packsUrl, entries }, failure }`.
 */
export function createPackCatalog({ fetch, keyValueStorage, getEnvironment, onChange }) {
  const storedListing = createStoredValue(keyValueStorage, STORAGE_KEY);
  let latestRequestId = 0;

  async function restoreListing() {
    const listing = await storedListing.readValue();
    if (Array.isArray(listing?.entries)) onChange({ listing });
  }

  async function fetchEntries(signal) {
    const { packsUrl } = getEnvironment();
    latestRequestId += 1;
    const requestId = latestRequestId;
    onChange({ failure: null });
    try {
      const entries = await fetchCatalog({ fetch, packsUrl, signal });
      if (packsUrl === getEnvironment().packsUrl) {
        onChange({ listing: { packsUrl, entries } });
        await storedListing.writeValue({ packsUrl, entries });
      }
      return entries;
    } catch (error) {
      if (requestId === latestRequestId && !signal?.aborted) {
        onChange({ failure: createFailure(error) });
      }
      throw error;
    }
  }

  return { restoreListing, fetchEntries };
}
