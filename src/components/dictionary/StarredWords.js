import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../design/Button.js';
import { EmptyState } from '../../design/EmptyState.js';
import { ListGroupItem } from '../../design/ListGroup.js';
import { ListRow } from '../../design/ListRow.js';
import { NoticeCard } from '../../design/NoticeCard.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { Spinner } from '../../design/Spinner.js';
import { SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { StarButton } from '../common/StarButton.js';
import { DictionaryProblem } from './DictionaryProblem.js';

/**
 * The Dictionary's start view.
 *
 * @param starredWords The result of useStarredWords.
 * @param problemCode Why a lookup would be blocked, or null.
 */
export function StarredWords({ starredWords, problemCode, onLookUp }) {
  const { t } = useTranslation();
  const { words, isLoading, error, reload, removeWithUndo, shareWords } = starredWords;

  const header = (
    <>
      {problemCode && <DictionaryProblem code={problemCode} Container={NoticeCard} />}
      <View style={styles.heading}>
        <SectionLabel style={styles.fill}>{t('dictionary:starred.title')}</SectionLabel>
        <Button
          variant="text"
          icon="share-outline"
          label={t('share')}
          accessibilityLabel={t('dictionary:starred.share')}
          onPress={shareWords}
        />
      </View>
    </>
  );

  function renderEmptyState() {
    if (problemCode) return <DictionaryProblem code={problemCode} />;
    if (isLoading) return <Spinner label={t('loading')} style={styles.fill} />;
    if (error) return <DictionaryProblem code="starredUnavailable" onRetry={reload} />;
    return (
      <EmptyState
        icon="book-outline"
        title={t('dictionary:start.title')}
        message={t('dictionary:start.message')}
      />
    );
  }

  return (
    <FlatList
      data={words}
      keyExtractor={({ word, lang }) => `${lang}/${word}`}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={words.length > 0 ? header : null}
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === words.length - 1} style={styles.row}>
          <ListRow
            title={item.word}
            description={getLanguageName(item.lang, t)}
            trailing={null}
            onPress={() => onLookUp(item)}
            style={styles.fill}
          />
          <StarButton isStarred onPress={() => removeWithUndo(item)} />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  fill: { flex: 1 },
});
