import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { ConfirmSheet } from '../../design/ConfirmSheet.js';
import { NoticeCard } from '../../design/NoticeCard.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { selectHasArchive } from '../../store/history/databaseSlice.js';

/** Offers to restore or delete the database that "Start a new history" kept. */
export function ArchiveNotice({ style }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useSnackbar();
  const hasArchive = useSelector(selectHasArchive);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasArchive) return null;

  const createReporter = (key) => () => showSnackbar({ message: t(key) });
  const restoreArchives = () =>
    database
      .restoreArchives()
      .then(createReporter('history:archive.restored'), createReporter('history:archive.failed'));
  return (
    <NoticeCard
      icon="archive-outline"
      title={t('history:archive.title')}
      message={t('history:archive.message')}
      style={style}
    >
      <Button variant="secondary" label={t('history:archive.restore')} onPress={restoreArchives} />
      <Button
        variant="text"
        label={t('history:archive.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('history:archive.delete')}
        message={t('history:archive.deleteMessage')}
        confirmLabel={t('delete')}
        onConfirm={() => database.deleteArchives().catch(createReporter('history:deleteFailed'))}
        onClose={() => setIsConfirming(false)}
      />
    </NoticeCard>
  );
}
