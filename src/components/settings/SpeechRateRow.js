import { useTranslation } from 'react-i18next';
import { SPEECH_RATE_RANGE } from '../../data/limits.js';
import { useSetting } from '../../hooks/useSetting.js';
import { formatSpeechRate } from '../../utils/formatSpeechRate.js';
import { SpeakButton } from '../speech/SpeakButton.js';
import { SliderRow } from './SliderRow.js';

export function SpeechRateRow() {
  const { t, i18n } = useTranslation('settings');
  const setting = useSetting('speechRate');
  return (
    <SliderRow
      label={t('speechRate')}
      range={SPEECH_RATE_RANGE}
      valueText={formatSpeechRate(setting.value, i18n.language)}
      preview={
        <SpeakButton
          text={t('speechSample')}
          languageCode={i18n.language}
          variant="secondary"
          tooltipSide="left"
        />
      }
      {...setting}
    />
  );
}
