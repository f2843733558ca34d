import LineBreaker from 'linebreak';

/** Builds the layout's `measureText` from `measureSegment(text)`, which returns a width in em. */
export function createTextMeasurer(measureSegment) {
  function measureSegments(text) {
    const breaker = new LineBreaker(text);
    const ends = [];
    const widths = [];
    for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
      widths.push(measureSegment(text.slice(ends.at(-1) ?? 0, next.position).trimEnd()));
      ends.push(next.position);
    }
    return { ends, widths };
  }
  return async (texts) => texts.map(measureSegments);
}
