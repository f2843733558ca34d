/** Returns the number with the fewest digits that rounds to the float32 `value`. */
function shortenFloat(value) {
  const candidates = [6, 7, 8, 9].map((digitCount) => Number(value.toPrecision(digitCount)));
  return candidates.find((candidate) => Math.fround(candidate) === value);
}

/** Converts a checkpoint's vocabulary into the JSON document that createTokenizer reads. */
export function compileTokenizer(vocabulary) {
  const { sourcePieces, targetPieces } = vocabulary;
  const textsById = [];
  for (const { text, id } of targetPieces) textsById[id] = text;
  return {
    prefixTokenIds: vocabulary.prefixTokenIds,
    unknownTokenId: vocabulary.unknownTokenId,
    endTokenId: vocabulary.endTokenId,
    byteTokenIds: vocabulary.byteTokenIds,
    // [text, tokenId] of tokens outside the segmenter; null if they are among targetPieces.
    rareSourceTokens: vocabulary.rareSourceTokens,
    // No piece contains a space.
    sourcePieces: sourcePieces.map(({ text }) => text).join(' '),
    sourceScores: sourcePieces.map(({ score }) => shortenFloat(score)),
    sourceTokenIds: sourcePieces.map(({ id }) => id),
    targetPieces: textsById.join(' '),
  };
}
