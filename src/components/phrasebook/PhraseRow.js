import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/Button.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { Touchable } from '../../design/Touchable.js';
import { useTheme } from '../../design/useTheme.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { useSpeech } from '../../hooks/speech/useSpeech.js';
import { CopyButton } from '../common/CopyButton.js';
import { FullScreenText } from '../common/FullScreenText.js';
import { StarButton } from '../common/StarButton.js';
import { SpeechControl } from '../speech/SpeakButton.js';

function PhraseActions({ phrase }) {
  const { t } = useTranslation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        variant="surface"
        icon="expand-outline"
        label={t('fullScreen')}
        onPress={() => setIsFullScreen(true)}
        style={styles.fill}
      />
      <CopyButton text={phrase.translatedText} variant="surface" />
      {isFullScreen && (
        <FullScreenText translation={phrase} onClose={() => setIsFullScreen(false)} />
      )}
    </View>
  );
}

/** A tap speaks the phrase and selects it, which reveals its other actions. */
export const PhraseRow = memo(function PhraseRow({
  phrase,
  isStarred,
  isSelected,
  onSelect,
  onSetStarred,
}) {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowLayout();
  const speech = useSpeech({ text: phrase.translatedText, languageCode: phrase.targetLang });
  function handlePress() {
    onSelect(phrase.id);
    speech.toggleSpeech();
  }
  return (
    <View testID="phrase" style={isSelected && { backgroundColor: colors.primaryContainer }}>
      <View style={[styles.row, hasLargeText && styles.wrappedRow]}>
        <Touchable
          aria-expanded={isSelected}
          onPress={handlePress}
          style={[styles.texts, hasLargeText ? styles.fullWidth : styles.fill]}
        >
          <Text variant="secondary" languageCode={phrase.sourceLang}>
            {phrase.sourceText}
          </Text>
          <Text variant="heading" languageCode={phrase.targetLang} style={styles.translation}>
            {phrase.translatedText}
          </Text>
        </Touchable>
        <StarButton
          iconSize={22}
          isStarred={isStarred}
          onPress={() => onSetStarred(phrase, !isStarred)}
        />
        <SpeechControl
          speech={speech}
          iconSize={22}
          variant={isSelected ? 'surface' : 'secondary'}
          tooltipSide="left"
        />
      </View>
      {isSelected && <PhraseActions phrase={phrase} />}
    </View>
  );
});

/** A phrase that the engine has not translated yet, or could not translate. */
export function UntranslatedPhraseRow({ phrase, isPending }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.untranslatedRow}>
      <Text variant="secondary" languageCode={phrase.sourceLang}>
        {phrase.sourceText}
      </Text>
      <Text color="textSecondary" style={styles.translation}>
        {t(isPending ? 'phrasebook:translating' : 'phrasebook:notTranslated')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: SPACING.md },
  fullWidth: { width: '100%' },
  fill: { flex: 1 },
  texts: { paddingLeft: SPACING.lg, paddingVertical: 14 },
  // Thai, Devanagari and Vietnamese stack marks above the line.
  translation: { lineHeight: 25 },
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  untranslatedRow: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
