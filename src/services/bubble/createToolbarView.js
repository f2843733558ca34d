import { AUTO_LANGUAGE } from '../../data/languages.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';

// Widths are in sp, so a larger system font selects the compact forms too.
const MIN_SINGLE_ROW_WIDTH = 300;
const WIDTH_WITHOUT_SAVE_LABEL = 312;
const LABEL_CHARACTER_WIDTH = 9;

function formatSessionPair({ session: { pair }, summary: { sourceLangs }, t }) {
  const [mainLang = pair.sourceLang, ...otherLangs] =
    pair.sourceLang === AUTO_LANGUAGE ? sourceLangs : [];
  const suffix = otherLangs.length > 0 ? `\u00a0+${otherLangs.length}` : '';
  return `${getLanguageName(mainLang, t)}${suffix} → ${getLanguageName(pair.targetLang, t)}`;
}

function describeStatus({ session, summary, t }) {
  if (session.phase !== 'done') return t(`bubble:toolbar.${session.phase}`);
  return summary.translations.length > 0 ? t(`engine.${summary.engine}`) : '';
}

function createPairButton(context, weight) {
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
      builder.createText(pair, { variant: 'secondaryBold', maxLines: 2 }),
      status && builder.createText(status, { variant: 'caption', color: 'primary', maxLines: 1 }),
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
    return builder.createRow(props, [createPairButton(context, 1), ...buttons]);
  }
  const equalButtons = buttons.map((button) => ({ ...button, weight: 1 }));
  return builder.createColumn(props, [
    createPairButton(context),
    builder.createRow({ gap }, equalButtons),
  ]);
}
