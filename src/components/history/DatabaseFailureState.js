import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { EmptyState } from '../../design/EmptyState.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { selectDatabaseFailure } from '../../store/history/databaseSlice.js';

/** Explains why history cannot be read. `onRetry` runs the failed query again. */
export function DatabaseFailureState({ onRetry }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useSnackbar();
  const failure = useSelector(selectDatabaseFailure);
  const startNewFile = () =>
    database.startNewFile().catch(() => showSnackbar({ message: t('errors.unexpected') }));
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('history:failure.title')}
      message={t(`history:failure.${failure ?? 'inaccessible'}`)}
    >
      <Button
        icon="refresh"
        label={t('retry')}
        onPress={() => database.retryOpen().then(onRetry)}
      />
      {failure && failure !== 'locked' && (
        <Button variant="text" label={t('history:failure.startNew')} onPress={startNewFile} />
      )}
    </EmptyState>
  );
}
