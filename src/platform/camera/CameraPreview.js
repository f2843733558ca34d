import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// An iOS preset. Android takes its nearest 4:3 size, for the preview and the picture alike.
const PICTURE_SIZE = '1920x1080';

// `skipProcessing` and `exif` would leave the pixels unrotated.
const PICTURE_OPTIONS = { quality: 0.85, shutterSound: false };

/** Fills its parent, cropped about the centre. `ref` receives `captureFrame()`, valid after `onReady`. */
export function CameraPreview({ ref, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => {
    let lastCapture = Promise.resolve();
    async function takePicture() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync(PICTURE_OPTIONS);
      return { uri, width, height };
    }
    // iOS rejects a capture while another is in progress, as when Freeze interrupts the live view.
    return { captureFrame: () => (lastCapture = lastCapture.then(takePicture, takePicture)) };
  }, []);
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      animateShutter={false}
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
