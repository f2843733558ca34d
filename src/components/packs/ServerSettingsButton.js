import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design/Button.js';

export function ServerSettingsButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('errorActions.openServers')}
      onPress={() => navigation.navigate('Servers')}
      {...props}
    />
  );
}
