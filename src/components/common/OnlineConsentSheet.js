import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../design/BottomSheet.js';
import { Button } from '../../design/Button.js';
import { Text } from '../../design/Text.js';
import { setConsent } from '../../store/settings/settingsSlice.js';

/**
 * Asks before `feature` goes online. Both "once" and "always" call `onAllow`, and "always" stores
 * the consent first. `onClose` is called only when the user declines. `children` precede the choices.
 */
export function OnlineConsentSheet({ feature, message, onAllow, onClose, children, ...props }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const grantPermanentConsent = () => {
    dispatch(setConsent({ feature, isGranted: true }));
    onAllow();
  };
  return (
    <BottomSheet onClose={onClose} {...props}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button label={t('consent.once')} variant="secondary" onPress={() => onAllow()} />
      <Button label={t('consent.always')} variant="secondary" onPress={grantPermanentConsent} />
      <Button label={t('consent.decline')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
