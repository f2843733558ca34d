// The layout under the document directory:
//
//   packs/<code>/<version>/                                   an installed pack
//   packs/.downloads/<code>/<version>_<sizeBytes>_<md5>.zip   a partial or retained archive
//   packs/.downloads/<code>/staging/                          an archive being unpacked
//
// An archive's name identifies its contents, so bytes of two different zips are never joined.
// An installed version is obsolete only while another version of its language is usable.
import { AppError } from '../../utils/AppError.js';
import { isPackLanguage, MANIFEST_FILE_NAME, parseManifest, sumSizes } from './packFormat.js';

const ARCHIVE_NAME = /^([a-z0-9][a-z0-9.-]*)_(\d+)_([0-9a-f]{32})\.zip$/;
const DEFECTS_BY_ERROR_CODE = { damaged: 'filesMissing', appUpdateNeeded: 'appUpdateNeeded' };

function parseArchive(child) {
  const [, version, sizeText, md5] = ARCHIVE_NAME.exec(child.name) ?? [];
  const sizeBytes = Number(sizeText);
  const isResumable = child.sizeBytes > 0 && child.sizeBytes <= sizeBytes;
  return isResumable
    ? { path: child.path, version, sizeBytes, md5, receivedBytes: child.sizeBytes }
    : null;
}

export function isArchiveComplete(archive) {
  return Boolean(archive) && archive.receivedBytes === archive.sizeBytes;
}

export function createPackStorage({ fileSystem, modelLoaders }) {
  const rootDirectory = `${fileSystem.documentDirectory}/packs`;
  const downloadsDirectory = `${rootDirectory}/.downloads`;
  const getLanguageDirectory = (languageCode) => `${rootDirectory}/${languageCode}`;
  const getDownloadDirectory = (languageCode) => `${downloadsDirectory}/${languageCode}`;

  function getArchivePath({ languageCode, version, sizeBytes, md5 }) {
    return `${getDownloadDirectory(languageCode)}/${version}_${sizeBytes}_${md5}.zip`;
  }

  async function listChildren(directory) {
    const children = await fileSystem.listDirectory(directory);
    return children.map((child) => ({ ...child, path: `${directory}/${child.name}` }));
  }

  /** Resolves the size of the archive of the catalog `entry`, or 0. */
  async function getReceivedBytes(entry) {
    const children = await listChildren(getDownloadDirectory(entry.languageCode));
    return children.find(({ path }) => path === getArchivePath(entry))?.sizeBytes ?? 0;
  }

  /** Resolves the pack in `directoryPath` if every file of both directions has its listed size. */
  async function readPack({ languageCode, version, directoryPath }) {
    const children = await fileSystem.listDirectory(directoryPath);
    const sizesByName = new Map(children.map(({ name, sizeBytes }) => [name, sizeBytes]));
    const createError = (problem) =>
      new AppError('damaged', `Pack languageCode=${languageCode} version=${version} ${problem}`);
    if (!sizesByName.has(MANIFEST_FILE_NAME)) throw createError('has no manifest');
    const manifestText = await fileSystem.readText(`${directoryPath}/${MANIFEST_FILE_NAME}`);
    const manifest = parseManifest(manifestText, Object.keys(modelLoaders));
    if (manifest.languageCode !== languageCode || manifest.version !== version) {
      throw createError(`has the manifest of ${manifest.languageCode} ${manifest.version}`);
    }
    for (const { files } of Object.values(manifest.directions)) {
      const file = Object.values(files).find(
        ({ path, sizeBytes }) => sizesByName.get(path) !== sizeBytes,
      );
      if (file) throw createError(`lacks path=${file.path} of sizeBytes=${file.sizeBytes}`);
    }
    return { languageCode, version, directoryPath, manifest };
  }

  async function inspectVersion(languageCode, { name: version, path }) {
    let sizeBytes = 0;
    try {
      sizeBytes = sumSizes(await fileSystem.listDirectory(path));
      const pack = await readPack({ languageCode, version, directoryPath: path });
      return { path, sizeBytes, pack };
    } catch (error) {
      return { path, sizeBytes, defect: DEFECTS_BY_ERROR_CODE[error.code] ?? 'unreadable' };
    }
  }

  /**
   * Reads the files of one language and changes nothing.
   *
   * @returns `{ pack, defect, installedBytes, archive, obsoletePaths }`. `defect` is the reason why
   *   installed files give no `pack`. `obsoletePaths` must be deleted in order.
   */
  async function inspectLanguage(languageCode) {
    const children = await listChildren(getLanguageDirectory(languageCode));
    const downloads = await listChildren(getDownloadDirectory(languageCode));
    const versions = await Promise.all(
      children
        .filter((child) => child.isDirectory)
        .map((child) => inspectVersion(languageCode, child)),
    );
    const storedArchive = downloads.map(parseArchive).find(Boolean) ?? null;
    // Versions have no order. The archive is deleted last, so it identifies the newer of two.
    const usableVersions = versions.filter(({ pack }) => pack);
    const newVersion = usableVersions.find(({ pack }) => pack.version === storedArchive?.version);
    const currentVersion = newVersion ?? usableVersions[0];
    const isReplaceable = ({ pack, defect }) => newVersion || pack || defect === 'filesMissing';
    const obsoleteVersions = versions.filter(
      (version) => currentVersion && version !== currentVersion && isReplaceable(version),
    );
    const archive = newVersion ? null : storedArchive;
    const obsoleteChildren = [
      ...children.filter((child) => !child.isDirectory),
      ...obsoleteVersions,
      ...(archive
        ? downloads.filter(({ path }) => path !== archive.path)
        : [{ path: getDownloadDirectory(languageCode) }]),
    ];
    return {
      pack: currentVersion?.pack ?? null,
      defect: currentVersion ? null : (versions[0]?.defect ?? null),
      installedBytes: sumSizes(versions.filter((version) => !obsoleteVersions.includes(version))),
      archive,
      obsoletePaths: obsoleteChildren.map(({ path }) => path),
    };
  }

  /**
   * Resolves the `languageCodes` that have files, and the `obsoletePaths` that belong to none.
   * A directory of an unknown language is kept, because a newer release may have installed it.
   */
  async function inspectRoot() {
    const children = await listChildren(rootDirectory);
    const downloads = await listChildren(downloadsDirectory);
    const isLanguageDirectory = ({ name, isDirectory }) => isDirectory && isPackLanguage(name);
    const languageDirectories = [...children, ...downloads].filter(isLanguageDirectory);
    return {
      languageCodes: [...new Set(languageDirectories.map(({ name }) => name))],
      obsoletePaths: [
        ...children.filter((child) => !child.isDirectory),
        ...downloads.filter((child) => !isLanguageDirectory(child)),
      ].map(({ path }) => path),
    };
  }

  async function deleteObsoletePaths(paths) {
    try {
      for (const path of paths) await fileSystem.deletePath(path);
    } catch {
      // The next inspection lists the remaining paths again.
    }
  }

  return {
    getLanguageDirectory,
    getDownloadDirectory,
    getArchivePath,
    getReceivedBytes,
    readPack,
    inspectLanguage,
    inspectRoot,
    deleteObsoletePaths,
  };
}
