import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design/IconButton.js';
import { MAX_ZOOM } from '../../services/camera/zoomTransform.js';

/** Header buttons for PhotoViewer. Over the photo they would cover its text. */
export function PhotoViewButtons({
  hasTranslation,
  isOriginalVisible,
  zoom,
  onToggleOriginal,
  onStepZoom,
}) {
  const { t } = useTranslation('camera');
  const canZoomIn = zoom < MAX_ZOOM;
  return (
    <>
      {hasTranslation && (
        <IconButton
          icon={isOriginalVisible ? 'eye' : 'eye-outline'}
          variant={isOriginalVisible ? 'primary' : 'plain'}
          label={t('showOriginal')}
          role="switch"
          aria-checked={isOriginalVisible}
          onPress={onToggleOriginal}
        />
      )}
      <IconButton
        icon={canZoomIn ? 'expand-outline' : 'contract-outline'}
        label={t(canZoomIn ? 'zoomIn' : 'zoomOut')}
        onPress={onStepZoom}
      />
    </>
  );
}
