import { useEffect, useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../design/ListGroup.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { SPACING } from '../../design/tokens.js';
import { TranslationErrorCard } from '../common/TranslationErrorCard.js';
import { MachineTranslationNotice } from './MachineTranslationNotice.js';
import { PhraseRow, UntranslatedPhraseRow } from './PhraseRow.js';

function renderError({ error, retry }) {
  return error && <TranslationErrorCard error={error} onRetry={retry} />;
}

/**
 * @param phrasebook The result of usePhrasebook.
 * @param sections `[{ key, title, data: phrases }]`
 * @param scrollResetKey The list returns to its top when this changes.
 */
export function PhraseList({ phrasebook, sections, header, footer, scrollResetKey }) {
  const { source, target, starredIds, setStarred } = phrasebook;
  const [selectedId, setSelectedId] = useState(null);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const renderPhrase = ({ item: phrase, index, section }) => (
    <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
      {phrase.translatedText ? (
        <PhraseRow
          phrase={phrase}
          isStarred={starredIds.includes(phrase.id)}
          isSelected={phrase.id === selectedId}
          onSelect={setSelectedId}
          onSetStarred={setStarred}
        />
      ) : (
        <UntranslatedPhraseRow phrase={phrase} isPending={target.isPending} />
      )}
    </ListGroupItem>
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={renderPhrase}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.sectionLabel}>{section.title}</SectionLabel>
      )}
      initialNumToRender={14}
      windowSize={11}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {renderError(target)}
          <MachineTranslationNotice side={target} />
          <MachineTranslationNotice side={source} />
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {footer}
          {/* The phrases stay usable with English as their source, so this error comes last. */}
          {renderError(source)}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md },
  sectionLabel: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
