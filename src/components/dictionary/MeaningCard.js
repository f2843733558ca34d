import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRightToLeft } from '../../data/languages.js';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { Chip } from '../../design/Chip.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';

const INITIAL_DEFINITION_COUNT = 5;
const DEFINITION_PAGE_SIZE = 30;

/** The numbered definitions and the synonyms of one part of speech. */
export function MeaningCard({ meaning: { partOfSpeech, definitions, synonyms }, lang, onLookUp }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_DEFINITION_COUNT);
  return (
    <Card style={styles.card}>
      {partOfSpeech && <SectionLabel languageCode={lang}>{partOfSpeech}</SectionLabel>}
      {definitions.slice(0, visibleCount).map(({ definition, example }, index) => (
        <View key={index} style={[styles.definition, isRightToLeft(lang) && styles.reversed]}>
          <Text variant="bodyBold" color="primary">
            {index + 1}
          </Text>
          <View style={styles.texts}>
            <Text selectable languageCode={lang}>
              {definition}
            </Text>
            {example && (
              <Text selectable variant="secondary" languageCode={lang}>
                {t('dictionary:example', { example })}
              </Text>
            )}
          </View>
        </View>
      ))}
      {definitions.length > visibleCount && (
        <Button
          variant="text"
          trailingIcon="chevron-down"
          label={t('dictionary:showMore')}
          onPress={() => setVisibleCount(visibleCount + DEFINITION_PAGE_SIZE)}
        />
      )}
      {synonyms.length > 0 && (
        <View style={styles.synonyms}>
          <Text variant="secondary">{t('dictionary:synonyms')}</Text>
          {synonyms.map((word) => (
            <Chip key={word} role="button" label={word} onPress={() => onLookUp({ word })} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  definition: { flexDirection: 'row', gap: SPACING.md },
  reversed: { flexDirection: 'row-reverse' },
  texts: { flex: 1, gap: 2 },
  synonyms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
