import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { SectionLabel } from '../../design/SectionLabel.js';
import { Spinner } from '../../design/Spinner.js';
import { SPACING } from '../../design/tokens.js';
import { useDateFormatters } from '../../hooks/history/useDateFormatters.js';
import { useHistoryActions } from '../../hooks/history/useHistoryActions.js';
import { getRelativeDay, groupByDay } from '../../services/history/dayGroups.js';
import { ArchiveNotice } from './ArchiveNotice.js';
import { HistoryItem } from './HistoryItem.js';

// Lets the last row scroll clear of the Undo snackbar.
const BOTTOM_PADDING = 72;

/** @param pages The result of useHistoryPages. */
export function HistoryList({ pages, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useDateFormatters();
  const { toggleStar, deleteTranslation } = useHistoryActions();
  const sections = useMemo(() => groupByDay(pages.translations), [pages.translations]);
  const openDetail = useCallback(
    ({ id }) => navigation.navigate('HistoryDetail', { id }),
    [navigation],
  );

  function renderDayLabel({ section }) {
    const [{ createdAt }] = section.data;
    const relativeDay = getRelativeDay(createdAt, pages.loadedAtMs);
    return (
      <SectionLabel style={[styles.dayLabel, section !== sections[0] && styles.laterDayLabel]}>
        {relativeDay ? t(`history:${relativeDay}`) : formatDate(createdAt)}
      </SectionLabel>
    );
  }

  return (
    <SectionList
      // A new filter starts at the top.
      key={JSON.stringify(pages.filter)}
      testID="history-list"
      sections={sections}
      renderSectionHeader={renderDayLabel}
      renderItem={({ item, index, section }) => (
        <HistoryItem
          translation={item}
          timeText={formatTime(item.createdAt)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onOpen={openDetail}
          onToggleStar={toggleStar}
          onDelete={deleteTranslation}
        />
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        pages.nextCursor ? (
          <Spinner label={t('loading')} style={styles.footer} />
        ) : (
          <ArchiveNotice style={styles.footer} />
        )
      }
      onEndReached={pages.loadNextPage}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: BOTTOM_PADDING },
  dayLabel: { marginTop: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  laterDayLabel: { paddingTop: SPACING.lg },
  footer: { marginTop: SPACING.lg },
});
