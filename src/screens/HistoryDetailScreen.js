import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { TranslationCard } from '../components/common/TranslationCard.js';
import { DatabaseFailureState } from '../components/history/DatabaseFailureState.js';
import { ORIGIN_ICONS } from '../components/history/originIcons.js';
import { SourceCard } from '../components/history/SourceCard.js';
import { TranscriptCard } from '../components/history/TranscriptCard.js';
import { DictionaryLinks } from '../components/translate/DictionaryLinks.js';
import { Button } from '../design/Button.js';
import { Icon } from '../design/Icon.js';
import { IconButton } from '../design/IconButton.js';
import { useSnackbar } from '../design/Snackbar.js';
import { Spinner } from '../design/Spinner.js';
import { Text } from '../design/Text.js';
import { SPACING } from '../design/tokens.js';
import { useDatabaseQuery } from '../hooks/history/useDatabaseQuery.js';
import { useDateFormatters } from '../hooks/history/useDateFormatters.js';
import { useHistoryActions } from '../hooks/history/useHistoryActions.js';
import { useServices } from '../hooks/useServices.js';
import { formatLanguagePair } from '../i18n/languageNames.js';
import { formatTranslationText } from '../services/history/exportHistory.js';

function DetailActions({ translation, navigation }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { deleteTranslation } = useHistoryActions();
  const showSnackbar = useSnackbar();
  const shareTranslation = () =>
    sharing
      .shareText(formatTranslationText(translation, (pair) => formatLanguagePair(pair, t)))
      .catch(() => showSnackbar({ message: t('shareFailed') }));
  function deleteAndGoBack() {
    // A second tap during the transition would replace the Undo of the first.
    if (!navigation.isFocused()) return;
    deleteTranslation(translation);
    navigation.goBack();
  }
  return (
    <>
      <IconButton icon="share-outline" label={t('share')} onPress={shareTranslation} />
      <IconButton icon="trash-outline" label={t('delete')} onPress={deleteAndGoBack} />
    </>
  );
}

function DetailContent({ translation, transcript, navigation }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatters();
  const { toggleStar } = useHistoryActions();
  const { id, createdAt, origin, sourceText, sourceLang, targetLang, starred } = translation;
  const translateAgain = () =>
    navigation.popTo('Tabs', {
      screen: 'Translate',
      params: { text: sourceText, sourceLang, targetLang },
    });
  return (
    <>
      <View style={styles.origin}>
        <Icon name={ORIGIN_ICONS[origin]} size={16} color="textSecondary" />
        <Text variant="secondary" style={styles.fill}>
          {t(`history:origins.${origin}`)} · {formatDate(createdAt)} · {formatTime(createdAt)}
        </Text>
      </View>
      <SourceCard translation={translation} />
      <TranslationCard
        testID="history-detail"
        translation={translation}
        isStarred={starred}
        onToggleStar={() => toggleStar(translation)}
      >
        <DictionaryLinks translation={translation} />
      </TranslationCard>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('history:detail.translateAgain')}
        onPress={translateAgain}
      />
      {transcript && <TranscriptCard turns={transcript.turns} selectedTranslationId={id} />}
    </>
  );
}

export function HistoryDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { history } = useServices();
  const { data, error, isLoading, reload } = useDatabaseQuery(
    useCallback(
      () => Promise.all([history.getTranslation(id), history.getTranscript(id)]),
      [history, id],
    ),
  );
  const [translation, transcript] = data ?? [];
  return (
    <Screen
      title={t('history:detail.title')}
      actions={translation && <DetailActions translation={translation} navigation={navigation} />}
    >
      {isLoading && <Spinner label={t('loading')} size="large" style={styles.fill} />}
      {error && <DatabaseFailureState onRetry={reload} />}
      {translation && (
        <DetailContent translation={translation} transcript={transcript} navigation={navigation} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
