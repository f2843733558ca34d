import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACING } from '../../design/tokens.js';
import { useReducedMotion } from '../../design/useReducedMotion.js';
import { createFocusTransform, MAX_ZOOM } from '../../services/camera/zoomTransform.js';
import { scaleRect } from '../../services/overlay/geometry.js';
import { CameraButton } from './CameraButton.js';
import { createZoomController } from './createZoomController.js';
import { OverlayLayer } from './OverlayLayer.js';

const scaleSize = ({ width, height }, factor) => ({
  width: width * factor,
  height: height * factor,
});

/** A zoomable image with its overlay. It zooms to `textBounds` once they are known. */
export function PhotoViewer({ image, overlay, textBounds, viewSize }) {
  const { t } = useTranslation('camera');
  const isMotionReduced = useReducedMotion();
  const [isOriginalVisible, setIsOriginalVisible] = useState(false);
  // The content is laid out at the last settled zoom, because iOS blurs text that a transform enlarges.
  const [settledZoom, setSettledZoom] = useState(1);
  const fitScale = Math.min(viewSize.width / image.width, viewSize.height / image.height);
  const frame = useMemo(
    () => ({ viewSize, contentSize: scaleSize(image, fitScale) }),
    [viewSize, image, fitScale],
  );
  const zoom = useMemo(
    () => createZoomController({ frame, isMotionReduced, onSettle: setSettledZoom }),
    [frame, isMotionReduced],
  );
  useEffect(() => {
    if (textBounds)
      zoom.animateTransform(createFocusTransform(frame, scaleRect(textBounds, fitScale)));
  }, [zoom, frame, textBounds, fitScale]);

  const layoutSize = useMemo(() => scaleSize(frame.contentSize, settledZoom), [frame, settledZoom]);
  const canZoomIn = settledZoom < MAX_ZOOM;
  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, styles.gestureArea]}>
          <Animated.View
            style={[layoutSize, { transform: [...zoom.transform, { scale: 1 / settledZoom }] }]}
          >
            <Image
              source={{ uri: image.uri }}
              aria-label={t('photo')}
              testID="camera-photo"
              resizeMethod="scale"
              fadeDuration={0}
              style={layoutSize}
            />
            {overlay && !isOriginalVisible && (
              <OverlayLayer
                overlay={overlay}
                viewSize={layoutSize}
                scale={fitScale * settledZoom}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {overlay?.engine && (
          <CameraButton
            icon={isOriginalVisible ? 'eye' : 'eye-outline'}
            label={t('showOriginal')}
            role="switch"
            aria-checked={isOriginalVisible}
            isActive={isOriginalVisible}
            onPress={() => setIsOriginalVisible(!isOriginalVisible)}
          />
        )}
        <CameraButton
          icon={canZoomIn ? 'add' : 'contract-outline'}
          label={t(canZoomIn ? 'zoomIn' : 'zoomOut')}
          onPress={() => zoom.stepZoom()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gestureArea: { alignItems: 'center', justifyContent: 'center' },
  buttons: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
});
