import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { DatabaseFailureState } from '../components/history/DatabaseFailureState.js';
import { ExportSheet } from '../components/history/ExportSheet.js';
import { HistoryFilters } from '../components/history/HistoryFilters.js';
import { HistoryList } from '../components/history/HistoryList.js';
import { Button } from '../design/Button.js';
import { ConfirmSheet } from '../design/ConfirmSheet.js';
import { EmptyState } from '../design/EmptyState.js';
import { IconButton } from '../design/IconButton.js';
import { Spinner } from '../design/Spinner.js';
import { useHistoryActions } from '../hooks/history/useHistoryActions.js';
import { useHistoryPages } from '../hooks/history/useHistoryPages.js';

const EMPTY_FILTER = { query: '', isStarredOnly: false, origin: null };

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [openSheet, setOpenSheet] = useState(null);
  const pages = useHistoryPages(filter);
  const { clearHistory } = useHistoryActions();
  const { status, totalCount, starredCount } = pages;
  const isEmpty = totalCount === 0;
  const closeSheet = () => setOpenSheet(null);

  // An empty history hides the filters, which must not then hide the next translation.
  if (isEmpty && filter !== EMPTY_FILTER) setFilter(EMPTY_FILTER);

  function renderEmptyState() {
    const { query, origin } = pages.filter;
    const [name, icon] = isEmpty
      ? ['empty', 'time-outline']
      : query.trim() || origin
        ? ['noMatch', 'search-outline']
        : ['noStarred', 'star-outline'];
    return (
      <EmptyState
        icon={icon}
        title={t(`history:${name}.title`)}
        message={t(`history:${name}.message`)}
      >
        {isEmpty ? (
          <Button
            label={t('history:empty.action')}
            onPress={() => navigation.navigate('Translate')}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('history:showAll')}
            onPress={() => setFilter(EMPTY_FILTER)}
          />
        )}
      </EmptyState>
    );
  }

  const clearMessage = [
    t('history:clear.message', { count: totalCount }),
    ...(starredCount > 0 ? [t('history:clear.starred', { count: starredCount })] : []),
  ].join(' ');

  return (
    <Screen
      title={t('tabs.History')}
      layout={status === 'failed' ? 'scroll' : 'fixed'}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('history:export.action')}
            isDisabled={isEmpty}
            onPress={() => setOpenSheet('export')}
          />
          <IconButton
            icon="trash-outline"
            label={t('history:clear.action')}
            isDisabled={isEmpty}
            onPress={() => setOpenSheet('clear')}
          />
        </>
      }
    >
      {status === 'loading' && <Spinner label={t('loading')} size="large" style={styles.spinner} />}
      {status === 'failed' && <DatabaseFailureState onRetry={pages.reload} />}
      {!isEmpty && <HistoryFilters filter={filter} onChange={setFilter} />}
      {status === 'ready' && <HistoryList pages={pages} emptyState={renderEmptyState()} />}
      {openSheet === 'export' && (
        <ExportSheet filter={filter} totalCount={totalCount} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={openSheet === 'clear'}
        title={t('history:clear.title')}
        message={`${clearMessage}\n${t('history:clear.favoritesKept')}`}
        confirmLabel={t('history:clear.action')}
        onConfirm={clearHistory}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
