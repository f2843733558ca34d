export const PERMISSION_ICONS = {
  overlay: 'layers-outline',
  screenReading: 'scan-outline',
  keyboard: 'keypad-outline',
  camera: 'camera-outline',
  microphone: 'mic-outline',
};
