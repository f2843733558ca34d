import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { LANGUAGES, PIVOT_LANGUAGE } from '../../data/languages.js';
import { NOT_DOWNLOADED_STATUS } from '../../services/packs/createPackRecords.js';
import { selectServers } from '../settings/selectors.js';

const INCLUDED_STATUS = { ...NOT_DOWNLOADED_STATUS, state: 'ready', progress: 1 };

const selectStatuses = (state) => state.packs.statuses;

/** Keeps the result's identity while its contents are equal, as during a download's progress. */
function createStatusSelector(computeResult) {
  const resultEqualityCheck = (first, second) => JSON.stringify(first) === JSON.stringify(second);
  return createSelector([selectStatuses], (statuses) => computeResult(Object.values(statuses)), {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck },
  });
}

/** The last catalog of the current server, or null. */
export function selectCatalogEntries(state) {
  const { listing } = state.packs.catalog;
  return listing?.packsUrl === selectServers(state).packsUrl ? listing.entries : null;
}

const createPack = weakMapMemoize((languageCode, status, entry) => ({
  ...status,
  languageCode,
  sizeBytes: status.sizeBytes || (entry?.sizeBytes ?? 0),
  hasUpdate: Boolean(entry && status.installedVersion && entry.version !== status.installedVersion),
}));

/** Maps the code of each language that has a pack to its LanguagePack. */
export const selectPacks = createSelector(
  [selectStatuses, selectCatalogEntries],
  (statuses, entries) => {
    const packs = {};
    for (const { code, offlineAvailable } of LANGUAGES) {
      const status =
        code === PIVOT_LANGUAGE ? INCLUDED_STATUS : (statuses[code] ?? NOT_DOWNLOADED_STATUS);
      const entry = entries?.find((candidate) => candidate.languageCode === code);
      if (entry || status.state !== 'notDownloaded' || offlineAvailable) {
        packs[code] = createPack(code, status, entry);
      }
    }
    return packs;
  },
);

/** Returns null if the language has no pack. `sizeBytes` is 0 until a catalog has been fetched. */
export const selectPack = (state, languageCode) => selectPacks(state)[languageCode] ?? null;

export const selectReadyLanguageCodes = createStatusSelector((statuses) => [
  PIVOT_LANGUAGE,
  ...statuses.filter((status) => status.state === 'ready').map((status) => status.languageCode),
]);

/** `languageCount` omits English. `usedBytes` includes unfinished downloads. */
export const selectPackStorage = createStatusSelector((statuses) => ({
  languageCount: statuses.filter((status) => status.state === 'ready').length,
  usedBytes: statuses.reduce(
    (total, status) => total + status.installedBytes + status.receivedBytes,
    0,
  ),
}));
