import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../design/BottomSheet.js';
import { EmptyState } from '../../design/EmptyState.js';
import { SearchField } from '../../design/SearchField.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { SPACING } from '../../design/tokens.js';
import {
  createAutoOption,
  listLanguageOptions,
  searchLanguageOptions,
} from '../../i18n/listLanguageOptions.js';
import { LanguageRow } from './LanguageRow.js';

function useLanguageSections({ query, hasAuto, featured }) {
  const { t, i18n } = useTranslation();
  const recentLanguages = useSelector((state) => state.settings.recentLanguages);
  const options = useMemo(() => listLanguageOptions(t, i18n.language), [i18n.language, t]);
  const autoOptions = hasAuto ? [createAutoOption(t)] : [];
  const findOptions = (codes) =>
    codes.flatMap((code) => options.filter((option) => option.code === code));
  const featuredCodes = featured?.languageCodes ?? [];
  const sections = query.trim()
    ? [{ key: 'matches', data: searchLanguageOptions([...options, ...autoOptions], query) }]
    : [
        { ...featured, key: 'featured', data: findOptions(featuredCodes) },
        { key: 'auto', data: autoOptions },
        {
          key: 'recent',
          title: t('language.recent'),
          data: findOptions(recentLanguages.filter((code) => !featuredCodes.includes(code))),
        },
        { key: 'all', title: t('language.all'), data: options },
      ];
  return sections.filter((section) => section.data.length > 0);
}

function LanguageList({
  selectedCode,
  hasAuto,
  hasPackActions = true,
  featured,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sections = useLanguageSections({ query, hasAuto, featured });
  const selectFirstMatch = () => {
    if (query.trim() && sections.length > 0) onSelect(sections[0].data[0].code);
  };
  return (
    <>
      <SearchField
        label={t('language.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectFirstMatch}
        style={styles.search}
      />
      <SectionList
        sections={sections}
        keyExtractor={(option) => option.code}
        initialNumToRender={18}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) =>
          section.title && <SectionLabel style={styles.sectionLabel}>{section.title}</SectionLabel>
        }
        renderItem={({ item, section }) => (
          <LanguageRow
            option={item}
            isSelected={item.code === selectedCode}
            hasPackAction={section.hasPackActions ?? hasPackActions}
            onSelect={onSelect}
            onNavigate={onClose}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('language.noMatch')}
            message={t('language.noMatchHint')}
          />
        }
      />
    </>
  );
}

/**
 * The language picker of every feature. Choosing calls `onSelect(code)` and then `onClose`.
 *
 * @param featured `{ title, languageCodes, hasPackActions? }`, listed first.
 */
export function LanguagePicker({ isVisible, title, onSelect, onClose, ...listProps }) {
  const selectLanguage = (languageCode) => {
    onSelect(languageCode);
    onClose();
  };
  return (
    <BottomSheet isFullHeight isVisible={isVisible} title={title} onClose={onClose}>
      <LanguageList onSelect={selectLanguage} onClose={onClose} {...listProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  list: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  sectionLabel: { padding: SPACING.sm },
});
