import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { selectRecording, selectTurns } from '../../store/conversation/selectors.js';
import { Prompt } from './Prompt.js';
import { selectTextVariant, TranscriptTurn } from './TranscriptTurn.js';

/** The turns so far and what `speaker` is saying. `children` follow the last turn. */
export function LiveTranscript({ speaker, languageCode, children }) {
  const turns = useSelector(selectTurns);
  const partialText = useSelector((state) => {
    const recording = selectRecording(state);
    return recording?.speaker === speaker ? recording.partialText : '';
  });
  const scrollRef = useRef(null);
  const earlierHeightRef = useRef(0);
  const turnsHeightRef = useRef(0);
  const latestTurn = partialText ? null : turns.at(-1);
  const earlierTurns = turns.filter((turn) => turn !== latestTurn);

  // A finished turn and `children` are read from their start, and partial text from its end.
  function scrollToLatest() {
    const offset = (children ? turnsHeightRef : earlierHeightRef).current;
    if (partialText) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ y: offset, animated: false });
  }
  function handleEarlierLayout({ nativeEvent }) {
    earlierHeightRef.current = nativeEvent.layout.height;
    scrollToLatest();
  }
  function handleTurnsLayout({ nativeEvent }) {
    turnsHeightRef.current = nativeEvent.layout.height;
    scrollToLatest();
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      contentContainerStyle={styles.content}
    >
      <View onLayout={handleTurnsLayout}>
        <View onLayout={handleEarlierLayout}>
          {earlierTurns.map((turn) => (
            <TranscriptTurn key={turn.id} turn={turn} languageCode={languageCode} />
          ))}
        </View>
        {latestTurn && <TranscriptTurn isLatest turn={latestTurn} languageCode={languageCode} />}
      </View>
      {children}
      {partialText !== '' && (
        <Text variant={selectTextVariant(partialText)} color="primary" languageCode={languageCode}>
          {partialText}
        </Text>
      )}
      {turns.length === 0 && !partialText && (
        <Prompt
          promptKey="introduction"
          languageCode={languageCode}
          variant="input"
          maxFontSizeMultiplier={1.2}
          color="textSecondary"
          style={styles.introduction}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  introduction: { marginVertical: 'auto', textAlign: 'center' },
});
