import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/Card.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { SpeakButton } from '../speech/SpeakButton.js';
import { CopyButton } from './CopyButton.js';
import { EngineBadge } from './EngineBadge.js';
import { FullScreenButton } from './FullScreenButton.js';
import { StarButton } from './StarButton.js';

const MAX_LARGE_TEXT_LENGTH = 160;

/** A translated text with its engine badge and actions. `children` follow the action row. */
export function TranslationCard({ translation, isStarred, onToggleStar, children, ...props }) {
  const { t } = useTranslation();
  const { translatedText, targetLang, engine } = translation;
  return (
    <Card variant="accent" style={styles.card} {...props}>
      <View style={styles.header}>
        <Text variant="sectionLabel">{getLanguageName(targetLang, t)}</Text>
        <EngineBadge engine={engine} />
      </View>
      <Text
        selectable
        variant="result"
        languageCode={targetLang}
        style={translatedText.length > MAX_LARGE_TEXT_LENGTH && styles.longText}
      >
        {translatedText}
      </Text>
      <View style={styles.actions}>
        <SpeakButton text={translatedText} languageCode={targetLang} variant="surface" />
        <CopyButton text={translatedText} variant="surface" />
        <StarButton isStarred={isStarred} onPress={onToggleStar} variant="surface" />
        <FullScreenButton translation={translation} variant="surface" style={styles.lastAction} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  longText: { fontSize: 18, lineHeight: 26 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  lastAction: { marginLeft: 'auto' },
});
