import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../../design/Snackbar.js';
import { pickPhoto, saveOverlayText } from '../../store/camera/thunks.js';

/** The actions that the live view and the photo screen share. */
export function useCameraActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isImporting, setIsImporting] = useState(false);

  async function openGallery() {
    setIsImporting(true);
    try {
      const image = await dispatch(pickPhoto());
      if (image) navigation.navigate('Photo', { image, origin: 'gallery' });
    } catch {
      showSnackbar({
        message: t('camera:importFailed'),
        actionLabel: t('camera:gallery'),
        onAction: openGallery,
      });
    }
    setIsImporting(false);
  }

  const saveText = (overlay, origin) =>
    dispatch(saveOverlayText(overlay, origin)).then(
      () => showSnackbar({ message: t('savedToHistory') }),
      () => showSnackbar({ message: t('saveFailed') }),
    );

  return { openGallery, isImporting, saveText };
}
