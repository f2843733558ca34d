import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../design/RadioGroup.js';
import { useSetting } from '../../hooks/useSetting.js';
import { ENGINE_PREFERENCES } from '../../services/settings/settingsSchema.js';

export function EnginePreferenceGroup() {
  const { t } = useTranslation('settings');
  const options = ENGINE_PREFERENCES.map((value) => ({
    value,
    title: t(`engine.${value}.title`),
    description: t(`engine.${value}.description`),
  }));
  return (
    <RadioGroup label={t('sections.translation')} options={options} {...useSetting('enginePref')} />
  );
}
