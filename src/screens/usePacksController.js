import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LANGUAGES, PIVOT_LANGUAGE } from '../data/languages.js';
import { useSnackbar } from '../design/Snackbar.js';
import { usePackActions } from '../hooks/packs/usePackActions.js';
import { useIsScreenActive } from '../hooks/useIsScreenActive.js';
import { getLanguageName } from '../i18n/languageNames.js';
import { listLanguageOptions, searchLanguageOptions } from '../i18n/listLanguageOptions.js';
import { selectIsConnected } from '../store/device/deviceSlice.js';
import { selectCatalogEntries, selectPacks } from '../store/packs/selectors.js';
import { refreshPackCatalog } from '../store/packs/thunks.js';
import { selectServers } from '../store/settings/selectors.js';

const SECTION_KEYS = ['requested', 'installed', 'available'];

function createSections({ packs, entries, requestedCode, startedCodes }) {
  function getSectionKey({ languageCode, state }) {
    if (languageCode === requestedCode) return 'requested';
    if (state === 'ready') return 'installed';
    if (state === 'notDownloaded') {
      return entries?.some((entry) => entry.languageCode === languageCode) ? 'available' : null;
    }
    // A row stays where it was tapped until its pack is ready, so that its progress is in view.
    return startedCodes.includes(languageCode) ? 'available' : 'installed';
  }
  const isIncluded = (pack) => pack.languageCode === PIVOT_LANGUAGE;
  const orderedPacks = [...packs.filter(isIncluded), ...packs.filter((pack) => !isIncluded(pack))];
  return SECTION_KEYS.map((key) => ({
    key,
    data: orderedPacks.filter((pack) => getSectionKey(pack) === key),
  })).filter((section) => section.data.length > 0);
}

/** Fetches the catalog and the free space whenever the screen comes into view or goes online. */
function useCatalogRefresh() {
  const dispatch = useDispatch();
  const isActive = useIsScreenActive();
  const isConnected = useSelector(selectIsConnected);
  const { packsUrl } = useSelector(selectServers);
  useEffect(() => {
    if (isActive) dispatch(refreshPackCatalog());
  }, [dispatch, isActive, isConnected, packsUrl]);
}

/** @param routeParams `{ languageCode }` names the pack that another feature needs. */
export function usePacksController(routeParams) {
  const { t, i18n } = useTranslation();
  const showSnackbar = useSnackbar();
  const packsByCode = useSelector(selectPacks);
  const entries = useSelector(selectCatalogEntries);
  const { packActions, meteredSheetProps } = usePackActions();
  const [query, setQuery] = useState('');
  const [startedCodes, setStartedCodes] = useState([]);
  const [codeToDelete, setCodeToDelete] = useState(null);
  useCatalogRefresh();

  // The bubble and the keyboard start their downloads, possibly two, and then open this screen.
  useEffect(() => {
    if (routeParams?.languageCode) packActions.promptIfMetered(LANGUAGES.map(({ code }) => code));
  }, [packActions, routeParams]);

  const actionsBySection = useMemo(() => {
    const createActions = (sectionKey) => ({
      ...packActions,
      async startDownload(languageCode) {
        if (sectionKey === 'available') setStartedCodes((codes) => [...codes, languageCode]);
        const pack = await packActions.startDownload(languageCode);
        if (pack?.state !== 'ready' || pack.failure || pack.hasUpdate) return;
        const language = getLanguageName(languageCode, t);
        showSnackbar({ message: t('packs:status.ready', { language }) });
      },
    });
    return Object.fromEntries(SECTION_KEYS.map((key) => [key, createActions(key)]));
  }, [packActions, showSnackbar, t]);

  const options = useMemo(() => listLanguageOptions(t, i18n.language), [i18n.language, t]);
  const isSearching = query.trim() !== '';
  const matches = isSearching ? searchLanguageOptions(options, query) : options;
  const packs = matches.flatMap(({ code }) => packsByCode[code] ?? []);
  const requestedCode = routeParams?.languageCode;

  return {
    query,
    setQuery,
    isSearching,
    hasCatalog: entries !== null,
    sections: createSections({ packs, entries, requestedCode, startedCodes }),
    bestMatchName: matches[0]?.name,
    actionsBySection,
    meteredSheetProps,
    packToDelete: packsByCode[codeToDelete],
    setCodeToDelete,
  };
}
