import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/Text.js';
import { Touchable } from '../../design/Touchable.js';
import { useServices } from '../../hooks/useServices.js';
import { Prompt } from './Prompt.js';

const MAX_LARGE_TEXT_LENGTH = 90;

export const selectTextVariant = (text) =>
  text.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'result';

/** One turn for the reader of `languageCode`, with that language first. A tap speaks it. */
export const TranscriptTurn = memo(function TranscriptTurn({ turn, languageCode, isLatest }) {
  const { t } = useTranslation();
  const { conversation } = useServices();
  const source = { text: turn.sourceText, languageCode: turn.sourceLang };
  const target = { text: turn.translatedText, languageCode: turn.targetLang };
  const isSourceFirst = turn.sourceLang === languageCode || !target.text;
  const [primary, secondary] = isSourceFirst ? [source, target] : [target, source];
  const primaryText = (
    <Text
      variant={isLatest ? selectTextVariant(primary.text) : 'bodyBold'}
      color={isLatest ? 'textPrimary' : 'textSecondary'}
      languageCode={primary.languageCode}
    >
      {primary.text}
    </Text>
  );

  if (!target.text) {
    return (
      <View style={styles.turn}>
        {primaryText}
        <Prompt
          promptKey={turn.error ? 'notTranslated' : 'translating'}
          languageCode={languageCode}
        />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('conversation:replayHint')}
      onPress={() => conversation.speakText(primary)}
      style={styles.turn}
    >
      {primaryText}
      <Text variant="secondary" languageCode={secondary.languageCode}>
        {secondary.text}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  turn: { gap: 2, paddingVertical: 6 },
});
