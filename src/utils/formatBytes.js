const UNITS = [
  { symbol: 'GB', sizeBytes: 1e9 },
  { symbol: 'MB', sizeBytes: 1e6 },
  { symbol: 'kB', sizeBytes: 1e3 },
];

/** Formats a size in decimal units, as Android's storage settings do: "46 MB", "11.2 GB". */
export function formatBytes(sizeBytes, localeTag) {
  const unit = UNITS.find((candidate) => sizeBytes >= candidate.sizeBytes) ?? UNITS.at(-1);
  const value = sizeBytes / unit.sizeBytes;
  const maximumFractionDigits = unit.symbol === 'GB' || value < 10 ? 1 : 0;
  return `${value.toLocaleString(localeTag, { maximumFractionDigits })} ${unit.symbol}`;
}
