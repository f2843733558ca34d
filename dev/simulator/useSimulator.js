import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SimulatorContext = createContext(null);

export function useSimulator() {
  return useContext(SimulatorContext);
}

function useStoreKey(store, key, defaultValue) {
  const value = useStore(store, (state) => state[key]) ?? defaultValue;
  return [value, (nextValue) => store.setState({ [key]: nextValue })];
}

/** Returns `[value, setValue]` for a key of the persisted controls. */
export function useControl(key, defaultValue) {
  return useStoreKey(useSimulator().controls, key, defaultValue);
}

/** Returns `[value, setValue]` for a key of the state that a reload discards. */
export function useSessionValue(key, defaultValue) {
  return useStoreKey(useSimulator().session, key, defaultValue);
}
