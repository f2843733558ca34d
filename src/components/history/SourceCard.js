import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguage } from '../../data/languages.js';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { CopyButton } from '../common/CopyButton.js';
import { SpeakButton } from '../speech/SpeakButton.js';

const MAX_LARGE_TEXT_LENGTH = 120;
const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 400;

/** The original text of a stored translation. A long one starts collapsed. */
export function SourceCard({ translation: { sourceText, sourceLang } }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    sourceText.length <= MAX_UNCOLLAPSED_LENGTH &&
      sourceText.split('\n').length <= COLLAPSED_LINE_COUNT,
  );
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
        selectable={isExpanded}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        variant={sourceText.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'input'}
        languageCode={sourceLang}
      >
        {sourceText}
      </Text>
      {!isExpanded && (
        <Button
          variant="text"
          trailingIcon="chevron-down"
          label={t('history:showAll')}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: { zIndex: 1, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  expandButton: { marginBottom: -SPACING.md },
  language: { flex: 1 },
});
