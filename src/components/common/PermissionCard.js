import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { EmptyState } from '../../design/EmptyState.js';
import { SPACING } from '../../design/tokens.js';
import { usePermission } from '../../hooks/usePermission.js';
import { PERMISSION_ICONS } from './permissionIcons.js';

/** Explains the camera or microphone permission and requests it. `children` are further actions. */
export function PermissionCard({ name, children }) {
  const { t } = useTranslation();
  const { status, requestAccess } = usePermission(name);
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={PERMISSION_ICONS[name]}
        title={t(`permissions.required.${name}`)}
        message={t(`permissions.${name}.reason`)}
        style={styles.explanation}
      />
      <Button
        label={status === 'undetermined' ? t(`permissions.allow.${name}`) : t('openSettings')}
        onPress={requestAccess}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginVertical: 'auto' },
  explanation: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
});
