import { sumBy } from 'es-toolkit/math';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../design/BottomSheet.js';
import { Button } from '../../design/Button.js';
import { Text } from '../../design/Text.js';
import { formatLanguageList } from '../../i18n/languageNames.js';
import { selectPack } from '../../store/packs/selectors.js';
import { cancelPackDownload, downloadPack, refreshPackCatalog } from '../../store/packs/thunks.js';
import { formatBytes } from '../../utils/formatBytes.js';

/**
 * Asks about those of `languageCodes` that wait for Wi-Fi. Closing it without an answer cancels
 * the downloads that have not begun.
 */
export function MeteredDownloadSheet({ languageCodes, onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const packs = useSelector(
    (state) =>
      languageCodes
        .map((languageCode) => selectPack(state, languageCode))
        .filter((pack) => pack?.failure?.reason === 'waitingForWifi'),
    shallowEqual,
  );
  const isSizeKnown = packs.every((pack) => pack.sizeBytes > 0);
  useEffect(() => {
    if (!isSizeKnown) dispatch(refreshPackCatalog());
  }, [dispatch, isSizeKnown]);
  if (packs.length === 0) return null;

  const waitingCodes = packs.map((pack) => pack.languageCode);
  const remainingBytes = sumBy(packs, (pack) => pack.sizeBytes - pack.receivedBytes);

  function allowDownloads() {
    for (const code of waitingCodes) dispatch(downloadPack(code, { isMeteredAllowed: true }));
    onClose();
  }

  function dismissQuestion() {
    const unstartedPacks = packs.filter((pack) => pack.receivedBytes === 0);
    // These downloads have no files, so a storage error loses nothing.
    Promise.allSettled(
      unstartedPacks.map((pack) => dispatch(cancelPackDownload(pack.languageCode))),
    );
    onClose();
  }

  return (
    <BottomSheet isVisible title={t('packs:metered.title')} onClose={dismissQuestion}>
      <Text color="textSecondary">
        {t(isSizeKnown ? 'packs:metered.messageWithSize' : 'packs:metered.message', {
          language: formatLanguageList(waitingCodes, t),
          size: formatBytes(remainingBytes, i18n.language),
        })}
      </Text>
      <Button label={t('packs:metered.confirm')} onPress={allowDownloads} />
      <Button label={t('packs:metered.wait')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
