/** Converts a checkpoint's vocabulary into the JSON document that createTokenizer reads. */
export function compileTokenizer(vocabulary) {
  const { sourcePieces, targetPieces, prefixTokenIds, unknownTokenId, endTokenId } = vocabulary;
  const textsById = [];
  for (const { text, id } of targetPieces) textsById[id] = text;
  return {
    prefixTokenIds,
    unknownTokenId,
    endTokenId,
    sourcePieces: sourcePieces.map(({ text }) => text),
    // Nine significant digits identify a float32.
    sourceScores: sourcePieces.map(({ score }) => Number(score.toPrecision(9))),
    sourceTokenIds: sourcePieces.map(({ id }) => id),
    targetPieces: Array.from(textsById, (text) => text ?? ''),
  };
}
