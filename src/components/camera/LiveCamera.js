import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbar } from '../../design/Snackbar.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { useLiveOverlay } from '../../hooks/camera/useLiveOverlay.js';
import { useViewSize } from '../../hooks/camera/useViewSize.js';
import { useServices } from '../../hooks/useServices.js';
import { getPreviewScale } from '../../services/camera/imageGeometry.js';
import { EngineBadge } from '../common/EngineBadge.js';
import { LanguagePairControl } from '../language/LanguagePairControl.js';
import { CameraButton, VIEWFINDER_COLORS } from './CameraButton.js';
import { CameraNotice } from './CameraNotice.js';
import { OverlayLayer } from './OverlayLayer.js';
import { StatusLabel } from './StatusLabel.js';

function LiveStatus({ overlay, hasError }) {
  const { t } = useTranslation('camera');
  if (overlay?.engine) return <EngineBadge engine={overlay.engine} />;
  if (hasError) return null;
  if (!overlay || overlay.isPending)
    return <StatusLabel text={t(overlay ? 'translating' : 'reading')} />;
  return <StatusLabel icon="scan-outline" text={t('hint')} />;
}

/** One camera session. Unmounting stops the camera and drops its text and any one-time consent. */
export function LiveCamera({ actions, onRestart }) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isShortLandscape } = useWindowLayout();
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const previewRef = useRef(null);
  const pairControlRef = useRef(null);
  const [viewSize, handleLayout] = useViewSize();
  // starting, ready, freezing or failed
  const [status, setStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasConsent, setHasConsent] = useState(false);
  const isRunning = status === 'ready' && !actions.isImporting;
  const { overlay, ...live } = useLiveOverlay({ previewRef, viewSize, isRunning, hasConsent });
  const error = status === 'failed' ? { code: 'cameraFailed' } : live.error;

  async function freezeFrame() {
    haptics.playImpact();
    setStatus('freezing');
    try {
      const image = await previewRef.current.captureFrame();
      if (previewRef.current) navigation.navigate('Photo', { image, origin: 'camera', hasConsent });
      else camera.deleteImage(image);
    } catch {
      if (previewRef.current) showSnackbar({ message: t('camera:freezeFailed') });
      setStatus('ready');
    }
  }

  return (
    <View style={styles.viewfinder} onLayout={handleLayout}>
      {/* In landscape the status bar also spans the navigation rail, so it follows the theme. */}
      {!isShortLandscape && <StatusBar style="light" />}
      <camera.Preview
        ref={previewRef}
        isTorchOn={isTorchOn}
        onReady={() => setStatus((current) => (current === 'freezing' ? current : 'ready'))}
        onError={() => setStatus('failed')}
      />
      {overlay && (
        <OverlayLayer
          overlay={overlay}
          viewSize={viewSize}
          scale={getPreviewScale(overlay.imageSize, viewSize)}
        />
      )}
      <View
        style={[
          styles.statusBarScrim,
          { height: insets.top },
          isShortLandscape && { backgroundColor: colors.surface },
        ]}
      />
      <View
        style={[
          styles.controls,
          isShortLandscape && styles.landscapeControls,
          { paddingHorizontal: Math.max(insets.left, insets.right, SPACING.lg) },
        ]}
      >
        <View style={styles.mainControls}>
          <LanguagePairControl
            ref={pairControlRef}
            feature="camera"
            detectedLang={overlay?.sourceLang}
          />
          <View style={styles.statusRow}>
            <LiveStatus overlay={overlay} hasError={Boolean(error)} />
            <CameraButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t('camera:torch')}
              role="switch"
              aria-checked={isTorchOn}
              isActive={isTorchOn}
              isDisabled={status === 'failed'}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={styles.torch}
            />
          </View>
          <ScrollView contentContainerStyle={styles.notices}>
            {error && (
              <CameraNotice
                error={error}
                pairControlRef={pairControlRef}
                onRetry={error.code === 'cameraFailed' ? onRestart : live.retry}
                onConsent={() => setHasConsent(true)}
              />
            )}
          </ScrollView>
        </View>
        <View style={isShortLandscape ? styles.sideActions : styles.actions}>
          <CameraButton
            variant="labelled"
            icon="images-outline"
            label={t('camera:gallery')}
            isBusy={actions.isImporting}
            isDisabled={actions.isImporting}
            onPress={actions.openGallery}
            style={styles.action}
          />
          <CameraButton
            variant="shutter"
            icon="pause"
            label={t('camera:freeze')}
            isBusy={status === 'freezing'}
            isDisabled={!isRunning}
            onPress={freezeFrame}
            style={styles.action}
          />
          <CameraButton
            variant="labelled"
            icon="bookmark-outline"
            label={t('save')}
            isDisabled={!overlay?.engine}
            onPress={() => actions.saveText(overlay, 'camera')}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: VIEWFINDER_COLORS.background },
  statusBarScrim: { backgroundColor: VIEWFINDER_COLORS.scrim },
  controls: {
    flex: 1,
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingVertical: SPACING.lg,
  },
  landscapeControls: { flexDirection: 'row', maxWidth: '100%' },
  mainControls: { flex: 1, gap: SPACING.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  torch: { marginLeft: 'auto' },
  notices: { flexGrow: 1, justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'flex-end' },
  sideActions: { flexDirection: 'column-reverse' },
  action: { flex: 1, justifyContent: 'center' },
});
