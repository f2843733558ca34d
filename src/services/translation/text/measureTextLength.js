const HAN_CHARACTERS = /[\u3400-\u9fff]/g;
const SYLLABIC_CHARACTERS = /[\u1200-\u137f\u3040-\u30ff\uac00-\ud7af]/g;

/** A length that is comparable across scripts: about the letter count of the English equivalent. */
export function measureTextLength(text) {
  const hanCount = text.match(HAN_CHARACTERS)?.length ?? 0;
  const syllableCount = text.match(SYLLABIC_CHARACTERS)?.length ?? 0;
  return text.length + hanCount * 2 + syllableCount;
}
