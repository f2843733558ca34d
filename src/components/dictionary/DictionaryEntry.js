import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../design/Card.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useAnnouncement } from '../../design/useAnnouncement.js';
import { selectDictionaryBlockReason } from '../../store/dictionary/selectors.js';
import { StarButton } from '../common/StarButton.js';
import { SpeakButton } from '../speech/SpeakButton.js';
import { MeaningCard } from './MeaningCard.js';

/** @param starredWords The result of useStarredWords. */
export function DictionaryEntry({ entry, lang, starredWords, onLookUp }) {
  const { t } = useTranslation();
  const { word, phonetic, audioUrl, meanings, sourceUrl, licenseName } = entry;
  // The recording's URL names the word, so it is requested only while a lookup would be.
  const isBlocked = useSelector(selectDictionaryBlockReason) !== null;
  const isStarred = starredWords.isStarred({ word, lang });
  const credit = [sourceUrl, licenseName].filter(Boolean).join(' · ');
  useAnnouncement(word);
  return (
    <>
      <Card variant="accent" style={styles.header}>
        <View style={styles.headword}>
          <Text selectable role="heading" aria-level={2} variant="display" languageCode={lang}>
            {word}
          </Text>
          {phonetic && (
            <Text selectable color="textSecondary" style={styles.phonetic}>
              {phonetic}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          <SpeakButton
            text={word}
            languageCode={lang}
            recordingUrl={isBlocked ? null : audioUrl}
            variant="surface"
            tooltipSide="left"
          />
          <StarButton
            isStarred={isStarred}
            variant="surface"
            onPress={() => starredWords.setStarred({ word, lang }, !isStarred)}
          />
        </View>
      </Card>
      {meanings.map((meaning) => (
        <MeaningCard key={meaning.partOfSpeech} meaning={meaning} lang={lang} onLookUp={onLookUp} />
      ))}
      {meanings.length === 0 && <Text color="textSecondary">{t('dictionary:noDefinitions')}</Text>}
      {credit !== '' && (
        <Text selectable variant="secondary">
          {t('dictionary:source', { credit })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  headword: { maxWidth: '100%' },
  // Nunito lacks most IPA letters.
  phonetic: { fontFamily: 'System' },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
});
