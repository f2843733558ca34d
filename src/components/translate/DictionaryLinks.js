import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AUTO_LANGUAGE } from '../../data/languages.js';
import { Button } from '../../design/Button.js';
import { SPACING } from '../../design/tokens.js';
import { extractSingleWord } from '../../utils/extractSingleWord.js';

/** Links each side of `translation` that is a single word to its dictionary entry. */
export function DictionaryLinks({ translation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lookups = [
    { word: extractSingleWord(translation.translatedText), lang: translation.targetLang },
    { word: extractSingleWord(translation.sourceText), lang: translation.sourceLang },
  ].filter(({ word, lang }) => word && lang !== AUTO_LANGUAGE);
  if (lookups.length === 0) return null;
  return (
    <View style={styles.links}>
      {lookups.map((lookup) => (
        <Button
          key={lookup.lang}
          role="link"
          variant="text"
          icon="book-outline"
          label={t('translate:dictionaryLink', { word: lookup.word })}
          onPress={() => navigation.navigate('Dictionary', lookup)}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
  link: { maxWidth: '100%' },
});
