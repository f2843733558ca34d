import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../design/Card.js';
import { IconButton } from '../../design/IconButton.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { useAnnouncement } from '../../design/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { updateConversation } from '../../store/conversation/conversationSlice.js';
import { selectTurns } from '../../store/conversation/selectors.js';

const KEY_PREFIXES = { recognition: 'conversation:errors', speech: 'speech:problems' };

/** Tells the phone's owner that recognition, playback or saving failed. */
export function FailureBanner({ style }) {
  const { t } = useTranslation();
  const { conversation } = useServices();
  const dispatch = useDispatch();
  const failure = useSelector((state) => state.conversation.failure);
  const hasFailedSave = useSelector((state) =>
    selectTurns(state).some(({ status }) => status === 'saveFailed'),
  );
  const message = failure
    ? t(`${KEY_PREFIXES[failure.source]}.${failure.code}`, {
        language: getLanguageName(failure.languageCode, t),
      })
    : hasFailedSave && t('saveFailed');
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Card variant="error" style={[styles.banner, style]}>
      <Text role="alert" variant="secondaryBold" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      {failure ? (
        <IconButton
          icon="close"
          label={t('close')}
          onPress={() => dispatch(updateConversation({ failure: null }))}
        />
      ) : (
        <IconButton
          icon="refresh"
          label={t('retry')}
          onPress={() => conversation.retryTurns('saveFailed')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', padding: 0, borderRadius: RADIUS.control },
  message: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
