import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { PhraseList } from '../components/phrasebook/PhraseList.js';
import { Chip } from '../design/Chip.js';
import { SPACING } from '../design/tokens.js';
import { usePhrasebook } from '../hooks/phrasebook/usePhrasebook.js';

const ALL_TOPICS = 'all';

export function PhraseCategoryScreen({ route }) {
  const { category } = route.params;
  const { t } = useTranslation();
  const phrasebook = usePhrasebook(category);
  const [selectedTopic, setSelectedTopic] = useState(ALL_TOPICS);
  const phrases = phrasebook.phrases.filter((phrase) => phrase.category === category);
  const isUnavailable = phrasebook.target.error && !phrases.some((phrase) => phrase.translatedText);
  const topics = isUnavailable ? [] : [...new Set(phrases.map(({ topic }) => topic))];
  const sections = topics
    .filter((topic) => [ALL_TOPICS, topic].includes(selectedTopic))
    .map((topic) => ({
      key: topic,
      title: t(`phrasebook:topics.${topic}`),
      data: phrases.filter((phrase) => phrase.topic === topic),
    }));

  return (
    <Screen title={t(`phrasebook:categories.${category}`)} layout="fixed">
      {topics.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('phrasebook:topicFilter')}
          showsHorizontalScrollIndicator={false}
          style={styles.topicBar}
          contentContainerStyle={styles.topics}
        >
          {[ALL_TOPICS, ...topics].map((topic) => (
            <Chip
              key={topic}
              role="radio"
              label={t(`phrasebook:topics.${topic}`)}
              isSelected={topic === selectedTopic}
              onPress={() => setSelectedTopic(topic)}
            />
          ))}
        </ScrollView>
      )}
      <PhraseList phrasebook={phrasebook} sections={sections} scrollResetKey={selectedTopic} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topicBar: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.xs },
  topics: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
