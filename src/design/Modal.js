import { Modal as NativeModal } from 'react-native';
import { useReducedMotion } from './useReducedMotion.js';

// iOS otherwise turns a phone's modal to portrait.
const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];

/** A window above the app, drawn edge to edge. The system's back gesture calls `onClose`. */
export function Modal({ label, onClose, ...props }) {
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      {...props}
    />
  );
}
