import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from '../../design/Icon.js';
import { ListGroupItem } from '../../design/ListGroup.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { Touchable } from '../../design/Touchable.js';
import { useTheme } from '../../design/useTheme.js';
import { formatLanguagePair } from '../../i18n/languageNames.js';
import { StarButton } from '../common/StarButton.js';
import { ORIGIN_ICONS } from './originIcons.js';

const DELETE_THRESHOLD = 96;
// More than two lines can show, so a row never lays out a whole document.
const MAX_PREVIEW_LENGTH = 300;

const createPreview = (text) => text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s*\n\s*/g, ' · ');

function DeleteBackground() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.deleteBackground, { backgroundColor: colors.error }]}>
      <Icon name="trash-outline" size={20} color="onError" />
      <Text variant="bodyBold" color="onError">
        {t('delete')}
      </Text>
    </View>
  );
}

/** @param onDelete Resolves whether the translation was deleted. */
export const HistoryItem = memo(function HistoryItem({
  translation,
  timeText,
  isFirst,
  isLast,
  onOpen,
  onToggleStar,
  onDelete,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSwipingRef = useRef(false);
  const { sourceText, sourceLang, translatedText, targetLang, origin, starred } = translation;

  // The row follows the pointer, so a mouse swipe ends with a click on it.
  function handlePress(onPress) {
    if (!isSwipingRef.current) onPress(translation);
  }
  async function handleSwipeEnd(_direction, swipeable) {
    if (!(await onDelete(translation))) swipeable.close();
  }

  return (
    <ListGroupItem testID="history-item" isFirst={isFirst} isLast={isLast}>
      <Swipeable
        rightThreshold={DELETE_THRESHOLD}
        overshootRight={false}
        renderRightActions={() => <DeleteBackground />}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableOpen={handleSwipeEnd}
        childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
      >
        <Touchable
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete(translation)
          }
          onPress={() => handlePress(onOpen)}
          style={styles.texts}
        >
          <View style={styles.caption}>
            <Icon name={ORIGIN_ICONS[origin]} size={13} color="textSecondary" />
            <Text variant="caption" style={styles.captionText}>
              {formatLanguagePair(translation, t)} · {timeText}
            </Text>
          </View>
          <Text color="textSecondary" languageCode={sourceLang} numberOfLines={2}>
            {createPreview(sourceText)}
          </Text>
          <Text variant="heading" languageCode={targetLang} numberOfLines={2}>
            {createPreview(translatedText)}
          </Text>
        </Touchable>
        <StarButton isStarred={starred} onPress={() => handlePress(onToggleStar)} />
      </Swipeable>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  texts: { flex: 1, gap: 2, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: 2 },
  captionText: { flex: 1 },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
  },
});
