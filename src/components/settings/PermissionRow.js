import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { Icon } from '../../design/Icon.js';
import { IconTile } from '../../design/IconTile.js';
import { ListRow } from '../../design/ListRow.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { usePermission } from '../../hooks/usePermission.js';
import { ScreenReadingDisclosureSheet } from '../bubble/ScreenReadingDisclosureSheet.js';
import { PERMISSION_ICONS } from '../common/permissionIcons.js';

const ACTION_KEYS = {
  granted: 'settings:permissions.change',
  denied: 'openSettings',
  undetermined: 'settings:permissions.allow',
};

/** Explains the permission `name`, shows its live state and requests it. */
export function PermissionRow({ name }) {
  const { t } = useTranslation();
  const { status, isGranted, requestAccess } = usePermission(name);
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
  const needsDisclosure = useSelector(
    (state) => name === 'screenReading' && !state.settings.hasAcceptedScreenReading,
  );
  const title = t(`permissions.${name}.title`);
  return (
    <View role="group" aria-label={title}>
      <ListRow
        title={title}
        description={t(`permissions.${name}.reason`)}
        leading={<IconTile icon={PERMISSION_ICONS[name]} size={40} />}
        style={styles.summary}
      />
      <View style={styles.footer}>
        <View aria-live="polite" style={styles.status}>
          <Icon
            name={isGranted ? 'checkmark-circle' : 'ellipse-outline'}
            size={20}
            color={isGranted ? 'primary' : 'outline'}
          />
          <Text variant="secondaryBold" color={isGranted ? 'primary' : 'textSecondary'}>
            {t(isGranted ? 'settings:permissions.granted' : 'settings:permissions.notGranted')}
          </Text>
        </View>
        <Button
          variant={isGranted ? 'text' : 'secondary'}
          label={t(ACTION_KEYS[status])}
          onPress={
            needsDisclosure && !isGranted ? () => setIsDisclosureVisible(true) : requestAccess
          }
          style={styles.action}
        />
      </View>
      <ScreenReadingDisclosureSheet
        isVisible={isDisclosureVisible}
        onAccept={requestAccess}
        onClose={() => setIsDisclosureVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  action: { maxWidth: '100%' },
});
