import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getLanguage } from '../../data/languages.js';
import { Card } from '../../design/Card.js';
import { IconButton } from '../../design/IconButton.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import {
  selectRecognitionPlan,
  selectRecording,
  selectSpeakerLanguage,
  selectTurns,
} from '../../store/conversation/selectors.js';
import { EngineBadge } from '../common/EngineBadge.js';
import { LanguageButton } from '../language/LanguageButton.js';
import { SpeakButton } from '../speech/SpeakButton.js';
import { LiveTranscript } from './LiveTranscript.js';
import { MicrophoneButton } from './MicrophoneButton.js';
import { Prompt } from './Prompt.js';

// A longer language name does not fit beside a centred microphone at 320 dp.
const MAX_CENTERED_NAME_LENGTH = 7;

function selectPromptKey(state, speaker) {
  const { recording, hint } = state.conversation;
  if (recording?.speaker === speaker) {
    if (recording.isStopping) return 'translating';
    return recording.isHeld ? 'listening' : 'tapToStop';
  }
  if (selectRecognitionPlan(state, speaker)?.problem) return 'setup';
  return hint?.speaker === speaker ? hint.promptKey : 'hold';
}

function PanelActions({ speaker, languageCode, isCompact, onOpenSetup }) {
  const { t } = useTranslation();
  const turn = useSelector((state) => selectTurns(state).findLast((item) => item.translatedText));
  const isRecording = useSelector((state) => selectRecording(state) !== null);
  const plan = useSelector((state) => selectRecognitionPlan(state, speaker));
  const language = getLanguageName(languageCode, t);
  const replayLabel = t('conversation:replay', { language });
  return (
    <View style={[styles.actions, isCompact && styles.compactActions]}>
      {speaker === 'A' && !isCompact && turn && <EngineBadge engine={turn.engine} />}
      {plan?.downloadLocale && !plan.problem && (
        <IconButton
          icon="cloud-download-outline"
          label={t('conversation:microphone.setUp', { language })}
          onPress={onOpenSetup}
        />
      )}
      {turn && !isRecording ? (
        <SpeakButton
          text={turn.speaker === speaker ? turn.sourceText : turn.translatedText}
          languageCode={languageCode}
          label={replayLabel}
          tooltipSide="left"
        />
      ) : (
        <IconButton isDisabled icon="volume-high-outline" label={replayLabel} />
      )}
    </View>
  );
}

/**
 * One speaker's half of the screen. B's faces the person opposite. With `isCompact` the controls
 * share one row, which leaves more height for the transcript.
 */
export function SpeakerPanel({
  speaker,
  isCompact,
  onChooseLanguage,
  onOpenSetup,
  style,
  children,
}) {
  const { t } = useTranslation();
  const languageCode = useSelector((state) => selectSpeakerLanguage(state, speaker));
  const promptKey = useSelector((state) => selectPromptKey(state, speaker));
  const isHint = useSelector((state) => state.conversation.hint?.promptKey === promptKey);
  const isOwner = speaker === 'A';
  const speakerProps = { speaker, languageCode };

  const { nativeName } = getLanguage(languageCode);
  const isNameWide = isCompact && nativeName.length > MAX_CENTERED_NAME_LENGTH;
  const languageButton = (
    <View style={[styles.language, isNameWide && styles.wideLanguage]}>
      <LanguageButton
        name={nativeName}
        label={t('language.buttonLabel', {
          side: t(`conversation:language.${speaker}`),
          language: getLanguageName(languageCode, t),
        })}
        variant={isOwner ? 'secondary' : 'surface'}
        onPress={onChooseLanguage}
        style={[styles.languageButton, !isCompact && styles.languageChip]}
      />
    </View>
  );
  const actions = (
    <PanelActions {...speakerProps} isCompact={isCompact} onOpenSetup={onOpenSetup} />
  );

  return (
    <Card
      testID={`speaker-${speaker}`}
      variant={isOwner ? 'surface' : 'accent'}
      style={[styles.panel, !isOwner && styles.rotated, style]}
    >
      {!isCompact && (
        <View style={styles.controls}>
          {languageButton}
          {actions}
        </View>
      )}
      <LiveTranscript {...speakerProps}>{children}</LiveTranscript>
      {/* The microphone stays mounted across layouts; otherwise a hold would miss its release. */}
      <View style={styles.controls}>
        {isCompact && languageButton}
        <MicrophoneButton {...speakerProps} size={isCompact ? 60 : 72} onOpenSetup={onOpenSetup} />
        {isCompact && actions}
      </View>
      <Prompt
        promptKey={promptKey}
        languageCode={languageCode}
        isAnnounced={isHint}
        variant={isHint ? 'secondaryBold' : 'secondary'}
        color={isHint ? 'error' : undefined}
        maxFontSizeMultiplier={1.4}
        style={styles.prompt}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: 10 },
  rotated: { transform: [{ rotate: '180deg' }] },
  controls: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  language: { flex: 1, flexDirection: 'row' },
  wideLanguage: { flex: 1.45 },
  languageButton: { flexShrink: 1 },
  languageChip: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  compactActions: { flex: 1, flexWrap: 'wrap' },
  prompt: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
});
