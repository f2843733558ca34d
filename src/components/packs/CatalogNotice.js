import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { NoticeCard } from '../../design/NoticeCard.js';
import { Spinner } from '../../design/Spinner.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { selectIsConnected } from '../../store/device/deviceSlice.js';
import { selectCatalogEntries } from '../../store/packs/selectors.js';
import { refreshPackCatalog } from '../../store/packs/thunks.js';
import { selectServers } from '../../store/settings/selectors.js';
import { NetworkSettingsButton } from '../common/NetworkSettingsButton.js';
import { describeFailure } from './describePack.js';
import { ServerSettingsButton } from './ServerSettingsButton.js';

/** Explains why the list of available packs is missing or may be outdated. Otherwise empty. */
export function CatalogNotice({ style }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const { packsUrl } = useSelector(selectServers);
  const entries = useSelector(selectCatalogEntries);
  const failure = useSelector((state) => state.packs.catalog.failure);

  if (!packsUrl) {
    return (
      <NoticeCard
        icon="server-outline"
        title={t('packs:failures.serverNotConfigured')}
        message={t('packs:hints.serverNotConfigured')}
        style={style}
      >
        <ServerSettingsButton variant="primary" />
      </NoticeCard>
    );
  }
  if (!isConnected) {
    return (
      <NoticeCard
        icon="cloud-offline-outline"
        title={t('packs:catalog.offline')}
        message={t(entries ? 'packs:catalog.offlineCachedHint' : 'packs:catalog.offlineHint')}
        style={style}
      >
        <NetworkSettingsButton variant="secondary" />
      </NoticeCard>
    );
  }
  if (failure || entries?.length === 0) {
    const { title, hint } = failure
      ? describeFailure({ failure }, { t, i18n, isConnected })
      : { title: t('packs:catalog.empty') };
    return (
      <NoticeCard icon="server-outline" title={title} message={hint} style={style}>
        <View style={styles.actions}>
          <Button
            label={t('retry')}
            onPress={() => dispatch(refreshPackCatalog())}
            style={styles.action}
          />
          <ServerSettingsButton style={styles.action} />
        </View>
      </NoticeCard>
    );
  }
  if (entries) return null;
  return (
    <Card style={[styles.loading, style]}>
      <Spinner size="large" />
      <Text variant="secondary">{t('packs:catalog.loading')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  loading: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
});
