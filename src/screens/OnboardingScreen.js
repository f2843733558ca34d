import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { OnboardingStep } from '../components/onboarding/OnboardingStep.js';
import { StepIndicator } from '../components/onboarding/StepIndicator.js';
import { Button } from '../design/Button.js';
import { IconButton } from '../design/IconButton.js';
import { SPACING } from '../design/tokens.js';
import { useOnboardingController } from './useOnboardingController.js';

export function OnboardingScreen(props) {
  const { t } = useTranslation('onboarding');
  const {
    step,
    stepIndex,
    stepCount,
    isLastStep,
    showNextStep,
    showPreviousStep,
    finishOnboarding,
  } = useOnboardingController(props);
  return (
    <Screen layout="fixed">
      <View style={styles.header}>
        <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
        <Button variant="text" label={t('skip')} onPress={finishOnboarding} />
      </View>
      <ScrollView
        key={step.name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <OnboardingStep {...step} />
      </ScrollView>
      <View style={styles.footer}>
        {stepIndex > 0 && (
          <IconButton
            icon="arrow-back"
            variant="secondary"
            label={t('common:back')}
            onPress={showPreviousStep}
            style={styles.back}
          />
        )}
        <Button
          label={t(isLastStep ? 'finish' : 'continue')}
          onPress={isLastStep ? finishOnboarding : showNextStep}
          style={styles.next}
        />
      </View>
    </Screen>
  );
}

const FOOTER_BUTTON_SIZE = 56;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg },
  back: { width: FOOTER_BUTTON_SIZE },
  next: { flex: 1, minHeight: FOOTER_BUTTON_SIZE },
});
