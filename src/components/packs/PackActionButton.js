export function PackActionButton() {
  return null;
}
