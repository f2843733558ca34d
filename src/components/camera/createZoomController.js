import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  FITTED_TRANSFORM,
  MAX_ZOOM,
  panTransform,
  zoomTransform,
} from '../../services/camera/zoomTransform.js';

const ZOOM_STEP = 2;
const ANIMATION_DURATION_MS = 220;

/** Pinch, pan and double tap for an image in `frame`. `onSettle` receives the zoom when it stops changing. */
export function createZoomController({ frame, isMotionReduced, onSettle }) {
  let transform = FITTED_TRANSFORM;
  const values = {
    zoom: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  };

  function setTransform(nextTransform) {
    transform = nextTransform;
    for (const [name, value] of Object.entries(values)) value.setValue(transform[name]);
  }

  function animateTransform(nextTransform) {
    transform = nextTransform;
    const duration = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
    Animated.parallel(
      Object.entries(values).map(([name, value]) =>
        Animated.timing(value, { toValue: transform[name], duration, useNativeDriver: false }),
      ),
    ).start(() => onSettle(transform.zoom));
  }

  /** Zooms in by one step, or back out from the last one. */
  function stepZoom(focus) {
    animateTransform(
      transform.zoom < MAX_ZOOM
        ? zoomTransform(transform, frame, ZOOM_STEP, focus)
        : FITTED_TRANSFORM,
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      setTransform(zoomTransform(transform, frame, scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(() => onSettle(transform.zoom));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform(panTransform(transform, frame, { x: changeX, y: changeY })),
    );
  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(16).onStart(stepZoom);

  return {
    gesture: Gesture.Simultaneous(
      ...[pinch, pan, doubleTap].map((gesture) => gesture.runOnJS(true)),
    ),
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.zoom }],
    animateTransform,
    stepZoom,
  };
}
