import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design/Icon.js';
import { MIN_TOUCH_SIZE } from '../../design/tokens.js';

const ICONS = {
  ready: { name: 'checkmark-circle', color: 'primary' },
  onlineOnly: { name: 'cloud-outline', color: 'outline', size: 20 },
};

/** Takes the place of a button in a row that has no action. `status` is ready or onlineOnly. */
export function PackStatusIcon({ status, language }) {
  const { t } = useTranslation();
  const label = t(`packs:status.${status}`, { language });
  return (
    <View accessible role="img" aria-label={label} style={styles.slot}>
      <Icon {...ICONS[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
