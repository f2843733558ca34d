import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../design/Chip.js';
import { SearchField } from '../../design/SearchField.js';
import { SPACING } from '../../design/tokens.js';
import { useReducedMotion } from '../../design/useReducedMotion.js';
import { useTheme } from '../../design/useTheme.js';
import { useServices } from '../../hooks/useServices.js';
import { ORIGIN_ICONS } from './originIcons.js';

const ORIGIN_OPTIONS = [null, ...Object.keys(ORIGIN_ICONS)];

/** @param filter `{ query, isStarredOnly, origin }` */
export function HistoryFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { bubbleModule, keyboardModule } = useServices();
  const isUnavailable = { bubble: !bubbleModule, keyboard: !keyboardModule };
  const updateFilter = (patch) => onChange({ ...filter, ...patch });
  const scrollRef = useRef(null);
  const chipOffsetsRef = useRef({});

  // Scrolling reveals the neighbouring chips, so a mouse can reach them all.
  function selectOrigin(origin) {
    updateFilter({ origin });
    scrollRef.current.scrollTo({ x: chipOffsetsRef.current[origin], animated: !isMotionReduced });
  }

  return (
    <View>
      <SearchField
        label={t('history:search')}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        style={styles.search}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, styles.chips]}
      >
        <Chip
          label={t('history:starred')}
          icon={filter.isStarredOnly ? 'star' : 'star-outline'}
          isSelected={filter.isStarredOnly}
          onPress={() => updateFilter({ isStarredOnly: !filter.isStarredOnly })}
        />
        <View style={[styles.separator, { backgroundColor: colors.divider }]} />
        <View role="radiogroup" aria-label={t('history:source')} style={styles.row}>
          {ORIGIN_OPTIONS.filter((origin) => !isUnavailable[origin]).map((origin) => (
            <Chip
              key={origin ?? 'all'}
              role="radio"
              label={t(`history:origins.${origin ?? 'all'}`)}
              isSelected={filter.origin === origin}
              onLayout={({ nativeEvent }) =>
                (chipOffsetsRef.current[origin] = nativeEvent.layout.x)
              }
              onPress={() => selectOrigin(origin)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  chips: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  separator: { width: 1, height: 24 },
});
