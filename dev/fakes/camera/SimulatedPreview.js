import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { SceneCanvas } from '../../simulator/camera/SceneCanvas.js';
import { useControl } from '../../simulator/useSimulator.js';
import { copyToCanvas } from './canvas.js';
import { renderScene } from './scenes/renderScene.js';
import { CAMERA_SCENE_IDS } from './scenes/scenes.js';

export const WEBCAM_SOURCE = 'webcam';
export const UNAVAILABLE_SOURCE = 'unavailable';

export const useCameraSource = () => useControl('cameraScene', CAMERA_SCENE_IDS[0]);

async function startWebcam(video, signal) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1920 } },
  });
  const stopStream = () => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stopStream();
  signal.addEventListener('abort', stopStream);
  video.srcObject = stream;
  return video.play();
}

/** Shows the scene or the webcam that the simulator's controls select. */
export function SimulatedPreview({ ref, imageStore, isTorchOn, onReady, onError }) {
  const [source] = useCameraSource();
  const videoRef = useRef(null);
  const reportStart = useEffectEvent((isStarted) => (isStarted ? onReady() : onError()));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const startup =
      source === WEBCAM_SOURCE ? startWebcam(videoRef.current, signal) : Promise.resolve();
    startup
      .then(
        () => source !== UNAVAILABLE_SOURCE,
        () => false,
      )
      .then((isStarted) => signal.aborted || reportStart(isStarted));
    return () => controller.abort();
  }, [source]);

  useImperativeHandle(ref, () => ({
    async captureFrame() {
      const video = videoRef.current;
      if (!video) return imageStore.writeImage(await renderScene(source));
      // The frame is blank while the browser asks for permission.
      return imageStore.writeImage(
        copyToCanvas(video, { width: video.videoWidth || 64, height: video.videoHeight || 64 }),
      );
    },
  }));

  return (
    <div className="camera-preview" data-testid="camera-preview" data-torch={isTorchOn}>
      {source === WEBCAM_SOURCE && <video ref={videoRef} muted playsInline />}
      {CAMERA_SCENE_IDS.includes(source) && <SceneCanvas sceneId={source} />}
    </div>
  );
}
