import { groupBy } from 'es-toolkit/array';

/** Returns the local calendar day of `time` as YYYY-MM-DD. */
export function getDayKey(time) {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns `today`, `yesterday` or null. */
export function getRelativeDay(time, currentTime) {
  // A day is not always 24 hours long, so the calendar does the subtraction.
  const yesterday = new Date(currentTime);
  yesterday.setDate(yesterday.getDate() - 1);
  const relativeDays = { [getDayKey(currentTime)]: 'today', [getDayKey(yesterday)]: 'yesterday' };
  return relativeDays[getDayKey(time)] ?? null;
}

/** Splits `translations`, sorted by time, into one `{ key, data }` section per local day. */
export function groupByDay(translations) {
  const groups = groupBy(translations, ({ createdAt }) => getDayKey(createdAt));
  return Object.entries(groups).map(([key, data]) => ({ key, data }));
}
