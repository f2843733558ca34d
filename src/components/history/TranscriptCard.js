import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/Card.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { getLanguageName } from '../../i18n/languageNames.js';

/** A stored conversation, with the turns of `selectedTranslationId` outlined. */
export function TranscriptCard({ turns, selectedTranslationId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderTurn({ id, speaker, translation }) {
    const backgroundColor = speaker === 'A' ? colors.surfaceVariant : colors.primaryContainer;
    const borderColor = translation.id === selectedTranslationId ? colors.primary : backgroundColor;
    return (
      <View
        key={id}
        accessible
        testID="transcript-turn"
        style={[styles.turn, styles[`speaker${speaker}`], { backgroundColor, borderColor }]}
      >
        <Text variant="caption">{getLanguageName(translation.sourceLang, t)}</Text>
        <Text selectable color="textSecondary" languageCode={translation.sourceLang}>
          {translation.sourceText}
        </Text>
        <Text selectable variant="bodyBold" languageCode={translation.targetLang}>
          {translation.translatedText}
        </Text>
      </View>
    );
  }

  return (
    <>
      <SectionLabel>{t('history:detail.transcript')}</SectionLabel>
      <Card style={styles.card}>{turns.map(renderTurn)}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  turn: {
    gap: 2,
    maxWidth: '88%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  speakerA: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  speakerB: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
});
