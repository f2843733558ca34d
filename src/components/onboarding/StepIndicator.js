import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../design/useTheme.js';

export function StepIndicator({ stepIndex, stepCount }) {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { stepNumber: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex
              ? { width: 24, backgroundColor: colors.primary }
              : { backgroundColor: colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
