import { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;
const MIN_LANDSCAPE_WIDTH = 560;
// These widths are in sp, so a larger system font narrows the window.
const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 270;

const WindowLayoutContext = createContext({});

/** Measures its own view, because in a browser the app may fill only part of the window. */
export function WindowLayoutProvider({ children }) {
  const { fontScale, ...windowSize } = useWindowDimensions();
  const [{ width, height }, setSize] = useState(windowSize);
  const isShortLandscape = height < MIN_REGULAR_HEIGHT && width >= MIN_LANDSCAPE_WIDTH;
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const hasLargeText = width / fontScale < MIN_NARROW_WIDTH;
  const layout = useMemo(
    () => ({ isShortLandscape, isNarrow, hasLargeText }),
    [hasLargeText, isNarrow, isShortLandscape],
  );
  return (
    <View style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <WindowLayoutContext value={layout}>{children}</WindowLayoutContext>
    </View>
  );
}

/**
 * Returns `{ isShortLandscape, isNarrow, hasLargeText }`. With `hasLargeText` a line holds only a
 * few words, so rows omit decorative icons and move their controls below the text.
 */
export function useWindowLayout() {
  return useContext(WindowLayoutContext);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
