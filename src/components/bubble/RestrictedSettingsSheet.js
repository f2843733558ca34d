import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../design/BottomSheet.js';
import { Button } from '../../design/Button.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useServices } from '../../hooks/useServices.js';

const STEP_NUMBERS = [1, 2, 3];

export function RestrictedSettingsSheet({ isVisible, onClose }) {
  const { t } = useTranslation('bubble');
  const { bubbleModule } = useServices();
  function openAppInfo() {
    onClose();
    bubbleModule.openAppInfo();
  }
  return (
    <BottomSheet isVisible={isVisible} title={t('restricted.title')} onClose={onClose}>
      <Text color="textSecondary">{t('restricted.message')}</Text>
      {STEP_NUMBERS.map((stepNumber) => (
        <View key={stepNumber} style={styles.step}>
          <Text variant="bodyBold" color="primary">
            {stepNumber}
          </Text>
          <Text style={styles.instruction}>{t(`restricted.step${stepNumber}`)}</Text>
        </View>
      ))}
      <Button label={t('restricted.action')} onPress={openAppInfo} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  instruction: { flex: 1 },
});
