import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** Asks before an action. Confirming calls `onConfirm` and then `onClose`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  ...props
}) {
  const { t } = useTranslation();
  const confirmAction = () => {
    onConfirm();
    onClose();
  };
  return (
    <BottomSheet onClose={onClose} {...props}>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmAction}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
