import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/Card.js';
import { Icon } from '../../design/Icon.js';
import { IconTile } from '../../design/IconTile.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';

const ICONS = { languages: 'language', bubble: 'scan', keyboard: 'keypad', travel: 'camera' };

/** A decorative before-and-after sample of the feature that `stepName` introduces. */
export function StepIllustration({ stepName }) {
  const { t } = useTranslation('onboarding');
  if (!ICONS[stepName]) return null;
  const renderSample = (key, variant) => (
    <Card style={styles.sample}>
      <Text variant={variant} maxFontSizeMultiplier={1}>
        {t(`${stepName}.${key}`)}
      </Text>
    </Card>
  );
  return (
    <Card aria-hidden variant="accent" style={styles.frame}>
      {renderSample('sampleSource', 'body')}
      <Icon name="arrow-down" color="primary" style={styles.arrow} />
      {renderSample('sampleResult', 'bodyBold')}
      <View style={styles.badge}>
        <IconTile
          isRound
          icon={ICONS[stepName]}
          size={56}
          color="onPrimary"
          backgroundColor="primary"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxHeight: 280,
    paddingHorizontal: '6%',
    paddingBottom: SPACING.xxl,
    borderRadius: RADIUS.sheet,
  },
  sample: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10 },
  arrow: { marginLeft: SPACING.xl },
  badge: {
    position: 'absolute',
    right: SPACING.md,
    bottom: -SPACING.md,
    borderRadius: RADIUS.pill,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.25)',
  },
});
