import { StyleSheet } from 'react-native';
import { Text } from './Text.js';
import { SPACING } from './tokens.js';

export function SectionLabel({ style, ...props }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="sectionLabel"
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});
