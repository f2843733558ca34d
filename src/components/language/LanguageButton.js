import { StyleSheet } from 'react-native';
import { Icon } from '../../design/Icon.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { Touchable } from '../../design/Touchable.js';
import { useButtonColors } from '../../design/useButtonColors.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';

const MAX_LARGE_NAME_LENGTH = 9;

/** Shows a language `name` and opens a picker. `label` is the accessible name. */
export function LanguageButton({ name, variant = 'secondary', style, ...props }) {
  const { fillStyle } = useButtonColors(variant);
  const { hasLargeText } = useWindowLayout();
  const isSingleWord = !/[\s（]/.test(name);
  return (
    <Touchable style={[styles.button, fillStyle, style]} {...props}>
      <Text
        variant={name.length > MAX_LARGE_NAME_LENGTH ? 'secondaryBold' : 'bodyBold'}
        numberOfLines={isSingleWord ? 1 : undefined}
        adjustsFontSizeToFit={isSingleWord}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </Text>
      {!hasLargeText && <Icon name="chevron-down" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  name: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
