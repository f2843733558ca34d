import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { Icon } from '../../design/Icon.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { usePermission } from '../../hooks/usePermission.js';
import { RestrictedSettingsSheet } from './RestrictedSettingsSheet.js';
import { ScreenReadingDisclosureSheet } from './ScreenReadingDisclosureSheet.js';

function SetupStep({ permissionName, isDone, actionLabel, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const step = t(`permissions.${permissionName}.title`);
  return (
    <View style={[styles.step, !isNarrow && styles.row]}>
      <View style={[styles.row, styles.summary, !isNarrow && styles.fill]}>
        {isDone ? (
          <View accessible role="img" aria-label={t('bubble:card.stepDone', { step })}>
            <Icon name="checkmark-circle" color="primary" />
          </View>
        ) : (
          <Icon name="ellipse-outline" color="textSecondary" />
        )}
        <Text style={styles.fill}>{step}</Text>
      </View>
      {!isDone && (
        <Button
          variant="text"
          label={actionLabel}
          accessibilityLabel={t('bubble:card.stepAction', { action: actionLabel, step })}
          onPress={onPress}
          style={isNarrow ? styles.stackedAction : styles.action}
        />
      )}
    </View>
  );
}

/** The two permissions that the bubble needs, each with the action that grants it. */
export function BubbleSetupSteps({ wasJustEnabled }) {
  const { t } = useTranslation();
  const overlay = usePermission('overlay');
  const screenReading = usePermission('screenReading');
  const hasAccepted = useSelector((state) => state.settings.hasAcceptedScreenReading);
  const isOnlyDisclosureMissing = overlay.isGranted && screenReading.isGranted;
  const [openSheet, setOpenSheet] = useState(
    wasJustEnabled && isOnlyDisclosureMissing ? 'disclosure' : null,
  );
  // Android offers "Allow restricted settings" only after it has refused an attempt.
  const [attemptedPermission, setAttemptedPermission] = useState(null);
  const permissions = { overlay, screenReading };

  function requestPermission(name) {
    if (permissions[name].isGranted) return;
    setAttemptedPermission(name);
    permissions[name].requestAccess();
  }

  return (
    <View style={styles.steps}>
      <SetupStep
        permissionName="overlay"
        isDone={overlay.isGranted}
        actionLabel={t('openSettings')}
        onPress={() => requestPermission('overlay')}
      />
      <SetupStep
        permissionName="screenReading"
        isDone={screenReading.isGranted && hasAccepted}
        actionLabel={t(screenReading.isGranted ? 'bubble:card.review' : 'openSettings')}
        onPress={() =>
          hasAccepted ? requestPermission('screenReading') : setOpenSheet('disclosure')
        }
      />
      {permissions[attemptedPermission]?.isGranted === false && (
        <Button
          variant="text"
          label={t('bubble:restricted.link')}
          onPress={() => setOpenSheet('restricted')}
        />
      )}
      <ScreenReadingDisclosureSheet
        isVisible={openSheet === 'disclosure'}
        onAccept={() => requestPermission('screenReading')}
        onClose={() => setOpenSheet(null)}
      />
      <RestrictedSettingsSheet
        isVisible={openSheet === 'restricted'}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  step: { justifyContent: 'center', minHeight: 48, paddingLeft: SPACING.sm },
  summary: { gap: SPACING.md },
  fill: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginLeft: 28 },
  action: { maxWidth: '50%' },
});
