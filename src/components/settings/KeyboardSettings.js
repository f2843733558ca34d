import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../design/ListGroup.js';
import { SwitchRow } from '../../design/SwitchRow.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useSetting } from '../../hooks/useSetting.js';
import { PermissionRow } from './PermissionRow.js';

export function KeyboardSettings(props) {
  const { t } = useTranslation('settings');
  const { isGranted } = usePermission('keyboard');
  const isDeviceOnly = useSetting('enginePref').value === 'deviceOnly';
  return (
    <ListGroup {...props}>
      {!isGranted && <PermissionRow name="keyboard" />}
      <SwitchRow
        label={t('keyboardOnline.title')}
        title={t('keyboardOnline.title')}
        description={t(isDeviceOnly ? 'keyboardOnline.overridden' : 'keyboardOnline.description')}
        {...useSetting('keyboardOnline')}
      />
      <SwitchRow
        label={t('keyboardHistory.title')}
        title={t('keyboardHistory.title')}
        description={t('keyboardHistory.description')}
        {...useSetting('isKeyboardHistoryEnabled')}
      />
    </ListGroup>
  );
}
