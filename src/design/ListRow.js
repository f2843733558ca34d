import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { SPACING } from './tokens.js';
import { Touchable } from './Touchable.js';
import { useWindowLayout } from './useWindowLayout.js';

/**
 * A titled row. With `onPress` it is a button and `trailing` defaults to a chevron. Large text
 * omits `leading`, except in a radio, where it shows the selection.
 */
export function ListRow({
  title,
  titleColor,
  description,
  leading,
  trailing,
  onPress,
  style,
  ...props
}) {
  const { hasLargeText } = useWindowLayout();
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {(!hasLargeText || props.role === 'radio') && leading}
      <View style={styles.labels}>
        <Text variant="bodyBold" color={titleColor} style={styles.label}>
          {title}
        </Text>
        {description ? (
          <Text variant="secondary" style={styles.label}>
            {description}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={20} color="textSecondary" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
  label: { maxWidth: '100%' },
});
