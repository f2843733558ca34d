import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VIEWFINDER_COLORS } from '../components/camera/CameraButton.js';
import { CameraNotice } from '../components/camera/CameraNotice.js';
import { PhotoViewButtons } from '../components/camera/PhotoViewButtons.js';
import { PhotoViewer } from '../components/camera/PhotoViewer.js';
import { PHOTO_SHARE, TextPanel } from '../components/camera/TextPanel.js';
import { Screen } from '../components/common/Screen.js';
import { LanguagePairControl } from '../components/language/LanguagePairControl.js';
import { IconButton } from '../design/IconButton.js';
import { Spinner } from '../design/Spinner.js';
import { Text } from '../design/Text.js';
import { SPACING } from '../design/tokens.js';
import { useAnnouncement } from '../design/useAnnouncement.js';
import { useCameraActions } from '../hooks/camera/useCameraActions.js';
import { useOneTimeConsent } from '../hooks/camera/useOneTimeConsent.js';
import { usePhotoOverlay } from '../hooks/camera/usePhotoOverlay.js';
import { useViewSize } from '../hooks/camera/useViewSize.js';
import { useServices } from '../hooks/useServices.js';

/** A frozen frame or a gallery photo. The screen owns `route.params.image` and deletes it. */
export function PhotoScreen({ route }) {
  const { image, origin } = route.params;
  const { t } = useTranslation('camera');
  const { camera } = useServices();
  const pairControlRef = useRef(null);
  const viewerRef = useRef(null);
  const [zoom, setZoom] = useState(1);
  // The image whose overlay is hidden, so that the next image starts translated.
  const [originalImage, setOriginalImage] = useState(null);
  const isOriginalVisible = originalImage === image;
  const [viewSize, handleLayout] = useViewSize();
  const [contentSize, handleContentLayout] = useViewSize();
  const isLandscape = contentSize?.width > contentSize?.height;
  const [hasConsent, grantConsent] = useOneTimeConsent(route.params.hasConsent);
  const { openGallery, isImporting, saveText } = useCameraActions();
  const { overlay, textBounds, error, retry } = usePhotoOverlay({ image, origin, hasConsent });
  useEffect(() => () => void camera.deleteImage(image), [camera, image]);
  useAnnouncement(overlay?.engine && !overlay.isPending && t('translated'));

  function renderNotice() {
    if (error) {
      return (
        <CameraNotice
          error={error}
          pairControlRef={pairControlRef}
          onRetry={retry}
          onConsent={grantConsent}
          onOpenGallery={openGallery}
        />
      );
    }
    if (overlay && (overlay.engine || !overlay.isPending)) return null;
    return (
      <View role="status" style={styles.progress}>
        <Spinner />
        <Text color="textSecondary">{t(overlay ? 'translating' : 'reading')}</Text>
      </View>
    );
  }

  return (
    <Screen
      title={t('photo')}
      layout="fixed"
      actions={
        <>
          <PhotoViewButtons
            hasTranslation={Boolean(overlay?.engine)}
            isOriginalVisible={isOriginalVisible}
            zoom={zoom}
            onToggleOriginal={() => setOriginalImage(isOriginalVisible ? null : image)}
            onStepZoom={() => viewerRef.current?.stepZoom()}
          />
          <IconButton
            icon="images-outline"
            label={t('gallery')}
            isDisabled={isImporting}
            onPress={openGallery}
          />
        </>
      }
    >
      <LanguagePairControl
        ref={pairControlRef}
        feature="camera"
        detectedLang={overlay?.sourceLang}
        style={styles.pair}
      />
      <View style={styles.content} onLayout={handleContentLayout}>
        <View
          style={[styles.viewer, isLandscape ? styles.leftPane : styles.topPane]}
          onLayout={handleLayout}
        >
          {viewSize && (
            <PhotoViewer
              key={image.uri}
              ref={viewerRef}
              image={image}
              overlay={isOriginalVisible ? null : overlay}
              textBounds={textBounds}
              viewSize={viewSize}
              onZoomChange={setZoom}
            />
          )}
        </View>
        <TextPanel
          key={image.uri}
          overlay={overlay}
          notice={renderNotice()}
          isBesidePhoto={isLandscape}
          onSave={() => saveText(overlay, origin)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { flex: 1 },
  viewer: { overflow: 'hidden', backgroundColor: VIEWFINDER_COLORS.surface },
  topPane: { height: PHOTO_SHARE.height },
  leftPane: { flex: 1, width: PHOTO_SHARE.width },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: SPACING.xxl,
  },
});
