import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { usePackActions } from '../../hooks/packs/usePackActions.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { selectPack } from '../../store/packs/selectors.js';
import { formatBytes } from '../../utils/formatBytes.js';
import { MeteredDownloadSheet } from './MeteredDownloadSheet.js';
import { PackListItem } from './PackListItem.js';

/** A full-width download button that becomes the pack's progress or failure. Empty once ready. */
export function PackDownloadPanel({ languageCode }) {
  const { t, i18n } = useTranslation();
  const pack = useSelector((state) => selectPack(state, languageCode));
  const { packActions, meteredSheetProps } = usePackActions();
  if (!pack || pack.state === 'ready') return null;

  if (pack.state !== 'notDownloaded') {
    return (
      <Card style={styles.status}>
        <PackListItem pack={pack} packActions={packActions} />
        <MeteredDownloadSheet {...meteredSheetProps} />
      </Card>
    );
  }
  return (
    <View style={styles.offer}>
      <Button
        icon="download-outline"
        label={t('packs:actions.downloadPack', { language: getLanguageName(languageCode, t) })}
        onPress={() => packActions.startDownload(languageCode)}
      />
      {pack.sizeBytes > 0 && (
        <Text variant="secondary" style={styles.size}>
          {t('packs:actions.downloadSize', { size: formatBytes(pack.sizeBytes, i18n.language) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch', padding: SPACING.md, borderRadius: RADIUS.control },
  offer: { alignSelf: 'stretch', gap: SPACING.xs },
  size: { textAlign: 'center' },
});
