import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveCamera } from '../components/camera/LiveCamera.js';
import { PermissionCard } from '../components/common/PermissionCard.js';
import { Screen } from '../components/common/Screen.js';
import { Button } from '../design/Button.js';
import { useCameraActions } from '../hooks/camera/useCameraActions.js';
import { useIsScreenActive } from '../hooks/useIsScreenActive.js';
import { usePermission } from '../hooks/usePermission.js';

export function CameraScreen() {
  const { t } = useTranslation();
  const { isGranted } = usePermission('camera');
  const isActive = useIsScreenActive();
  // The system picker sends the app to the background, so its state is held above the session.
  const actions = useCameraActions();
  const [sessionIndex, setSessionIndex] = useState(0);

  if (!isGranted) {
    return (
      <Screen title={t('tabs.Camera')}>
        <PermissionCard name="camera">
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('camera:choosePhoto')}
            isLoading={actions.isImporting}
            isDisabled={actions.isImporting}
            onPress={actions.openGallery}
          />
        </PermissionCard>
      </Screen>
    );
  }
  return (
    <Screen layout="fullBleed">
      {isActive && (
        <LiveCamera
          key={sessionIndex}
          actions={actions}
          onRestart={() => setSessionIndex(sessionIndex + 1)}
        />
      )}
    </Screen>
  );
}
