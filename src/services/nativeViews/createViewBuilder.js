// React surfaces do not mount while another app is in front, so the bubble's and the keyboard's
// controls are JSON trees that ViewTreeHost.kt draws.
//
// Types: row, column, scroll, text, icon. Every node accepts width, height, minWidth, minHeight,
// weight, paddingHorizontal, paddingVertical, gap, radius (all in dp), isCentered, backgroundColor,
// borderColor, label, isSelected, isDisabled, isLive, key and action. A press returns the node's
// action as a JSON string. A text node draws its character at accentIndex in accentColor.
import { isRightToLeft } from '../../data/languages.js';
import {
  BUTTON_COLORS,
  COLOR_SCHEMES,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../design/tokens.js';

const MAX_BUTTON_FONT_SCALE = 1.3;

/**
 * Returns node factories that resolve colour token names in the scheme `themeName`. Text follows
 * the system font up to `maxFontScale`.
 */
export function createViewBuilder({ themeName, maxFontScale }) {
  const colors = COLOR_SCHEMES[themeName];

  const createNode = (type, { backgroundColor, borderColor, action, ...props }) => ({
    type,
    ...props,
    backgroundColor: colors[backgroundColor],
    borderColor: colors[borderColor],
    action: action ? JSON.stringify(action) : undefined,
  });
  const createContainer = (type) => (props, children) =>
    createNode(type, { ...props, children: children.filter(Boolean) });
  const createRow = createContainer('row');
  const createColumn = createContainer('column');

  function createScroll({ gap, paddingHorizontal, paddingVertical, ...props }, children) {
    const content = createColumn({ gap, paddingHorizontal, paddingVertical }, children);
    return createNode('scroll', { ...props, children: [content] });
  }

  function createText(
    text,
    { variant = 'body', color = 'textPrimary', maxScale = maxFontScale, ...props } = {},
  ) {
    const { fontFamily, fontSize } = TYPOGRAPHY[variant];
    return createNode('text', {
      text,
      fontFamily,
      fontSize,
      maxFontSize: maxScale && fontSize * maxScale,
      color: colors[color],
      isRightToLeft: isRightToLeft(props.languageCode),
      ...props,
    });
  }

  const createIcon = (icon, { size = 24, color = 'textPrimary', ...props } = {}) =>
    createNode('icon', { icon, size, color: colors[color], ...props });

  function createPressable(variant, props, children) {
    const backgroundColor = BUTTON_COLORS[variant].fillColor;
    const defaults = {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      radius: RADIUS.control,
      isCentered: true,
      backgroundColor,
      borderColor: backgroundColor && themeName === 'highContrast' ? 'outline' : undefined,
    };
    return createRow({ ...defaults, ...props }, children);
  }

  function createButton({
    label,
    accessibilityLabel,
    icon,
    variant = 'primary',
    textVariant = 'bodyBold',
    maxScale = MAX_BUTTON_FONT_SCALE,
    ...props
  }) {
    const color = BUTTON_COLORS[variant].contentColor;
    const spacing = { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs };
    return createPressable(variant, { ...spacing, label: accessibilityLabel, ...props }, [
      icon && createIcon(icon, { size: 20, color }),
      createText(label, { variant: textVariant, color, maxScale, isCentered: true }),
    ]);
  }

  const createIconButton = ({ icon, variant = 'plain', color, ...props }) =>
    createPressable(variant, props, [
      createIcon(icon, { color: color ?? BUTTON_COLORS[variant].contentColor }),
    ]);

  return {
    colors,
    createRow,
    createColumn,
    createScroll,
    createText,
    createIcon,
    createButton,
    createIconButton,
  };
}
