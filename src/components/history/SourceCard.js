import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguage } from '../../data/languages.js';
import { Card } from '../../design/Card.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { CopyButton } from '../common/CopyButton.js';
import { SpeakButton } from '../speech/SpeakButton.js';

const MAX_LARGE_TEXT_LENGTH = 120;

/** The original text of a stored translation. */
export function SourceCard({ translation: { sourceText, sourceLang } }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="sectionLabel" style={styles.language}>
          {getLanguageName(sourceLang, t)}
        </Text>
        {getLanguage(sourceLang) && (
          <SpeakButton
            text={sourceText}
            languageCode={sourceLang}
            label={t('history:detail.speakOriginal')}
            tooltipSide="left"
          />
        )}
        <CopyButton text={sourceText} label={t('history:detail.copyOriginal')} />
      </View>
      <Text
        selectable
        variant={sourceText.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'input'}
        languageCode={sourceLang}
      >
        {sourceText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: { zIndex: 1, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  language: { flex: 1 },
});
