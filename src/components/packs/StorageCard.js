import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../design/Card.js';
import { ProgressBar } from '../../design/ProgressBar.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { selectPackStorage } from '../../store/packs/selectors.js';
import { formatBytes } from '../../utils/formatBytes.js';

const MIN_VISIBLE_FRACTION = 0.03;

export function StorageCard() {
  const { t, i18n } = useTranslation();
  const { usedBytes } = useSelector(selectPackStorage);
  const freeBytes = useSelector((state) => state.packs.freeBytes);
  const usedFraction =
    usedBytes > 0 ? Math.max(MIN_VISIBLE_FRACTION, usedBytes / (usedBytes + freeBytes)) : 0;
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Text variant="title">
          {formatBytes(usedBytes, i18n.language)}{' '}
          <Text variant="secondaryBold" color="textSecondary">
            {t('packs:storage.used')}
          </Text>
        </Text>
        {freeBytes !== null && (
          <Text variant="secondary">
            {t('packs:storage.free', { size: formatBytes(freeBytes, i18n.language) })}
          </Text>
        )}
      </View>
      {freeBytes !== null && (
        <ProgressBar label={t('packs:storage.label')} progress={usedFraction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
