import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarHost } from '../../design/Snackbar.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { ScreenHeader } from './ScreenHeader.js';

/**
 * The frame of every screen: background, insets, header, keyboard avoidance and snackbar.
 *
 * @param title Adds the header, with the Settings gear on a tab and a back button elsewhere.
 * @param actions Header buttons.
 * @param layout `scroll` pads, spaces and scrolls the children; `fixed` leaves that to them, for
 *   virtualized lists; `fullBleed` also omits the insets and the width limit.
 */
export function Screen({ title, actions, layout = 'scroll', scrollRef, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        role="main"
        style={[styles.fill, layout !== 'fullBleed' && [styles.column, insetStyle]]}
      >
        {title ? <ScreenHeader title={title} actions={actions} isTab={isTab} /> : null}
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {isFocused && <SnackbarHost bottomInset={bottomInset} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
