import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../design/RadioGroup.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSetting.js';
import { ENGINE_PREFERENCES } from '../../services/settings/settingsSchema.js';

export function EnginePreferenceGroup() {
  const { t } = useTranslation('settings');
  const context = useServices().bubbleModule ? undefined : 'withoutBubble';
  const options = ENGINE_PREFERENCES.map((value) => ({
    value,
    title: t(`engine.${value}.title`),
    description: t(`engine.${value}.description`, { context }),
  }));
  return (
    <RadioGroup label={t('sections.translation')} options={options} {...useSetting('enginePref')} />
  );
}
