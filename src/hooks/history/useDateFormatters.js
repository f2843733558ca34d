import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters } from '../../i18n/createDateFormatters.js';
import { useServices } from '../useServices.js';

export function useDateFormatters() {
  const { language } = useTranslation().i18n;
  const { device } = useServices();
  return useMemo(
    () => createDateFormatters({ language, localeTags: device.getLocaleTags() }),
    [device, language],
  );
}
