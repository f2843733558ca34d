import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen.js';
import { ServerCard } from '../components/settings/ServerCard.js';
import { Button } from '../design/Button.js';
import { ConfirmSheet } from '../design/ConfirmSheet.js';
import { useSnackbar } from '../design/Snackbar.js';
import { Text } from '../design/Text.js';
import { TextField } from '../design/TextField.js';
import { useServersController } from './useServersController.js';

export function ServersScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const showSnackbar = useSnackbar();
  const controller = useServersController();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(controller.hasChanges, ({ data }) => setBlockedAction(data.action));

  const saveServers = () =>
    showSnackbar({ message: t(controller.saveDraft() ? 'servers.saved' : 'servers.notSaved') });

  return (
    <Screen
      title={t('servers.title')}
      actions={
        <Button
          variant="text"
          label={t('common:save')}
          isDisabled={!controller.hasChanges}
          onPress={saveServers}
        />
      }
    >
      <Text variant="secondary">{t('servers.introduction')}</Text>
      <ServerCard {...controller.getCardProps('translateUrl')}>
        <TextField
          secureTextEntry
          label={t('servers.apiKey')}
          helperText={t('servers.apiKeyHint')}
          value={controller.apiKey}
          onChangeText={controller.changeApiKey}
          autoCapitalize="none"
          autoComplete="off"
        />
      </ServerCard>
      <ServerCard {...controller.getCardProps('dictionaryUrl')} />
      <ServerCard {...controller.getCardProps('packsUrl')} />
      <ConfirmSheet
        isDestructive
        isVisible={blockedAction !== null}
        title={t('servers.discardTitle')}
        message={t('servers.discardMessage')}
        confirmLabel={t('servers.discard')}
        cancelLabel={t('servers.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
