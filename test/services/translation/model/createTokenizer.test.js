import { Tokenizer } from '@huggingface/tokenizers';
import fc from 'fast-check';
import { readT5Vocabulary } from '../../../../scripts/packs/checkpoint/t5.js';
import { compileTokenizer } from '../../../../scripts/packs/compileTokenizer.js';
import { createTokenizer } from '../../../../src/services/translation/model/createTokenizer.js';
import reference from '../../../scripts/packs/fixtures/tokenIds.json' with { type: 'json' };

let vocabulary;
let tokenizer;

function createVariant(overrides) {
  return createTokenizer(
    compileTokenizer({ ...vocabulary, ...overrides }),
    vocabulary.characterMap,
  );
}

function listUnknownTexts(text, { findUnknownSpans } = tokenizer) {
  return findUnknownSpans(text).map(({ start, end }) => text.slice(start, end));
}

beforeAll(async () => {
  vocabulary = await readT5Vocabulary('test/scripts/packs/fixtures', {});
  tokenizer = createVariant();
});

test.each(reference.rows)('encodes %j as SentencePiece does', (text, expectedIds) => {
  expect(tokenizer.encode(text).join(' ')).toBe(expectedIds);
});

test('segments as @huggingface/tokenizers does, and decodes back to the text', () => {
  const { sourcePieces } = vocabulary;
  const controlPieces = ['<pad>', '</s>', '<unk>'].map((text) => ({ text, score: 0 }));
  const vocab = [...controlPieces, ...sourcePieces].map(({ text, score }) => [text, score]);
  const stages = { normalizer: null, pre_tokenizer: null, post_processor: null, decoder: null };
  const model = { type: 'Unigram', unk_id: 2, vocab };
  const peer = new Tokenizer({ ...stages, added_tokens: [], model }, {});
  const unit = fc.constantFrom(...sourcePieces.map(({ text }) => text.replace('▁', ' ')));
  fc.assert(
    fc.property(fc.string({ unit, minLength: 3 }), (rawText) => {
      const text = rawText.replace(/ +/g, ' ').trim();
      const tokenIds = tokenizer.encode(rawText);
      expect(tokenIds.slice(0, -1)).toEqual(peer.encode(` ${text}`.replaceAll(' ', '▁')).ids);
      expect(tokenizer.decode(tokenIds)).toBe(text);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('reports unknown text by its offsets before normalization', () => {
  const text = '  \ufb01n… \u{1d400} 😀😀 de\u0301日本 \ud83d!';
  expect(listUnknownTexts(text)).toEqual(['😀😀', '日本', '\ud83d']);
  expect(listUnknownTexts('la gare')).toEqual([]);
});

test('finds an unknown span exactly when encoding yields the unknown token', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'les \t\u00a0…'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const hasUnknownToken = tokenizer.encode(text).includes(vocabulary.unknownTokenId);
      expect(listUnknownTexts(text).length > 0).toBe(hasUnknownToken);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('reports a piece that the vocabulary has no ID for', () => {
  const missingPiece = { text: '▁sel', score: -1, id: vocabulary.unknownTokenId };
  const variant = createVariant({ sourcePieces: [...vocabulary.sourcePieces, missingPiece] });
  expect(listUnknownTexts('le sel', variant)).toEqual(['sel']);
});

test('adds the prefix, and never turns typed text into a control token', () => {
  const tokenIds = createVariant({ prefixTokenIds: [900] }).encode('</s>');
  expect([tokenIds[0], tokenIds.indexOf(vocabulary.endTokenId)]).toEqual([
    900,
    tokenIds.length - 1,
  ]);
});

test('looks up an unknown run in a joint vocabulary', () => {
  const variant = createVariant({
    rareSourceTokens: null,
    targetPieces: [{ text: '日本', id: 500 }],
  });
  expect(variant.encode('日本').slice(1, -1)).toEqual([500]);
});

test('round-trips unknown characters through byte pieces', () => {
  const bytePieces = Array.from({ length: 256 }, (_, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    id: 1000 + byte,
  }));
  const variant = createVariant({
    byteTokenIds: bytePieces.map(({ id }) => id),
    targetPieces: [...vocabulary.targetPieces, ...bytePieces],
  });
  expect(variant.decode(variant.encode('la 한😀 gare'))).toBe('la 한😀 gare');
});
