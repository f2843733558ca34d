import { createNormalizer, WORD_BOUNDARY } from './createNormalizer.js';

const UNKNOWN_PIECE = -1;
const UNKNOWN_PENALTY = 10;
const BYTE_PIECES = /(?:<0x[0-9A-F]{2}>)+/g;

function decodeBytePieces(pieces) {
  return new TextDecoder().decode(Uint8Array.from(pieces.match(/0x../g), Number));
}

/**
 * A SentencePiece unigram tokenizer. `definition` is a pack's tokenizer.json and `characterMap`
 * the bytes of its normalizer. Text that spells a control token, such as "</s>", stays text.
 */
export function createTokenizer(definition, characterMap) {
  const { sourceTokenIds, byteTokenIds, prefixTokenIds, unknownTokenId, endTokenId } = definition;
  const sourcePieces = definition.sourcePieces.split(' ');
  const targetPieces = definition.targetPieces.split(' ');
  let rareTokenIds = null;
  const normalizeText = createNormalizer(characterMap);
  const pieceScores = new Float32Array(definition.sourceScores);
  const pieceIndices = new Map();
  let maxPieceLength = 2;
  let minScore = 0;
  for (let index = 0; index < sourcePieces.length; index += 1) {
    pieceIndices.set(sourcePieces[index], index);
    if (sourcePieces[index].length > maxPieceLength) maxPieceLength = sourcePieces[index].length;
    if (pieceScores[index] < minScore) minScore = pieceScores[index];
  }
  const unknownScore = Math.fround(minScore - UNKNOWN_PENALTY);
  // A Marian vocabulary can lack some of its segmenter's pieces.
  const textsWithoutId = sourcePieces
    .filter((_, index) => sourceTokenIds[index] === unknownTokenId)
    .map((piece) => piece.replace(WORD_BOUNDARY, ''));
  const isKnownCharacter = (character) => character === ' ' || pieceIndices.has(character);

  /** Viterbi search. Returns the last piece of the best path to each offset, and its start. */
  function findBestPaths(text) {
    // SentencePiece accumulates in float32, which decides between near ties.
    const pathScores = new Float32Array(text.length + 1).fill(-Infinity, 1);
    const pieceStarts = new Int32Array(text.length + 1);
    const lastPieces = new Int32Array(text.length + 1);
    let wordEnd = 0;
    for (let start = 0; start < text.length;) {
      if (start === wordEnd) {
        const boundaryIndex = text.indexOf(WORD_BOUNDARY, start + 1);
        wordEnd = boundaryIndex === -1 ? text.length : boundaryIndex;
      }
      const characterEnd = start + (text.codePointAt(start) > 0xffff ? 2 : 1);
      const lastEnd = Math.min(wordEnd, start + maxPieceLength);
      for (let end = characterEnd; end <= lastEnd; end += 1) {
        const pieceIndex = pieceIndices.get(text.slice(start, end)) ?? UNKNOWN_PIECE;
        if (pieceIndex === UNKNOWN_PIECE && end !== characterEnd) continue;
        const pieceScore = pieceIndex === UNKNOWN_PIECE ? unknownScore : pieceScores[pieceIndex];
        const score = Math.fround(pathScores[start] + pieceScore);
        if (score > pathScores[end]) {
          pathScores[end] = score;
          pieceStarts[end] = start;
          lastPieces[end] = pieceIndex;
        }
      }
      start = characterEnd;
    }
    return { pieceStarts, lastPieces };
  }

  /** Encodes a run of characters that no source piece covers. */
  function encodeUnknownRun(run) {
    if (byteTokenIds.length > 0) {
      return Array.from(new TextEncoder().encode(run), (byte) => byteTokenIds[byte]);
    }
    rareTokenIds ??= new Map(
      definition.rareSourceTokens ?? targetPieces.map((piece, tokenId) => [piece, tokenId]),
    );
    return [rareTokenIds.get(run) ?? unknownTokenId];
  }

  /** Returns `{ tokenId, start, end }` per piece, with `unknownRun` where there is no piece. */
  function segmentText(text) {
    const { normalizedText, starts, ends } = normalizeText(text);
    const { pieceStarts, lastPieces } = findBestPaths(normalizedText);
    const tokens = [];
    for (let end = normalizedText.length; end > 0;) {
      const isUnknown = lastPieces[end] === UNKNOWN_PIECE;
      let start = pieceStarts[end];
      while (isUnknown && lastPieces[start] === UNKNOWN_PIECE) start = pieceStarts[start];
      const tokenId = isUnknown ? unknownTokenId : sourceTokenIds[lastPieces[end]];
      const unknownRun = isUnknown ? normalizedText.slice(start, end) : null;
      tokens.push({ tokenId, unknownRun, start: starts[start], end: ends[end - 1] });
      end = start;
    }
    return tokens.reverse();
  }

  return {
    /** Returns the model's input: the language prefix, the tokens of `text` and the end token. */
    encode(text) {
      const tokenIds = segmentText(text).flatMap(({ tokenId, unknownRun }) =>
        unknownRun ? encodeUnknownRun(unknownRun) : tokenId,
      );
      return [...prefixTokenIds, ...tokenIds, endTokenId];
    },

    /** Returns the ordered, disjoint ranges of `text` that no source piece represents. */
    findUnknownSpans(text) {
      if (
        [...text].every(isKnownCharacter) &&
        !textsWithoutId.some((piece) => text.includes(piece))
      )
        return [];
      const spans = [];
      for (const { tokenId, start, end } of segmentText(text)) {
        if (tokenId !== unknownTokenId) continue;
        const previousSpan = spans[spans.length - 1];
        if (previousSpan?.end >= start) previousSpan.end = end;
        else spans.push({ start, end });
      }
      return spans;
    },

    /** Control tokens and the unknown token decode to nothing. */
    decode(tokenIds) {
      const pieces = tokenIds.map((tokenId) => targetPieces[tokenId]);
      return pieces
        .join('')
        .replace(BYTE_PIECES, decodeBytePieces)
        .replaceAll(WORD_BOUNDARY, ' ')
        .trim();
    },
  };
}
