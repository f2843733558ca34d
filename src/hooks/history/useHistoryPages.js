import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import { PAGE_SIZE } from '../../services/history/translationQueries.js';
import { selectDatabaseRevision } from '../../store/history/databaseSlice.js';
import { useIsScreenActive } from '../useIsScreenActive.js';
import { useServices } from '../useServices.js';

const SEARCH_DEBOUNCE_MS = 120;
const EMPTY_LIST = { filter: null, translations: [], nextCursor: null, totalCount: 0 };

/**
 * The loaded pages of history for the memoized `filter`. The previous rows stay until the new ones
 * arrive, and the returned `filter` is the one that they match. A hidden screen runs no query.
 */
export function useHistoryPages(filter) {
  const { history } = useServices();
  const revision = useSelector(selectDatabaseRevision);
  const isActive = useIsScreenActive();
  const [attemptCount, reload] = useReducer((count) => count + 1, 0);
  const [list, setList] = useState({ ...EMPTY_LIST, status: 'loading' });

  const planQuery = useEffectEvent(() => ({
    // Reading as many rows as are loaded keeps the scroll position after a write.
    limit: Math.max(PAGE_SIZE, list.filter === filter ? list.translations.length + 1 : 0),
    delayMs: filter.query && filter.query !== list.filter?.query ? SEARCH_DEBOUNCE_MS : 0,
  }));

  useEffect(() => {
    if (!isActive) return undefined;
    let isCurrent = true;
    const { limit, delayMs } = planQuery();
    const timeoutId = setTimeout(async () => {
      const nextList = await history.getOverview({ filter, limit }).then(
        (overview) => ({ ...overview, filter, loadedAtMs: Date.now(), status: 'ready' }),
        () => ({ ...EMPTY_LIST, status: 'failed' }),
      );
      if (isCurrent) setList(nextList);
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [attemptCount, filter, history, isActive, revision]);

  async function loadNextPage() {
    if (!list.nextCursor) return;
    const nextList = await history
      .listTranslations({ filter: list.filter, cursor: list.nextCursor })
      .then(
        (page) => ({
          ...list,
          ...page,
          translations: [...list.translations, ...page.translations],
        }),
        () => ({ ...EMPTY_LIST, status: 'failed' }),
      );
    setList((currentList) => (currentList === list ? nextList : currentList));
  }

  return { ...list, loadNextPage, reload };
}
