import { useCallback } from 'react';
import { useServices } from '../useServices.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

/** Follows one stored Translation. Returns null while it loads, without `id` and once deleted. */
export function useStoredTranslation(id) {
  const { history } = useServices();
  const loadTranslation = useCallback(
    async () => (id ? history.getTranslation(id) : null),
    [history, id],
  );
  return useDatabaseQuery(loadTranslation).data ?? null;
}
