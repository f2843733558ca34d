import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getLanguage, PIVOT_LANGUAGE } from '../../data/languages.js';
import { ProgressBar } from '../../design/ProgressBar.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useAnnouncement } from '../../design/useAnnouncement.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { isAddressFailure } from '../../services/packs/packFailures.js';
import { selectIsConnected } from '../../store/device/deviceSlice.js';
import { formatBytes } from '../../utils/formatBytes.js';
import { describeFailure, describeProgress } from './describePack.js';
import { PackRowActions } from './PackRowActions.js';
import { ServerSettingsButton } from './ServerSettingsButton.js';

// Around a right-to-left name, these keep the line and the size that follows left-to-right.
const LEFT_TO_RIGHT_MARK = '\u200E';

function describeIdlePack(pack, { t, i18n }) {
  const { languageCode, state, sizeBytes, installedBytes, hasUpdate } = pack;
  if (languageCode === PIVOT_LANGUAGE) return t('packs:status.included');
  if (hasUpdate) return t('packs:status.update', { size: formatBytes(sizeBytes, i18n.language) });
  const { nativeName } = getLanguage(languageCode);
  const name = LEFT_TO_RIGHT_MARK + nativeName + LEFT_TO_RIGHT_MARK;
  const shownBytes = state === 'ready' ? installedBytes : sizeBytes;
  return shownBytes > 0 ? `${name} · ${formatBytes(shownBytes, i18n.language)}` : name;
}

/** A language's pack in any state, with its actions. `packActions` comes from usePackActions. */
export const PackListItem = memo(function PackListItem({ pack, packActions, onDelete, style }) {
  const { t, i18n } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const isConnected = useSelector(selectIsConnected);
  const language = getLanguageName(pack.languageCode, t);
  const failureText = pack.failure && describeFailure(pack, { t, i18n, isConnected });
  useAnnouncement(failureText && `${language}: ${failureText.title}`);
  const reason = pack.failure?.reason;
  const isOffline = reason === 'connectionLost' && !isConnected;
  const isWaiting = isOffline || reason === 'waitingForWifi';
  const describeStatus = pack.phase ? describeProgress : describeIdlePack;

  return (
    <View role="group" aria-label={language} style={[styles.item, style]}>
      <View style={styles.summary}>
        <View style={[styles.labels, hasLargeText && styles.wideLabels]}>
          <Text variant="heading">{language}</Text>
          <Text variant="secondary" color={failureText && !isWaiting ? 'error' : undefined}>
            {failureText?.title ?? describeStatus(pack, { t, i18n })}
          </Text>
        </View>
        <View style={styles.actions}>
          <PackRowActions
            pack={pack}
            packActions={packActions}
            isOffline={isOffline}
            onDelete={onDelete}
          />
        </View>
      </View>
      {pack.phase && (
        <ProgressBar
          label={t('packs:actions.progress', { language })}
          progress={pack.progress}
          style={styles.progress}
        />
      )}
      {failureText?.hint ? <Text variant="secondary">{failureText.hint}</Text> : null}
      {(isAddressFailure(pack.failure) || reason === 'notOffered') && <ServerSettingsButton />}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  wideLabels: { flexBasis: 'auto' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  progress: { marginBottom: 2 },
});
