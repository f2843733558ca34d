/** How Android's settings name each permission. */
export const SYSTEM_PERMISSIONS = {
  overlay: { pageTitle: 'Display over other apps', switchLabel: 'Allow display over other apps' },
  screenReading: { pageTitle: 'Accessibility', switchLabel: 'Use Tapglot' },
  keyboard: { pageTitle: 'On-screen keyboard', switchLabel: 'Use Tapglot keyboard' },
  camera: { pageTitle: 'Camera permission', switchLabel: 'Allow camera access' },
  microphone: { pageTitle: 'Microphone permission', switchLabel: 'Allow microphone access' },
};
