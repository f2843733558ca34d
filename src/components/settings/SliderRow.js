import { StyleSheet, View } from 'react-native';
import { Slider } from '../../design/Slider.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';

/** A labelled slider with a `preview` of its effect beside it. */
export function SliderRow({ label, valueText, preview, ...props }) {
  return (
    <View style={styles.row}>
      <View style={styles.control}>
        <View aria-hidden style={styles.labels}>
          <Text variant="bodyBold" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondary">{valueText}</Text>
        </View>
        <Slider label={label} valueText={valueText} {...props} />
      </View>
      {preview}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  control: { flex: 1, paddingTop: SPACING.md },
  labels: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.xs },
  label: { flex: 1 },
});
