import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design/IconButton.js';

export function SettingsButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
      {...props}
    />
  );
}
