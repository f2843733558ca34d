import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { Text } from '../../design/Text.js';
import { TextField } from '../../design/TextField.js';
import { SPACING } from '../../design/tokens.js';
import { useAnnouncement } from '../../design/useAnnouncement.js';

function describeTestResult(urlKey, { count, failureReason }, t) {
  if (!failureReason) return t(`servers.${urlKey}.success`, { count });
  return t([
    `servers.failures.${failureReason}`,
    `packs:failures.${failureReason}`,
    'servers.failures.invalidResponse',
  ]);
}

/** One server's address with its connection test. `children` are further fields. */
export function ServerCard({
  urlKey,
  address,
  defaultUrl,
  errorCode,
  connectionTest,
  onChangeAddress,
  onTest,
  children,
}) {
  const { t } = useTranslation('settings');
  const title = t(`servers.${urlKey}.title`);
  const testMessage =
    connectionTest && !connectionTest.isPending
      ? describeTestResult(urlKey, connectionTest, t)
      : null;
  useAnnouncement(testMessage);
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <TextField
        label={t('servers.address')}
        placeholder={defaultUrl || t('servers.notSet')}
        helperText={t(`servers.${urlKey}.hint`)}
        errorText={errorCode && t(`servers.errors.${errorCode}`)}
        value={address}
        onChangeText={onChangeAddress}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {children}
      <Button
        variant="secondary"
        label={t('servers.test')}
        isLoading={connectionTest?.isPending}
        onPress={onTest}
      />
      {testMessage && (
        <Text
          role="status"
          variant="secondaryBold"
          color={connectionTest.failureReason ? 'error' : 'primary'}
        >
          {testMessage}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
