// Advance widths of Nunito Bold in em, rounded up.
const ASCII_WIDTH_CLASSES = [
  [0.28, " !',.:;ij"],
  [0.32, '/I\\l|'],
  [0.36, '()J[]'],
  [0.4, '`frt{}'],
  [0.44, '-'],
  [0.48, '"*?cz'],
  [0.52, '_s'],
  [0.56, 'aekvxy'],
  [0.6, '#$+0123456789<=>EFL^bdhnopqu~'],
  [0.64, 'STYZg'],
  [0.68, 'CKPX'],
  [0.72, 'BRV'],
  [0.76, '&AGNU'],
  [0.8, 'DHOQ'],
  [0.88, 'Mmw'],
  [0.96, '%@'],
  [1.12, 'W'],
];
const ASCII_WIDTHS = new Array(128).fill(0);
for (const [width, characters] of ASCII_WIDTH_CLASSES) {
  for (const character of characters) ASCII_WIDTHS[character.charCodeAt(0)] = width;
}

// Mean widths for the code units below each `end`.
const RANGE_WIDTHS = [
  { end: 0x0300, width: 0.6 }, // Accented Latin
  { end: 0x0370, width: 0 }, // Combining marks
  { end: 0x0590, width: 0.66 }, // Greek, Cyrillic, Armenian
  { end: 0x0b80, width: 0.58 }, // Hebrew, Arabic, northern Indic scripts
  { end: 0x0e00, width: 0.8 }, // Southern Indic scripts
  { end: 0x2e80, width: 0.62 },
  { end: 0xd800, width: 1 }, // CJK
  { end: 0xe000, width: 0.62 }, // Half of an emoji
  { end: Infinity, width: 1 },
];

/** Estimates the width of `text` in em without a native call. */
export function estimateTextWidth(text) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    width += code < 128 ? ASCII_WIDTHS[code] : findRangeWidth(code);
  }
  return width;
}

function findRangeWidth(code) {
  return RANGE_WIDTHS.find(({ end }) => code < end).width;
}
