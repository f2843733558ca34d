import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../components/common/Screen.js';
import { PermissionRow } from '../components/settings/PermissionRow.js';
import { ListGroup } from '../design/ListGroup.js';
import { SectionLabel } from '../design/SectionLabel.js';
import { SwitchRow } from '../design/SwitchRow.js';
import { Text } from '../design/Text.js';
import { useServices } from '../hooks/useServices.js';
import { CONSENT_FEATURES } from '../services/privacy/getOnlineAccess.js';
import { selectAvailablePermissionNames } from '../store/permissions/permissionsSlice.js';
import { selectSettings } from '../store/settings/selectors.js';
import { setConsent } from '../store/settings/settingsSlice.js';

export function PermissionsScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { consents, enginePref } = useSelector(selectSettings);
  const { bubbleModule } = useServices();
  const consentFeatures = CONSENT_FEATURES.filter((name) => name !== 'bubble' || bubbleModule);
  const permissionNames = useSelector(selectAvailablePermissionNames);
  return (
    <Screen title={t('permissions.title')}>
      <ListGroup>
        {permissionNames.map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListGroup>
      <SectionLabel>{t('consents.title')}</SectionLabel>
      <Text variant="secondary">{t(`consents.hints.${enginePref}`)}</Text>
      <ListGroup>
        {consentFeatures.map((feature) => (
          <SwitchRow
            key={feature}
            title={t(`consents.${feature}.title`)}
            description={t(`consents.${feature}.description`)}
            value={consents[feature]}
            onValueChange={(isGranted) => dispatch(setConsent({ feature, isGranted }))}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
