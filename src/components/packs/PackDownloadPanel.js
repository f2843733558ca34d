export function PackDownloadPanel() {
  return null;
}
