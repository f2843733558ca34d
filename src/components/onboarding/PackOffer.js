import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLanguage, PIVOT_LANGUAGE } from '../../data/languages.js';
import { Button } from '../../design/Button.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { useLanguagePair } from '../../hooks/useLanguagePair.js';
import { PackDownloadPanel } from '../packs/PackDownloadPanel.js';

/** Offers the packs of the chosen languages, and the full list. */
export function PackOffer() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const [pair] = useLanguagePair('text');
  const languageCodes = Object.values(pair).filter(
    (code) => code !== PIVOT_LANGUAGE && getLanguage(code)?.offlineAvailable,
  );
  return (
    <>
      <SectionLabel>{t('settings:packs.title')}</SectionLabel>
      {languageCodes.map((languageCode) => (
        <PackDownloadPanel key={languageCode} languageCode={languageCode} />
      ))}
      <Button
        variant="secondary"
        icon="albums-outline"
        label={t('offline.browsePacks')}
        onPress={() => navigation.navigate('Packs')}
      />
    </>
  );
}
