import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { IconButton } from '../../design/IconButton.js';
import { ProgressBar } from '../../design/ProgressBar.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { usePackActions } from '../../hooks/packs/usePackActions.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { isAddressFailure, isWaitingForConnection } from '../../services/packs/packFailures.js';
import { selectIsConnected } from '../../store/device/deviceSlice.js';
import { selectPack } from '../../store/packs/selectors.js';
import { describeFailure } from './describePack.js';
import { MeteredDownloadSheet } from './MeteredDownloadSheet.js';
import { PackStatusIcon } from './PackStatusIcon.js';

const PRESENTATIONS = {
  notDownloaded: { actionName: 'download', icon: 'download-outline', color: 'primary' },
  downloading: { actionName: 'cancel', icon: 'close', color: 'textPrimary' },
  failed: { actionName: 'retry', icon: 'refresh', color: 'error' },
  waiting: { actionName: 'retry', icon: 'time-outline', color: 'textSecondary' },
};

/**
 * The pack's state and action in one 48 dp slot. A failure is explained in a snackbar.
 *
 * @param onNavigate Called before another screen opens, so that a sheet can close.
 */
export function PackActionButton({ languageCode, onNavigate }) {
  const { t, i18n } = useTranslation();
  const { colors, fillBorder } = useTheme();
  const navigation = useNavigation();
  const store = useStore();
  const showSnackbar = useSnackbar();
  const pack = useSelector((state) => selectPack(state, languageCode));
  const { packActions, meteredSheetProps } = usePackActions();
  const language = getLanguageName(languageCode, t);
  if (!pack || pack.state === 'ready') {
    return <PackStatusIcon status={pack ? 'ready' : 'onlineOnly'} language={language} />;
  }

  const cancelDownload = () => packActions.cancelDownload(languageCode);

  function openServers() {
    onNavigate?.();
    navigation.navigate('Servers');
  }

  async function startDownload() {
    const result = await packActions.startDownload(languageCode);
    const failure = result?.failure;
    if (!failure || failure.reason === 'waitingForWifi') return;
    const isConnected = selectIsConnected(store.getState());
    const { title, hint } = describeFailure(result, { t, i18n, isConnected });
    showSnackbar({
      message: [title, hint].filter(Boolean).join('\n'),
      ...(isAddressFailure(failure) && {
        actionLabel: t('errorActions.openServers'),
        onAction: openServers,
      }),
    });
  }

  const isDownloading = pack.state === 'downloading';
  const { actionName, ...iconProps } =
    PRESENTATIONS[isWaitingForConnection(pack.failure) ? 'waiting' : pack.state];
  return (
    <View>
      <IconButton
        label={t(`packs:actions.${actionName}`, { language })}
        onPress={isDownloading ? cancelDownload : startDownload}
        {...iconProps}
      />
      {isDownloading && (
        <ProgressBar
          label={t('packs:actions.progress', { language })}
          progress={pack.progress}
          style={[styles.progress, !fillBorder && { backgroundColor: colors.divider }]}
        />
      )}
      <MeteredDownloadSheet {...meteredSheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    height: SPACING.xs,
    pointerEvents: 'none',
  },
});
