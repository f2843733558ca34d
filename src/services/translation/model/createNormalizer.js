/**
 * SentencePiece's text normalization, driven by the model's own precompiled character map:
 * a uint32 trie size, a double-array trie over UTF-8 bytes, then NUL-terminated replacements.
 */
export const WORD_BOUNDARY = '▁';

const LABEL_MASK = 0x800000ff;
const HAS_LEAF_FLAG = 0x100;
const VALUE_MASK = 0x7fffffff;

function getChildOffset(unit) {
  return (unit >>> 10) << ((unit & 0x200) >>> 6);
}

/** Returns the number of UTF-16 code units in the character that UTF-8 `byte` starts, or 0. */
function countCodeUnits(byte) {
  if (byte >= 0xf0) return 2;
  return (byte & 0xc0) === 0x80 ? 0 : 1;
}

/**
 * Returns `normalizeText(text)`, whose result has each word prefixed with WORD_BOUNDARY in
 * `normalizedText`, and the range of `text` behind each code unit in `starts` and `ends`.
 */
export function createNormalizer(characterMap) {
  // The copy aligns the bytes, and an empty map becomes a trie without entries.
  const units = new Uint32Array(Math.ceil(characterMap.length / 4) + 1);
  new Uint8Array(units.buffer).set(characterMap);
  const trie = units.subarray(1, 1 + units[0] / 4);
  const replacements = new Uint8Array(units.buffer, 4 + units[0]);
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();

  function findLongestRule(bytes, byteStart) {
    let rule = null;
    let nodeIndex = getChildOffset(trie[0]);
    let codeUnitCount = 0;
    for (let byteIndex = byteStart; byteIndex < bytes.length; byteIndex += 1) {
      const byte = bytes[byteIndex];
      const unit = trie[nodeIndex ^ byte];
      if ((unit & LABEL_MASK) !== byte) break;
      nodeIndex ^= byte ^ getChildOffset(unit);
      codeUnitCount += countCodeUnits(byte);
      if (unit & HAS_LEAF_FLAG) {
        const start = trie[nodeIndex] & VALUE_MASK;
        const replacement = replacements.subarray(start, replacements.indexOf(0, start));
        rule = { byteEnd: byteIndex + 1, codeUnitCount, text: decoder.decode(replacement) };
      }
    }
    return rule;
  }

  return function normalizeText(text) {
    const bytes = encoder.encode(text);
    const starts = [];
    const ends = [];
    let normalizedText = '';
    let isAtWordStart = true;
    let byteIndex = 0;
    let start = 0;
    while (byteIndex < bytes.length) {
      const rule = findLongestRule(bytes, byteIndex);
      const end = start + (rule ? rule.codeUnitCount : countCodeUnits(bytes[byteIndex]));
      const replacement = rule ? rule.text : text.slice(start, end);
      for (let index = 0; index < replacement.length; index += 1) {
        const codeUnit = replacement[index];
        if (codeUnit !== ' ') normalizedText += isAtWordStart ? WORD_BOUNDARY + codeUnit : codeUnit;
        isAtWordStart = codeUnit === ' ';
      }
      while (starts.length < normalizedText.length) {
        starts.push(start);
        ends.push(end);
      }
      byteIndex = rule ? rule.byteEnd : byteIndex + 1;
      start = end;
    }
    return { normalizedText, starts, ends };
  };
}
