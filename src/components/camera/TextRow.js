import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { CopyButton } from '../common/CopyButton.js';
import { SpeakButton } from '../speech/SpeakButton.js';

/** A block of a photo: its translation above the original, or the original alone. */
export function TextRow({ row, targetLang }) {
  const { sourceText, translatedText, suffix } = row;
  return (
    <View testID="camera-row" style={styles.row}>
      <View accessible style={styles.texts}>
        <Text
          variant={translatedText ? 'bodyBold' : 'body'}
          languageCode={translatedText ? targetLang : row.sourceLang}
        >
          {translatedText ?? sourceText}
          {suffix ? <Text color="textSecondary">{`  ${suffix}`}</Text> : null}
        </Text>
        {translatedText ? (
          <Text variant="secondary" languageCode={row.sourceLang}>
            {sourceText}
          </Text>
        ) : null}
      </View>
      {translatedText ? (
        <SpeakButton text={translatedText} languageCode={targetLang} tooltipSide="left" />
      ) : null}
      <CopyButton text={translatedText ?? sourceText} iconSize={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  texts: { flex: 1, paddingRight: SPACING.sm },
});
