/** Returns "1.0×". */
export function formatSpeechRate(rate, localeTag) {
  return `${rate.toLocaleString(localeTag, { minimumFractionDigits: 1 })}×`;
}
