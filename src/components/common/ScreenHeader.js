import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../design/IconButton.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { SettingsButton } from './SettingsButton.js';

export function ScreenHeader({ title, actions, isTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <Text
        role="heading"
        variant={isTab ? 'title' : 'subtitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        style={[styles.title, isTab && styles.tabTitle]}
      >
        {title}
      </Text>
      {actions}
      {isTab && <SettingsButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1 },
  tabTitle: { paddingLeft: SPACING.md },
});
