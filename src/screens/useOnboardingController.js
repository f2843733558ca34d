import { useDispatch, useSelector } from 'react-redux';
import { selectAvailablePermissionNames } from '../store/permissions/permissionsSlice.js';
import { completeOnboarding } from '../store/settings/thunks.js';

const STEPS = [
  { name: 'languages', permissionNames: [] },
  { name: 'offline', permissionNames: [] },
  { name: 'bubble', permissionNames: ['overlay', 'screenReading'] },
  { name: 'keyboard', permissionNames: ['keyboard'] },
  { name: 'travel', permissionNames: ['camera', 'microphone'] },
];

/** Each step is a stack entry, so the system's back gesture returns to the previous one. */
export function useOnboardingController({ navigation, route }) {
  const dispatch = useDispatch();
  const availableNames = useSelector(selectAvailablePermissionNames);
  const steps = STEPS.filter((step) =>
    step.permissionNames.every((name) => availableNames.includes(name)),
  );
  const stepIndex = route.params?.stepIndex ?? 0;
  return {
    step: steps[stepIndex],
    stepIndex,
    stepCount: steps.length,
    isLastStep: stepIndex === steps.length - 1,
    showNextStep: () => navigation.push('Onboarding', { stepIndex: stepIndex + 1 }),
    showPreviousStep: () => navigation.goBack(),
    finishOnboarding() {
      dispatch(completeOnboarding());
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    },
  };
}
