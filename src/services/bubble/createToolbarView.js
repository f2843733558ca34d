import { AUTO_LANGUAGE } from '../../data/languages.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../design/tokens.js';
import { abbreviateLanguage, getLanguageName } from '../../i18n/languageNames.js';

// Widths are in sp, so a larger system font selects the compact forms too.
const MIN_SINGLE_ROW_WIDTH = 300;
const MIN_LANGUAGE_NAMES_WIDTH = 350;
const WIDTH_WITHOUT_SAVE_LABEL = 312;
const LABEL_CHARACTER_WIDTH = 9;
const PAIR_TEXT_LIMITS = { maxLines: 2, maxScale: 1.3 };

function formatSessionPair({ session: { pair }, summary: { sourceLangs }, t }, isAbbreviated) {
  const formatLanguage = isAbbreviated ? abbreviateLanguage : getLanguageName;
  const [mainLang = pair.sourceLang, ...otherLangs] =
    pair.sourceLang === AUTO_LANGUAGE ? sourceLangs : [];
  const suffix = otherLangs.length > 0 ? `\u00a0+${otherLangs.length}` : '';
  return `${formatLanguage(mainLang, t)}${suffix} → ${formatLanguage(pair.targetLang, t)}`;
}

function describeStatus({ session, summary, t }) {
  if (session.phase !== 'done') return t(`bubble:toolbar.${session.phase}`);
  return summary.translations.length > 0 ? t(`engine.${summary.engine}`) : '';
}

function createPairButton(context, { weight, isAbbreviated }) {
  const { builder, t } = context;
  const pair = formatSessionPair(context);
  const status = describeStatus(context);
  const props = {
    weight,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    radius: RADIUS.control,
    label: [t('bubble:toolbar.pair', { pair }), status].filter(Boolean).join(', '),
    action: { type: 'openPicker', side: 'targetLang' },
  };
  return builder.createRow(props, [
    builder.createColumn({ weight: 1 }, [
      builder.createText(formatSessionPair(context, isAbbreviated), {
        variant: 'secondaryBold',
        ...PAIR_TEXT_LIMITS,
      }),
      status &&
        builder.createText(status, { variant: 'caption', color: 'primary', ...PAIR_TEXT_LIMITS }),
    ]),
  ]);
}

function createSaveButton({ builder, session, summary, controls, t }, width) {
  const isSaved = controls.savedResults === session.results;
  const button = {
    label: t(isSaved ? 'savedToHistory' : 'save'),
    variant: isSaved ? 'accent' : 'primary',
    isDisabled: session.phase !== 'done' || summary.translations.length === 0,
    action: { type: 'saveScreen' },
  };
  const labelWidth = t('save').length * LABEL_CHARACTER_WIDTH;
  const hasLabel = width >= WIDTH_WITHOUT_SAVE_LABEL + labelWidth;
  const minWidth = hasLabel ? Math.max(labelWidth, 36) + 2 * SPACING.md : MIN_TOUCH_SIZE;
  if (hasLabel && !isSaved) return builder.createButton({ ...button, minWidth });
  const icon = isSaved ? 'checkmark' : 'bookmark-outline';
  return builder.createIconButton({ ...button, icon, minWidth });
}

export function createToolbarView(context) {
  const { builder, session, summary, controls, t } = context;
  const width = session.screen.width / session.screen.fontScale;
  const createToggle = (icon, labelKey, type, isSelected) =>
    builder.createIconButton({
      icon: isSelected ? icon : `${icon}-outline`,
      label: t(`bubble:toolbar.${labelKey}`),
      variant: isSelected ? 'accent' : 'secondary',
      isSelected,
      isDisabled: summary.translations.length === 0,
      action: { type },
    });
  const buttons = [
    createToggle('eye', 'showOriginal', 'toggleOriginal', controls.isOriginalShown),
    builder.createIconButton({
      icon: 'scan-outline',
      label: t('bubble:toolbar.readImages'),
      variant: 'secondary',
      isDisabled: Boolean(session.ocrTrigger) && !session.ocrOutcome?.error,
      action: { type: 'recognizeImages' },
    }),
    createToggle('list', 'showList', 'toggleList', controls.isListOpen),
    createSaveButton(context, width),
  ];
  const gap = SPACING.xs;
  const props = { key: 'toolbar', gap, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm };
  if (width >= MIN_SINGLE_ROW_WIDTH) {
    return builder.createRow(props, [
      createPairButton(context, { weight: 1, isAbbreviated: width < MIN_LANGUAGE_NAMES_WIDTH }),
      ...buttons,
    ]);
  }
  const equalButtons = buttons.map((button) => ({ ...button, weight: 1 }));
  return builder.createColumn(props, [
    createPairButton(context, {}),
    builder.createRow({ gap }, equalButtons),
  ]);
}
