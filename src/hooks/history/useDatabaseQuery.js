import { useEffect, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDatabaseRevision } from '../../store/history/databaseSlice.js';

/**
 * Runs the memoized `loadData` on mount and after every write. The previous `data` stays while the
 * same query runs again; it is undefined while a new query loads.
 */
export function useDatabaseQuery(loadData) {
  const revision = useSelector(selectDatabaseRevision);
  const [attemptCount, reload] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setResult({ loadData, data }),
      (error) => isCurrent && setResult({ loadData, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, loadData, revision]);

  const isLoading = result?.loadData !== loadData;
  const { data, error = null } = isLoading ? {} : result;
  return { data, error, isLoading, reload };
}
