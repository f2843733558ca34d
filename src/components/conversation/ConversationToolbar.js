import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPEECH_RATE_RANGE } from '../../data/limits.js';
import { Icon } from '../../design/Icon.js';
import { IconButton } from '../../design/IconButton.js';
import { Slider } from '../../design/Slider.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useSetting } from '../../hooks/useSetting.js';
import { formatSpeechRate } from '../../utils/formatSpeechRate.js';
import { SettingsButton } from '../common/SettingsButton.js';

export function ConversationToolbar({ hasTurns, onStartNew, style }) {
  const { t, i18n } = useTranslation();
  const speechRate = useSetting('speechRate');
  const rateText = formatSpeechRate(speechRate.value, i18n.language);
  return (
    <View style={[styles.toolbar, style]}>
      <Icon name="speedometer-outline" />
      <Slider
        label={t('conversation:speechRate')}
        range={SPEECH_RATE_RANGE}
        valueText={rateText}
        {...speechRate}
        style={styles.slider}
      />
      <Text aria-hidden variant="bodyBold" maxFontSizeMultiplier={1.2}>
        {rateText}
      </Text>
      <IconButton
        icon="add"
        variant="secondary"
        label={t('conversation:startNew')}
        isDisabled={!hasTurns}
        onPress={onStartNew}
      />
      <SettingsButton variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
});
