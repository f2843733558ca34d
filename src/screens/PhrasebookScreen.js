import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { LanguagePairControl } from '../components/language/LanguagePairControl.js';
import { CategoryGrid } from '../components/phrasebook/CategoryGrid.js';
import { PhraseList } from '../components/phrasebook/PhraseList.js';
import { PHRASEBOOK_LANGUAGE_CODES } from '../data/phrasebook/index.js';
import { Button } from '../design/Button.js';
import { EmptyState } from '../design/EmptyState.js';
import { Icon } from '../design/Icon.js';
import { NoticeCard } from '../design/NoticeCard.js';
import { SearchField } from '../design/SearchField.js';
import { Text } from '../design/Text.js';
import { SPACING } from '../design/tokens.js';
import { useWindowLayout } from '../design/useWindowLayout.js';
import { usePhrasebook } from '../hooks/phrasebook/usePhrasebook.js';
import { listLanguageOptions } from '../i18n/listLanguageOptions.js';
import { createPhraseIndex, searchPhrases } from '../services/phrasebook/searchPhrases.js';

function Overview({ phrasebook, navigation }) {
  const { t } = useTranslation();
  const { phrases, starredIds, starredQuery } = phrasebook;
  const data = starredIds.flatMap((id) => phrases.find((phrase) => phrase.id === id) ?? []);
  const footer = starredQuery.error ? (
    <NoticeCard icon="alert-circle-outline" title={t('phrasebook:starred.loadFailed')}>
      <Button variant="secondary" label={t('retry')} onPress={starredQuery.reload} />
    </NoticeCard>
  ) : (
    <View style={styles.hint}>
      <Icon name="star-outline" size={18} color="textSecondary" />
      <Text variant="secondary" style={styles.hintText}>
        {t('phrasebook:starred.hint')}
      </Text>
    </View>
  );
  return (
    <PhraseList
      phrasebook={phrasebook}
      sections={
        data.length > 0 ? [{ key: 'starred', title: t('phrasebook:starred.title'), data }] : []
      }
      header={
        <CategoryGrid
          onOpenCategory={(category) => navigation.navigate('PhraseCategory', { category })}
        />
      }
      footer={data.length === 0 && !starredQuery.isLoading && footer}
    />
  );
}

function SearchResults({ phrasebook, query, navigation }) {
  const { t } = useTranslation();
  const { phrases, source, target } = phrasebook;
  const phraseIndex = useMemo(() => createPhraseIndex(phrases, t), [phrases, t]);
  const data = useMemo(() => searchPhrases(phraseIndex, query), [phraseIndex, query]);
  const title = t('phrasebook:phraseCount', { count: data.length });
  const translateQuery = () =>
    navigation.navigate('Translate', {
      text: query,
      sourceLang: source.languageCode,
      targetLang: target.languageCode,
    });
  return (
    <PhraseList
      phrasebook={phrasebook}
      sections={data.length > 0 ? [{ key: 'matches', title, data }] : []}
      scrollResetKey={query}
      footer={
        data.length === 0 && (
          <EmptyState
            icon="search-outline"
            title={t('phrasebook:noMatch.title')}
            message={t('phrasebook:noMatch.message')}
          >
            <Button label={t('phrasebook:noMatch.action')} onPress={translateQuery} />
          </EmptyState>
        )
      }
    />
  );
}

function useBundledLanguages() {
  const { t, i18n } = useTranslation();
  return useMemo(
    () => ({
      title: t('phrasebook:bundled'),
      hasPackActions: false,
      languageCodes: listLanguageOptions(t, i18n.language)
        .map(({ code }) => code)
        .filter((code) => PHRASEBOOK_LANGUAGE_CODES.includes(code)),
    }),
    [i18n.language, t],
  );
}

export function PhrasebookScreen({ navigation }) {
  const { t } = useTranslation();
  const bundledLanguages = useBundledLanguages();
  const { isShortLandscape } = useWindowLayout();
  const controlStyle = isShortLandscape && styles.fill;
  const phrasebook = usePhrasebook();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const Content = query ? SearchResults : Overview;
  return (
    <Screen title={t('tabs.Phrasebook')} layout="fixed">
      <View style={[styles.controls, isShortLandscape && styles.row]}>
        <LanguagePairControl
          feature="phrasebook"
          featured={bundledLanguages}
          style={controlStyle}
        />
        <SearchField
          label={t('phrasebook:search')}
          value={searchText}
          onChangeText={setSearchText}
          style={controlStyle}
        />
      </View>
      <Content phrasebook={phrasebook} query={query} navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  hint: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.sm },
  hintText: { flexShrink: 1 },
});
