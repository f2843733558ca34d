// Invariants:
// - `ready` is read from the disk, at start-up and after every operation.
// - The operations of one language run in order, and only one download runs at a time.
// - A job that is no longer its record's `job` has been aborted and reports no outcome.
// - Recovery follows connection and foreground events, because timers stop in the background.
import { memoize } from 'es-toolkit/function';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createDownloadRunner } from './createDownloadRunner.js';
import { createPackCatalog, fetchCatalog } from './createPackCatalog.js';
import { createPackRecords } from './createPackRecords.js';
import { createPackStorage, isArchiveComplete } from './createPackStorage.js';
import {
  createFailure,
  findNetworkRestriction,
  isAddressFailure,
  isWaitingForConnection,
} from './packFailures.js';
import { isPackLanguage } from './packFormat.js';

const DOWNLOAD_QUEUE = Symbol('downloads');

/**
 * @param adapters `{ fetch, keyValueStorage, fileSystem, downloader, zipReader, modelLoaders }`.
 * @param getEnvironment Returns `{ packsUrl, isConnected, isMetered }`.
 * @param unloadLanguage Resolves once no model of a language is in use.
 * @param verifyPack Takes `(pack, signal)` and rejects unless both models of the pack run.
 */
export function createPackManager({
  adapters,
  getEnvironment,
  unloadLanguage,
  verifyPack,
  onStatusChange,
  onCatalogChange,
  onFreeSpaceChange,
}) {
  const { fetch, fileSystem } = adapters;
  const storage = createPackStorage(adapters);
  const catalog = createPackCatalog({ ...adapters, getEnvironment, onChange: onCatalogChange });
  const runDownload = createDownloadRunner({ ...adapters, storage, catalog, verifyPack });
  const { getRecord, updateRecord, listRecords, restorePendingRecords } = createPackRecords({
    ...adapters,
    onStatusChange,
  });
  const getQueue = memoize(createSerialQueue);
  const enqueueOperation = (queueKey, operation) => getQueue(queueKey)(operation);
  let reconciliation = null;
  let isRootUnreadable = false;

  const findRestriction = (languageCode) =>
    findNetworkRestriction(getEnvironment(), getRecord(languageCode).isMeteredAllowed);

  async function refreshFreeSpace() {
    onFreeSpaceChange(await fileSystem.getFreeBytes().catch(() => null));
  }

  /** Reads a language from the disk and deletes its obsolete files. Never rejects. */
  async function synchronizeLanguage(languageCode) {
    const { pack: previousPack } = getRecord(languageCode);
    const { obsoletePaths, ...diskState } = await storage
      .inspectLanguage(languageCode)
      .catch(() => ({ defect: 'unreadable', obsoletePaths: [] }));
    // A read error says nothing about a pack that was usable a moment ago.
    if (!previousPack || diskState.defect !== 'unreadable') updateRecord(languageCode, diskState);
    if (previousPack && previousPack.version !== getRecord(languageCode).pack?.version) {
      await unloadLanguage(languageCode);
    }
    await storage.deleteObsoletePaths(obsoletePaths);
    await refreshFreeSpace();
  }

  async function scanDisk() {
    const root = await storage.inspectRoot().catch(() => null);
    isRootUnreadable = !root;
    if (!root) return;
    await storage.deleteObsoletePaths(root.obsoletePaths);
    const idleCodes = root.languageCodes.filter((code) => !isJobRunning(code));
    await Promise.all(
      idleCodes.map((code) => enqueueOperation(code, () => synchronizeLanguage(code))),
    );
  }

  function waitUntilReconciled() {
    reconciliation ??= Promise.all([restorePendingRecords(), catalog.restoreListing()]).then(
      scanDisk,
    );
    return reconciliation;
  }

  async function runExclusively(queueKey, operation) {
    await waitUntilReconciled();
    return enqueueOperation(queueKey, operation);
  }

  function isJobRunning(languageCode) {
    const { job, progress } = getRecord(languageCode);
    return Boolean(job) && progress.phase !== 'queued';
  }

  function endJob(languageCode, failure) {
    const { job, isMeteredAllowed, progress } = getRecord(languageCode);
    job?.controller.abort();
    updateRecord(languageCode, {
      job: null,
      failure,
      // The last count stays on display until the size of the partial file has been read.
      progress: failure && progress,
      isMeteredAllowed: Boolean(failure) && isMeteredAllowed,
    });
  }

  function suspendIfRestricted(languageCode) {
    const { archive, progress } = getRecord(languageCode);
    const reason = findRestriction(languageCode);
    const needsNetwork = !isArchiveComplete(progress.sizeBytes ? progress : archive);
    if (reason && needsNetwork) endJob(languageCode, { reason });
  }

  /** Ends a job that is unnecessary or restricted, without making it wait for other downloads. */
  async function checkJob(languageCode, signal) {
    const wasInstalled = Boolean(getRecord(languageCode).pack);
    await synchronizeLanguage(languageCode);
    if (signal.aborted) return;
    if (!wasInstalled && getRecord(languageCode).pack) endJob(languageCode, null);
    else suspendIfRestricted(languageCode);
  }

  async function runJob(languageCode, signal) {
    if (signal.aborted) return;
    function onProgress(patch) {
      if (signal.aborted) return;
      updateRecord(languageCode, { progress: { ...getRecord(languageCode).progress, ...patch } });
    }
    onProgress({ phase: 'connecting' });
    const failure = await runDownload(getRecord(languageCode), {
      signal,
      onProgress,
      findRestriction: () => findRestriction(languageCode),
    }).then(() => null, createFailure);
    await synchronizeLanguage(languageCode);
    if (!signal.aborted) endJob(languageCode, failure);
    if (!getRecord(languageCode).job) updateRecord(languageCode, { progress: null });
  }

  /** Starts, resumes or joins a download or an update. Resolves when it ends and never rejects. */
  function downloadPack(languageCode, { isMeteredAllowed = false } = {}) {
    if (!isPackLanguage(languageCode)) return Promise.resolve();
    if (isMeteredAllowed) updateRecord(languageCode, { isMeteredAllowed });
    const { job } = getRecord(languageCode);
    if (job) return job.completion;

    const controller = new AbortController();
    const { signal } = controller;
    const checkPromise = runExclusively(languageCode, () => checkJob(languageCode, signal));
    const runPromise = runExclusively(DOWNLOAD_QUEUE, () =>
      enqueueOperation(languageCode, () => runJob(languageCode, signal)),
    );
    const completion = checkPromise.then(() => (signal.aborted ? undefined : runPromise));
    updateRecord(languageCode, {
      job: { controller, completion },
      progress: { phase: 'queued' },
      failure: null,
    });
    return completion;
  }

  async function discardFiles(languageCode, deleteInstalledFiles) {
    if (!isPackLanguage(languageCode)) {
      throw new RangeError(`languageCode=${languageCode} cannot have a pack`);
    }
    const addDiscardCount = (increment) =>
      updateRecord(languageCode, {
        discardCount: getRecord(languageCode).discardCount + increment,
      });
    addDiscardCount(1);
    endJob(languageCode, null);
    return runExclusively(languageCode, async () => {
      try {
        await deleteInstalledFiles?.();
        await fileSystem.deletePath(storage.getDownloadDirectory(languageCode));
      } finally {
        await synchronizeLanguage(languageCode);
        addDiscardCount(-1);
      }
    });
  }

  function deletePack(languageCode) {
    return discardFiles(languageCode, async () => {
      // The pack is withdrawn first, so that no translation loads its model again.
      updateRecord(languageCode, { pack: null, defect: null, installedBytes: 0 });
      await unloadLanguage(languageCode);
      await fileSystem.deletePath(storage.getLanguageDirectory(languageCode));
    });
  }

  /** Suspends and resumes downloads after a change of connection, server or foreground state. */
  async function applyEnvironment() {
    await waitUntilReconciled();
    for (const { languageCode, job, failure } of listRecords()) {
      if (job) suspendIfRestricted(languageCode);
      else if (isWaitingForConnection(failure) || isAddressFailure(failure)) {
        downloadPack(languageCode);
      }
    }
    if (isRootUnreadable || listRecords().some(({ defect }) => defect === 'unreadable')) {
      await scanDisk();
    }
  }

  /** Updates the free space and, if the server can be asked, the catalog. Never rejects. */
  async function refreshCatalog() {
    await waitUntilReconciled();
    const isRestricted = findNetworkRestriction(getEnvironment(), true);
    // The catalog reports its failure through onCatalogChange.
    await Promise.all([refreshFreeSpace(), isRestricted || catalog.fetchEntries().catch(() => {})]);
  }

  return {
    waitUntilReconciled,
    applyEnvironment,
    refreshCatalog,
    refreshFreeSpace,
    downloadPack,
    deletePack,
    cancelDownload: (languageCode) => discardFiles(languageCode),
    getInstalledPack: (languageCode) => getRecord(languageCode).pack,
    async testServer({ packsUrl }) {
      return { packCount: (await fetchCatalog({ fetch, packsUrl })).length };
    },
  };
}
