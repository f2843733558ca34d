import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../design/useReducedMotion.js';
import { createFocusTransform } from '../../services/camera/zoomTransform.js';
import { scaleRect } from '../../services/overlay/geometry.js';
import { createZoomController } from './createZoomController.js';
import { OverlayLayer } from './OverlayLayer.js';

const scaleSize = ({ width, height }, factor) => ({
  width: width * factor,
  height: height * factor,
});

/**
 * A zoomable image with its overlay. It zooms to `textBounds` once they are known.
 *
 * @param ref Receives `stepZoom()`.
 */
export function PhotoViewer({ ref, image, overlay, textBounds, viewSize, onZoomChange }) {
  const { t } = useTranslation('camera');
  const isMotionReduced = useReducedMotion();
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
  useImperativeHandle(ref, () => ({ stepZoom: () => zoom.stepZoom() }), [zoom]);
  useEffect(() => onZoomChange(settledZoom), [onZoomChange, settledZoom]);

  const layoutSize = useMemo(() => scaleSize(frame.contentSize, settledZoom), [frame, settledZoom]);
  return (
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
          {overlay && (
            <OverlayLayer overlay={overlay} viewSize={layoutSize} scale={fitScale * settledZoom} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { alignItems: 'center', justifyContent: 'center' },
});
