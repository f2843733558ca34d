import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../design/ListGroup.js';
import { SectionLabel } from '../../design/SectionLabel.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { LanguagePairControl } from '../language/LanguagePairControl.js';
import { EnginePreferenceGroup } from '../settings/EnginePreferenceGroup.js';
import { PermissionRow } from '../settings/PermissionRow.js';
import { PackOffer } from './PackOffer.js';
import { StepIllustration } from './StepIllustration.js';

export function OnboardingStep({ name, permissionNames }) {
  const { t } = useTranslation('onboarding');
  const { bubbleModule } = useServices();
  const textKey = name === 'languages' && !bubbleModule ? 'languagesWithoutBubble' : name;
  const { hasLargeText, isNarrow, isShortLandscape } = useWindowLayout();
  // The illustration would move the step's controls out of view.
  const isCompact = isShortLandscape || (permissionNames.length > 0 ? isNarrow : hasLargeText);
  return (
    <>
      {!isCompact && <StepIllustration stepName={name} />}
      <Text role="heading" variant="display" style={styles.title}>
        {t(`${textKey}.title`)}
      </Text>
      <Text color="textSecondary">{t(`${textKey}.text`)}</Text>
      {name === 'languages' && (
        <>
          <SectionLabel style={styles.languagesLabel}>{t('languages.label')}</SectionLabel>
          <LanguagePairControl feature="text" />
        </>
      )}
      {name === 'offline' && (
        <>
          <EnginePreferenceGroup />
          <PackOffer />
        </>
      )}
      {permissionNames.length > 0 && (
        <ListGroup>
          {permissionNames.map((permissionName) => (
            <PermissionRow key={permissionName} name={permissionName} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
  languagesLabel: { marginTop: 'auto' },
});
