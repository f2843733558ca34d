import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../design/Icon.js';
import { Spinner } from '../../design/Spinner.js';
import { OPACITY, RADIUS } from '../../design/tokens.js';
import { useButtonColors } from '../../design/useButtonColors.js';
import { useTheme } from '../../design/useTheme.js';
import { useServices } from '../../hooks/useServices.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { selectRecognitionPlan, selectRecording } from '../../store/conversation/selectors.js';

const LEVEL_BAR_WEIGHTS = [0.35, 0.7, 1, 0.7, 0.35];
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
// A thumb drifts during a long hold.
const PRESS_RETENTION_OFFSET = 1000;

function LevelIndicator({ level, color }) {
  return LEVEL_BAR_WEIGHTS.map((weight, barIndex) => (
    <View
      key={barIndex}
      style={[styles.levelBar, { height: 5 + (8 + 22 * level) * weight, backgroundColor: color }]}
    />
  ));
}

/**
 * Records while a pointer holds it. A key press or a screen reader's activation toggles it instead.
 * While recognition needs a decision, a press calls `onOpenSetup`.
 */
export function MicrophoneButton({ speaker, languageCode, size, onOpenSetup }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { conversation } = useServices();
  const plan = useSelector((state) => selectRecognitionPlan(state, speaker));
  const recording = useSelector(selectRecording);
  const isHeldRef = useRef(false);
  const isMicrophoneOpen = Boolean(recording) && !recording.isStopping;
  const isListening = isMicrophoneOpen && recording.speaker === speaker;
  const needsSetup = Boolean(plan?.problem) && !isListening;
  const isDisabled = !plan || (isMicrophoneOpen && !isListening);
  const idleVariant = needsSetup ? 'secondary' : 'primary';
  const { fillStyle, contentColor } = useButtonColors(isListening ? 'danger' : idleVariant);

  function toggleRecording() {
    if (needsSetup) onOpenSetup();
    else if (isListening) conversation.stopRecording(speaker);
    else conversation.startRecording({ speaker, isHeld: false });
  }
  function handlePressIn(event) {
    isHeldRef.current = event.type !== 'keydown';
    if (isHeldRef.current) conversation.startRecording({ speaker, isHeld: true });
  }
  function handlePressOut() {
    if (isHeldRef.current) conversation.stopRecording(speaker);
  }
  function handlePress(event) {
    // A click that no pointer caused has a click count of zero.
    if (needsSetup || event.detail === 0) toggleRecording();
  }

  const labelKey = needsSetup ? 'setUp' : 'speak';
  return (
    <Pressable
      role="button"
      aria-label={t(`conversation:microphone.${labelKey}`, {
        language: getLanguageName(languageCode, t),
      })}
      // The label stays the same while recording: the microphone would pick up its announcement.
      aria-pressed={isListening}
      accessibilityHint={needsSetup ? undefined : t('conversation:microphone.hint')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleRecording}
      disabled={isDisabled}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        fillStyle,
        { width: size, height: size },
        needsSetup && { borderWidth: 1, borderColor: colors.outline },
        isListening && { boxShadow: `0 0 0 5px ${colors.errorContainer}` },
        pressed && !isListening && { opacity: OPACITY.pressed },
        isDisabled && { opacity: OPACITY.disabled },
      ]}
    >
      {/* The content changes during a hold, so it must not be the touch target. */}
      <View style={styles.content}>
        {!plan && <Spinner color={contentColor} />}
        {isListening && <LevelIndicator level={recording.level} color={colors[contentColor]} />}
        {plan && !isListening && (
          <Icon name={needsSetup ? 'mic-off-outline' : 'mic'} size={30} color={contentColor} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  content: { flexDirection: 'row', alignItems: 'center', gap: 3, pointerEvents: 'none' },
  levelBar: { width: 4, borderRadius: 2 },
});
