export function useStoredTranslation() {
  return null;
}
