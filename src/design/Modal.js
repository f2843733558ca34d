import { createContext, useContext, useEffect, useState } from 'react';
import { Modal as NativeModal } from 'react-native';
import { useReducedMotion } from './useReducedMotion.js';

// iOS otherwise turns a phone's modal to portrait.
const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];

const IsModalOpenContext = createContext(false);
const SetModalCountContext = createContext(null);

export function ModalProvider({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <IsModalOpenContext value={modalCount > 0}>{children}</IsModalOpenContext>
    </SetModalCountContext>
  );
}

export function useIsModalOpen() {
  return useContext(IsModalOpenContext);
}

/** A window above the app, drawn edge to edge. The system's back gesture calls `onClose`. */
export function Modal({ label, onClose, ...props }) {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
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
