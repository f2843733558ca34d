import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import notices from '../data/notices.json' with { type: 'json' };
import { BottomSheet } from '../design/BottomSheet.js';
import { ListGroupItem } from '../design/ListGroup.js';
import { ListRow } from '../design/ListRow.js';
import { SectionLabel } from '../design/SectionLabel.js';
import { Text } from '../design/Text.js';
import { SPACING } from '../design/tokens.js';

const SECTIONS = Object.entries(notices.sections).map(([key, data]) => ({ key, data }));

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  const [openNotice, setOpenNotice] = useState(null);
  return (
    <Screen title={t('licenses.title')} layout="fixed">
      <SectionList
        sections={SECTIONS}
        keyExtractor={(_notice, noticeIndex) => String(noticeIndex)}
        initialNumToRender={18}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Text variant="secondary">{t('licenses.introduction')}</Text>}
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.sectionLabel}>
            {t(`licenses.sections.${section.key}`)}
          </SectionLabel>
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ListRow
              title={item.name}
              description={item.license}
              onPress={() => setOpenNotice(item)}
            />
          </ListGroupItem>
        )}
      />
      {openNotice && (
        <BottomSheet isVisible title={openNotice.name} onClose={() => setOpenNotice(null)}>
          {openNotice.paragraphIndices.map((paragraphIndex, position) => (
            <Text key={position} selectable variant="secondary" languageCode="en">
              {notices.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg, paddingTop: 0 },
  sectionLabel: { paddingVertical: SPACING.md },
});
