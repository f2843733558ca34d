import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens.js';
import { Touchable } from './Touchable.js';
import { useTheme } from './useTheme.js';

const DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;
const MAX_FONT_SCALE = 1.4;

const ShowSnackbarContext = createContext(null);
const SnackbarStateContext = createContext(null);

/** Returns `showSnackbar({ message, actionLabel?, onAction? })`. A new snackbar replaces the last. */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.onAction ? ACTION_DURATION_MS : DURATION_MS;
    const timeoutId = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  const registerHost = useCallback((hostId) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);
  const state = useMemo(
    () => ({ snackbar, activeHostId: hostIds.at(-1), registerHost }),
    [hostIds, registerHost, snackbar],
  );

  return (
    <ShowSnackbarContext value={setSnackbar}>
      <SnackbarStateContext value={state}>{children}</SnackbarStateContext>
    </ShowSnackbarContext>
  );
}

/** Draws the snackbar. The last mounted host wins, so a sheet shows it above the screen below. */
export function SnackbarHost({ bottomInset = 0 }) {
  const { colors } = useTheme();
  const { snackbar, activeHostId, registerHost } = useContext(SnackbarStateContext);
  const showSnackbar = useSnackbar();
  const hostId = useId();
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  if (!snackbar || activeHostId !== hostId) return null;

  const runAction = () => {
    showSnackbar(null);
    snackbar.onAction();
  };
  return (
    <View
      style={[
        styles.host,
        !snackbar.onAction && styles.passiveHost,
        { bottom: bottomInset + SPACING.md },
      ]}
    >
      <View role="alert" style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}>
        <Text
          color="onInverseSurface"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {snackbar.message}
        </Text>
        {snackbar.onAction && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="bodyBold" color="inversePrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {snackbar.actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passiveHost: { pointerEvents: 'none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', maxWidth: '50%', paddingHorizontal: SPACING.lg },
});
