import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen.js';
import { Button } from '../design/Button.js';
import { Card } from '../design/Card.js';
import { ConfirmSheet } from '../design/ConfirmSheet.js';
import { EmptyState } from '../design/EmptyState.js';
import { IconButton } from '../design/IconButton.js';
import { useSnackbar } from '../design/Snackbar.js';
import { Spinner } from '../design/Spinner.js';
import { Text } from '../design/Text.js';
import { useServices } from '../hooks/useServices.js';
import { useSetting } from '../hooks/useSetting.js';
import { formatCrashReport } from '../services/crashReports/createCrashReport.js';

function EmptyLog() {
  const { t } = useTranslation('settings');
  const { value: isEnabled, onValueChange } = useSetting('crashReports');
  return (
    <EmptyState
      icon="bug-outline"
      title={t('crashLog.empty')}
      message={t(isEnabled ? 'crashLog.enabledHint' : 'crashLog.disabledHint')}
    >
      {!isEnabled && <Button label={t('crashLog.enable')} onPress={() => onValueChange(true)} />}
    </EmptyState>
  );
}

export function CrashLogScreen() {
  const { t, i18n } = useTranslation('settings');
  const { crashLog, sharing } = useServices();
  const showSnackbar = useSnackbar();
  const [{ reports, isUnreadable }, setLog] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    crashLog.listReports().then(
      (storedReports) => setLog({ reports: storedReports }),
      () => setLog({ isUnreadable: true }),
    );
  }, [crashLog]);

  const shareLog = () =>
    sharing
      .shareText(reports.map(formatCrashReport).join('\n\n'))
      .catch(() => showSnackbar({ message: t('common:shareFailed') }));

  async function deleteLog() {
    try {
      await crashLog.deleteReports();
      setLog({ reports: [] });
      showSnackbar({ message: t('crashLog.deleted') });
    } catch {
      showSnackbar({ message: t('crashLog.deleteFailed') });
    }
  }

  return (
    <Screen
      title={t('crashLog.title')}
      actions={
        reports?.length > 0 && (
          <>
            <IconButton icon="share-outline" label={t('common:share')} onPress={shareLog} />
            <IconButton
              icon="trash-outline"
              label={t('crashLog.delete')}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )
      }
    >
      {!reports && !isUnreadable && <Spinner label={t('common:loading')} />}
      {isUnreadable && (
        <EmptyState icon="alert-circle-outline" title={t('crashLog.unreadable')}>
          <Button label={t('crashLog.delete')} onPress={() => setIsConfirming(true)} />
        </EmptyState>
      )}
      {reports?.length === 0 && <EmptyLog />}
      {reports?.map((report, reportIndex) => (
        <Card key={reportIndex}>
          <Text variant="caption">
            {new Date(report.createdAt).toLocaleString(i18n.language)} · {report.appVersion}
          </Text>
          <Text variant="heading">{[report.errorName, report.errorCode].join(' ').trim()}</Text>
          <Text selectable variant="secondary">
            {report.frames.join('\n')}
          </Text>
        </Card>
      ))}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('crashLog.confirmTitle')}
        message={t('crashLog.confirmMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={deleteLog}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
