import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.js';
import { Modal } from './Modal.js';
import { SnackbarHost } from './Snackbar.js';
import { Text } from './Text.js';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './tokens.js';
import { useTheme } from './useTheme.js';

/**
 * A modal sheet that scrolls its children. With `isFullHeight` it fills the screen instead and
 * the children supply their own list. Children are mounted only while it is visible.
 */
export function BottomSheet({ isVisible, title, onClose, isFullHeight = false, children }) {
  const { t } = useTranslation();
  const { colors, fillBorder } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Modal transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.scrim,
            paddingTop: insets.top + SPACING.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            fillBorder,
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="subtitle"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <SnackbarHost bottomInset={insets.bottom} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: 11 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
