import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../design/IconButton.js';
import { Modal } from '../../design/Modal.js';
import { SnackbarHost } from '../../design/Snackbar.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { SpeakButton } from '../speech/SpeakButton.js';

function getFontSize(text) {
  if (text.length > 160) return 26;
  // Long words would break mid-word at the largest size.
  return text.length > 60 || /[\p{Lu}\p{Ll}]{12}/u.test(text) ? 32 : 44;
}

/** Shows a translation in large type, to hold up or to turn towards another person. */
export function FullScreenText({ translation, onClose }) {
  const { sourceText, sourceLang, translatedText, targetLang } = translation;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRotated, setIsRotated] = useState(false);
  const fontSize = getFontSize(translatedText);
  return (
    <Modal label={t('fullScreen')} onClose={onClose}>
      <View
        style={[
          styles.fill,
          {
            backgroundColor: colors.primaryContainer,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.toolbar}>
          <IconButton icon="close" variant="surface" label={t('close')} onPress={onClose} />
          <View style={styles.fill} />
          <IconButton
            icon="sync-outline"
            variant="surface"
            label={t('rotateText')}
            onPress={() => setIsRotated(!isRotated)}
          />
          <SpeakButton
            text={translatedText}
            languageCode={targetLang}
            variant="surface"
            tooltipSide="left"
          />
        </View>
        <ScrollView
          tabIndex={0}
          style={isRotated && styles.rotated}
          contentContainerStyle={styles.content}
        >
          <Text
            variant="display"
            languageCode={targetLang}
            style={{ fontSize, lineHeight: fontSize * 1.35 }}
          >
            {translatedText}
          </Text>
          <Text variant="input" color="textSecondary" languageCode={sourceLang}>
            {sourceText}
          </Text>
        </ScrollView>
        <SnackbarHost bottomInset={insets.bottom} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { zIndex: 1, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg },
  rotated: { transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
});
