import { createViewBuilder } from '../nativeViews/createViewBuilder.js';
import { createPanelViewModel } from './createPanelViewModel.js';
import { describeProblem } from './describeProblem.js';
import { summarizeSession } from './summarizeSession.js';

const BUBBLE_ICONS = { idle: 'language', working: 'close', showing: 'close', error: 'alert' };

function getBubbleState({ session, summary, message }) {
  if (!session) return 'idle';
  if (session.phase !== 'done') return 'working';
  const hasFailed = summary.translations.length === 0 && message && !message.isPrompt;
  return hasFailed ? 'error' : 'showing';
}

function findVisibleProblem(summary, { voiceConsentRequest, dismissedProblemCode }) {
  if (voiceConsentRequest) return { code: 'voiceConsentRequired' };
  return summary?.problem?.code === dismissedProblemCode ? null : summary?.problem;
}

/**
 * Returns everything that the native windows draw.
 *
 * @param input `{ i18n, themeName, opacity, pair, recentCodes, readyCodes,
 *   isDeviceOnly }`, the state of the open `session` (or null), and the panel's `controls`.
 */
export function createBubbleViewModel(input) {
  const { i18n, session, controls } = input;
  const { t } = i18n;
  const builder = createViewBuilder(input);
  const { colors } = builder;
  const summary = session && summarizeSession(session);
  const problem = findVisibleProblem(summary, controls);
  const message = problem && describeProblem({ ...input, problem, t });
  const state = getBubbleState({ session, summary, message });
  return {
    isIdle: !session && !controls.pickerSide,
    bubble: {
      state,
      icon: BUBBLE_ICONS[state],
      backgroundColor: state === 'error' ? colors.error : colors.primary,
      color: state === 'error' ? colors.onError : colors.onPrimary,
      // The translation is cut out beneath the bubble, so the source text would show through it.
      opacity: state === 'idle' ? input.opacity : 1,
      label: t(`bubble:states.${state}`),
      longPressLabel: t('bubble:actions.changeLanguages'),
      moveLabel: t('bubble:actions.move'),
      dismissLabel: t('bubble:actions.turnOff'),
    },
    closeTarget: {
      icon: 'close',
      backgroundColor: colors.inverseSurface,
      color: colors.onInverseSurface,
    },
    targetLang: input.pair.targetLang,
    boxes: session && !controls.isOriginalShown ? session.boxes : [],
    panel: createPanelViewModel({ ...input, builder, summary, message, t }),
  };
}
