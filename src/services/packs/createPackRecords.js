import { createStoredValue } from './createStoredValue.js';
import { isWaitingForConnection } from './packFailures.js';
import { isPackLanguage } from './packFormat.js';

const PENDING_STORAGE_KEY = 'tapglot.pendingPacks';

const EMPTY_RECORD = {
  // Read from the disk.
  pack: null,
  defect: null,
  installedBytes: 0,
  archive: null,
  // The queued or running download, and the outcome of the last one.
  job: null,
  progress: null,
  failure: null,
  isMeteredAllowed: false,
  // Unfinished cancellations. The archive that they are about to delete is not reported.
  discardCount: 0,
  updatedAt: null,
};

function findFailure({ job, failure, defect }, archive) {
  if (job) return null;
  const reason = archive ? 'paused' : defect;
  return failure ?? (reason ? { reason } : null);
}

function deriveState({ pack, job }, failure) {
  if (pack) return 'ready';
  if (job) return 'downloading';
  return failure ? 'failed' : 'notDownloaded';
}

/** Converts a record to plain data. A pack stays `ready` while its update runs or after it fails. */
function createStatus(record) {
  const { languageCode, pack, defect, installedBytes, job, progress, updatedAt } = record;
  const archive = record.discardCount > 0 ? null : record.archive;
  const { sizeBytes = 0, receivedBytes = 0 } = { ...archive, ...progress };
  const failure = findFailure(record, archive);
  const idleProgress = pack && !job && !failure ? 1 : 0;
  return {
    languageCode,
    state: deriveState(record, failure),
    progress: sizeBytes > 0 ? receivedBytes / sizeBytes : idleProgress,
    sizeBytes,
    receivedBytes,
    updatedAt,
    phase: job ? progress.phase : null,
    remainingSeconds: progress?.remainingSeconds ?? null,
    failure,
    installedVersion: pack?.version ?? null,
    installedBytes,
    hasInstalledFiles: Boolean(pack || defect),
  };
}

export const NOT_DOWNLOADED_STATUS = createStatus(EMPTY_RECORD);

/**
 * Holds one record per language and reports each change to `onStatusChange`. Only the list of
 * unfinished requests is stored, so that they continue after a restart.
 */
export function createPackRecords({ keyValueStorage, onStatusChange }) {
  const records = new Map();
  const pendingCodes = new Set();
  const storedPendingCodes = createStoredValue(keyValueStorage, PENDING_STORAGE_KEY);
  const getRecord = (languageCode) =>
    records.get(languageCode) ?? { ...EMPTY_RECORD, languageCode };

  function updateRecord(languageCode, patch) {
    const record = { ...getRecord(languageCode), ...patch, updatedAt: new Date().toISOString() };
    records.set(languageCode, record);
    const isPending = Boolean(record.job) || isWaitingForConnection(record.failure);
    if (isPending !== pendingCodes.has(languageCode)) {
      if (isPending) pendingCodes.add(languageCode);
      else pendingCodes.delete(languageCode);
      storedPendingCodes.writeValue([...pendingCodes]);
    }
    onStatusChange(createStatus(record));
  }

  async function restorePendingRecords() {
    const languageCodes = await storedPendingCodes.readValue();
    if (!Array.isArray(languageCodes)) return;
    for (const languageCode of languageCodes.filter(isPackLanguage)) {
      updateRecord(languageCode, { failure: { reason: 'connectionLost' } });
    }
  }

  return {
    getRecord,
    updateRecord,
    restorePendingRecords,
    listRecords: () => [...records.values()],
  };
}
