import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { Card } from '../design/Card.js';
import { IconTile } from '../design/IconTile.js';
import { ListGroup } from '../design/ListGroup.js';
import { ListRow } from '../design/ListRow.js';
import { Text } from '../design/Text.js';
import { SPACING } from '../design/tokens.js';
import { useServices } from '../hooks/useServices.js';

const TOPICS = [
  { name: 'storage', icon: 'phone-portrait-outline' },
  { name: 'online', icon: 'cloud-outline' },
  { name: 'bubble', icon: 'scan-outline', requiredService: 'bubbleModule' },
  { name: 'keyboard', icon: 'keypad-outline', requiredService: 'keyboardModule' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'speech', icon: 'mic-outline' },
  { name: 'crashReports', icon: 'bug-outline' },
];

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const topics = TOPICS.filter(
    ({ requiredService }) => !requiredService || services[requiredService],
  );
  return (
    <Screen title={t('privacy.title')}>
      <Card variant="accent" style={styles.summary}>
        <Text variant="subtitle">{t('privacy.headline')}</Text>
        <Text>{t('privacy.summary')}</Text>
      </Card>
      <ListGroup>
        {topics.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`privacy.${name}.title`)}
            description={t(`privacy.${name}.text`)}
            leading={<IconTile icon={icon} size={40} />}
            style={styles.topic}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  topic: { alignItems: 'flex-start', paddingVertical: SPACING.lg },
});
