import { RADIUS, SPACING } from '../../design/tokens.js';
import { abbreviateLanguage, formatLanguagePair } from '../../i18n/languageNames.js';
import { createPairPickerView } from '../nativeViews/createPairPickerView.js';
import { createComposeCard } from './createComposeCard.js';
import { createStripBuilder, getSurfaceTokens, TOOLBAR_HEIGHT } from './stripStyle.js';

const CHIP_HEIGHT = 36;
const MAX_TOOLBAR_FONT_SCALE = 1.1;

/** The touch target is the toolbar's full height, and the pill inside it is smaller. */
function createChip({ builder, themeName }, props, children) {
  const pillProps = {
    minHeight: CHIP_HEIGHT,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    radius: RADIUS.pill,
    backgroundColor: getSurfaceTokens(themeName).characterKey,
    borderColor: 'divider',
  };
  return builder.createRow({ minHeight: TOOLBAR_HEIGHT, radius: RADIUS.pill, ...props }, [
    builder.createRow(pillProps, children),
  ]);
}

function createComposeToolbar(context) {
  const { builder, pair } = context;
  const { t } = context.i18n;
  const pairText = [pair.sourceLang, pair.targetLang]
    .map((code) => abbreviateLanguage(code, t))
    .join(' → ');
  const pairProps = {
    label: t('keyboard:changeLanguages', { pair: formatLanguagePair(pair, t) }),
    action: { type: 'openPicker', side: 'targetLang' },
  };
  return builder.createRow({}, [
    createChip(context, pairProps, [
      builder.createText(pairText, { variant: 'secondaryBold', maxScale: MAX_TOOLBAR_FONT_SCALE }),
      builder.createIcon('chevron-down', { size: 14 }),
    ]),
    builder.createIconButton({
      icon: 'swap-horizontal',
      label: t('language.swap'),
      action: { type: 'swapLanguages' },
    }),
    builder.createIconButton({
      icon: 'clipboard-outline',
      label: t('keyboard:paste'),
      action: { type: 'pasteText' },
    }),
    builder.createRow({ weight: 1 }, []),
    builder.createButton({
      label: t('keyboard:plainTyping'),
      variant: 'text',
      textVariant: 'secondaryBold',
      maxScale: MAX_TOOLBAR_FONT_SCALE,
      paddingHorizontal: SPACING.sm,
      action: { type: 'setComposing', isComposing: false },
    }),
  ]);
}

function createPlainToolbar(context) {
  const { builder, i18n } = context;
  return builder.createRow({}, [
    builder.createText(i18n.t('keyboard:notices.plain'), {
      variant: 'secondary',
      color: 'textSecondary',
      paddingHorizontal: SPACING.sm,
      weight: 1,
    }),
    createChip(context, { action: { type: 'setComposing', isComposing: true } }, [
      builder.createIcon('language', { size: 18, color: 'primary' }),
      builder.createText(i18n.t('keyboard:translate'), {
        variant: 'secondaryBold',
        color: 'primary',
      }),
    ]),
  ]);
}

function createStrip(context) {
  const { builder, isComposing, isLandscape, pickerSide } = context;
  if (pickerSide) {
    const picker = createPairPickerView({
      ...context,
      side: pickerSide,
      initial: context.pickerInitial,
      hasAuto: false,
    });
    return builder.createColumn({ key: 'picker', weight: 1, backgroundColor: 'surface' }, [picker]);
  }
  const props = { paddingHorizontal: SPACING.xs };
  if (!isComposing) return builder.createColumn(props, [createPlainToolbar(context)]);
  const toolbar = createComposeToolbar(context);
  const card = createComposeCard(context);
  if (!isLandscape) return builder.createColumn(props, [toolbar, card]);
  return builder.createRow({ ...props, gap: SPACING.sm, paddingVertical: SPACING.xs }, [
    { ...toolbar, weight: 1 },
    { ...card, weight: 1 },
  ]);
}

/**
 * Returns what the input method draws above its keys, and whether it sends the keys to JavaScript.
 *
 * @param state The compose controller's state, and `{ i18n, themeName, pair,
 *   recentCodes, readyCodes, getPack, isOnlineAllowed }`.
 */
export function createKeyboardViewModel(state) {
  return {
    strip: createStrip({ ...state, builder: createStripBuilder(state) }),
    isComposing: state.isComposing,
    hasKeys: !state.pickerSide,
    enterAction: state.enterAction,
  };
}
