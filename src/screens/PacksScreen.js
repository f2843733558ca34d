import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { CatalogNotice } from '../components/packs/CatalogNotice.js';
import { DeletePackSheet } from '../components/packs/DeletePackSheet.js';
import { MeteredDownloadSheet } from '../components/packs/MeteredDownloadSheet.js';
import { PackListItem } from '../components/packs/PackListItem.js';
import { StorageCard } from '../components/packs/StorageCard.js';
import { EmptyState } from '../design/EmptyState.js';
import { ListGroupItem } from '../design/ListGroup.js';
import { SearchField } from '../design/SearchField.js';
import { SectionLabel } from '../design/SectionLabel.js';
import { Text } from '../design/Text.js';
import { SPACING } from '../design/tokens.js';
import { usePacksController } from './usePacksController.js';

function PackList({ routeParams }) {
  const { t } = useTranslation();
  const controller = usePacksController(routeParams);
  const { hasCatalog, bestMatchName, packToDelete, setCodeToDelete } = controller;

  const header = (
    <View style={styles.header}>
      <StorageCard />
      <SearchField
        label={t('language.search')}
        value={controller.query}
        onChangeText={controller.setQuery}
      />
      {hasCatalog && <CatalogNotice />}
    </View>
  );
  const noMatchView = (
    <EmptyState
      icon="search-outline"
      title={t('packs:noMatch')}
      message={
        bestMatchName
          ? t('packs:onlineOnly', { language: bestMatchName })
          : t('language.noMatchHint')
      }
    />
  );
  const hasOnlyEnglish = ({ key, data }) =>
    key === 'installed' &&
    data.length === 1 &&
    !controller.isSearching &&
    !routeParams?.languageCode;

  return (
    <>
      <SectionList
        sections={controller.sections}
        keyExtractor={(pack) => pack.languageCode}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={hasCatalog ? noMatchView : null}
        ListFooterComponent={hasCatalog ? null : <CatalogNotice style={styles.footer} />}
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.sectionLabel}>
            {t(`packs:sections.${section.key}`)}
          </SectionLabel>
        )}
        renderSectionFooter={({ section }) =>
          hasOnlyEnglish(section) ? (
            <Text variant="secondary" style={styles.hint}>
              {t('packs:emptyHint')}
            </Text>
          ) : null
        }
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <PackListItem
              pack={item}
              packActions={controller.actionsBySection[section.key]}
              onDelete={setCodeToDelete}
              style={styles.row}
            />
          </ListGroupItem>
        )}
      />
      <MeteredDownloadSheet {...controller.meteredSheetProps} />
      {packToDelete && (
        <DeletePackSheet pack={packToDelete} onClose={() => setCodeToDelete(null)} />
      )}
    </>
  );
}

export function PacksScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('packs:title')} layout="fixed">
      {/* A link to another language clears the search and returns to the top. */}
      <PackList key={route.params?.languageCode} routeParams={route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md },
  footer: { marginTop: SPACING.lg },
  sectionLabel: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  hint: { marginTop: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
