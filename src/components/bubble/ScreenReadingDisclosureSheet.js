import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../design/BottomSheet.js';
import { Button } from '../../design/Button.js';
import { IconTile } from '../../design/IconTile.js';
import { ListRow } from '../../design/ListRow.js';
import { Text } from '../../design/Text.js';
import { updateSettings } from '../../store/settings/settingsSlice.js';

const STATEMENT_ICONS = {
  tap: 'hand-left-outline',
  passwords: 'lock-closed-outline',
  storage: 'eye-off-outline',
  network: 'phone-portrait-outline',
};

/** The prominent disclosure that precedes screen reading. Agreeing stores the consent, then calls `onAccept`. */
export function ScreenReadingDisclosureSheet({ isVisible, onAccept, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  function acceptDisclosure() {
    dispatch(updateSettings({ hasAcceptedScreenReading: true }));
    onClose();
    onAccept();
  }
  return (
    <BottomSheet isVisible={isVisible} title={t('bubble:disclosure.title')} onClose={onClose}>
      <Text color="textSecondary">{t('bubble:disclosure.message')}</Text>
      {Object.entries(STATEMENT_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} size={40} />}
          title={t(`bubble:disclosure.${name}.title`)}
          description={t(`bubble:disclosure.${name}.message`)}
          style={styles.statement}
        />
      ))}
      <Button label={t('bubble:disclosure.accept')} onPress={acceptDisclosure} />
      <Button label={t('consent.decline')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  statement: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 2, alignItems: 'flex-start' },
});
