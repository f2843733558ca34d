/**
 * Removes the embedding rows that neither the tokenizer nor the decoder can produce. The result's
 * `embeddingRows` maps a token ID to its row in every table.
 */
export function pruneEmbeddings(model) {
  const { encoder, decoder, projection, inputTokenIds, outputTokenIds, startTokenId } = model;
  const tokenIds = Int32Array.from(new Set([...inputTokenIds, ...outputTokenIds, startTokenId]));
  tokenIds.sort();
  const embeddingRows = new Int32Array(tokenIds.at(-1) + 1);
  tokenIds.forEach((tokenId, rowIndex) => (embeddingRows[tokenId] = rowIndex));

  const prunedTables = new Map();
  for (const table of new Set([encoder.embedding, decoder.embedding, projection.weight])) {
    const [rowCount, width] = table.shape;
    const keptIds = tokenIds.filter((tokenId) => tokenId < rowCount);
    const values = new Float32Array(keptIds.length * width);
    keptIds.forEach((tokenId, rowIndex) => {
      values.set(table.values.subarray(tokenId * width, (tokenId + 1) * width), rowIndex * width);
    });
    prunedTables.set(table, { shape: [keptIds.length, width], values });
  }
  const biasValues =
    projection.bias && Float32Array.from(tokenIds, (tokenId) => projection.bias.values[tokenId]);

  return {
    ...model,
    embeddingRows,
    encoder: { ...encoder, embedding: prunedTables.get(encoder.embedding) },
    decoder: { ...decoder, embedding: prunedTables.get(decoder.embedding) },
    projection: {
      weight: prunedTables.get(projection.weight),
      bias: biasValues && { values: biasValues },
    },
  };
}
