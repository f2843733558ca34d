import { readFile } from 'node:fs/promises';
import protobuf from 'protobufjs';

/** The fields of SentencePiece's model file that affect encoding. */
export const SentencePieceModel = protobuf
  .parse(
    `syntax = "proto2";
    message Piece {
      optional string text = 1;
      optional float score = 2;
      optional int32 type = 3 [default = 1];
    }
    message Trainer {
      optional int32 modelType = 3 [default = 1];
      optional bool splitsByWhitespace = 22 [default = true];
      optional bool hasWhitespaceSuffix = 24;
    }
    message Normalizer {
      optional bytes characterMap = 2;
      optional bool addsDummyPrefix = 3 [default = true];
      optional bool removesExtraWhitespace = 4 [default = true];
    }
    message Model {
      repeated Piece pieces = 1;
      required Trainer trainer = 2;
      required Normalizer normalizer = 3;
    }`,
  )
  .root.lookupType('Model');

const NORMAL_PIECE = 1;
const USER_DEFINED_PIECE = 4;
const BYTE_PIECE = 6;
const UNIGRAM_MODEL = 1;

function findUnsupportedFeature({ pieces, trainer, normalizer }) {
  const features = {
    'a model_type other than unigram': trainer.modelType !== UNIGRAM_MODEL,
    'split_by_whitespace=false': !trainer.splitsByWhitespace,
    'treat_whitespace_as_suffix=true': trainer.hasWhitespaceSuffix,
    'add_dummy_prefix=false': !normalizer.addsDummyPrefix,
    'remove_extra_whitespaces=false': !normalizer.removesExtraWhitespace,
    user_defined_symbols: pieces.some((piece) => piece.type === USER_DEFINED_PIECE),
  };
  return Object.keys(features).find((name) => features[name]);
}

/** Reads a .spm file as `{ pieces, bytePieces, characterMap }`. A piece is `{ text, score, id }`. */
export async function readSentencePieceModel(filePath) {
  let model;
  try {
    model = SentencePieceModel.decode(await readFile(filePath));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${cause.message}`, { cause });
  }
  const feature = findUnsupportedFeature(model);
  if (feature) throw new Error(`${filePath} uses ${feature}, which the tokenizer does not support`);
  const selectPieces = (pieceType) =>
    model.pieces.flatMap(({ text, score, type }, id) =>
      type === pieceType ? [{ text, score, id }] : [],
    );
  return {
    pieces: selectPieces(NORMAL_PIECE),
    bytePieces: selectPieces(BYTE_PIECE),
    characterMap: Uint8Array.from(model.normalizer.characterMap),
  };
}
