// Greedy line wrapping from measured segments. A measured text is `{ text, ends, widths }`, and every
// width is in em, so that one measurement serves all font sizes.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SPACE_WIDTH = 0.28;
const ELLIPSIS_WIDTH = 1;
const ROUNDING_TOLERANCE = 1e-6;

// A part of a segment is estimated from the mean width of its graphemes, with this margin.
const GRAPHEME_WIDTH_MARGIN = 1.08;

const LINE_FEED = 10;
const SPACE = 32;

/** Returns `{ start, end, width }` per line. A segment wider than `maxWidth` overflows its line. */
export function wrapText({ text, ends, widths }, maxWidth) {
  const widthLimit = maxWidth + ROUNDING_TOLERANCE;
  const lines = [];
  let line = null;
  let gap = 0;
  for (let index = 0; index < ends.length; index += 1) {
    const end = ends[index];
    if (line && line.width + gap + widths[index] <= widthLimit) {
      line.width += gap + widths[index];
      line.end = end;
    } else {
      line = { start: index > 0 ? ends[index - 1] : 0, end, width: widths[index] };
      lines.push(line);
    }
    const lastCode = text.charCodeAt(end - 1);
    gap = lastCode === SPACE ? SPACE_WIDTH : 0;
    if (lastCode === LINE_FEED) line = null;
  }
  return lines;
}

export function getMaxLineWidth(lines) {
  return lines.reduce((maximum, { width }) => Math.max(maximum, width), 0);
}

export function getMaxSegmentWidth({ widths }) {
  return widths.reduce((maximum, width) => (width > maximum ? width : maximum), 0);
}

/** Adds a break opportunity after each grapheme of the segments that are wider than `maxWidth`. */
function splitWideSegments({ text, ends, widths }, maxWidth) {
  const split = { text, ends: [], widths: [] };
  ends.forEach((end, index) => {
    let offset = ends[index - 1] ?? 0;
    let width = widths[index];
    if (width > maxWidth + ROUNDING_TOLERANCE) {
      const graphemes = [...splitGraphemes(text.slice(offset, end).trimEnd())];
      width = (width / graphemes.length) * GRAPHEME_WIDTH_MARGIN;
      for (const grapheme of graphemes.slice(0, -1)) {
        offset += grapheme.length;
        split.ends.push(offset);
        split.widths.push(width);
      }
    }
    split.ends.push(end);
    split.widths.push(width);
  });
  return split;
}

function appendEllipsis(text, width, maxWidth) {
  if (width + ELLIPSIS_WIDTH <= maxWidth) return `${text}…`;
  const graphemes = [...splitGraphemes(text)];
  const keptCount = Math.floor((graphemes.length * Math.max(maxWidth - ELLIPSIS_WIDTH, 0)) / width);
  return `${graphemes.slice(0, keptCount).join('').trimEnd()}…`;
}

/** Returns `{ lines, isTruncated }`: at most `maxLineCount` strings that fit `maxWidth`. */
export function breakIntoLines(measuredText, maxWidth, maxLineCount) {
  const hasWideSegment = getMaxSegmentWidth(measuredText) > maxWidth;
  const ranges = wrapText(
    hasWideSegment ? splitWideSegments(measuredText, maxWidth) : measuredText,
    maxWidth,
  );
  const lines = ranges
    .slice(0, maxLineCount)
    .map(({ start, end }) => measuredText.text.slice(start, end).trimEnd());
  const isTruncated = ranges.length > maxLineCount;
  if (isTruncated)
    lines.push(appendEllipsis(lines.pop(), ranges[maxLineCount - 1].width, maxWidth));
  return { lines, isTruncated };
}
