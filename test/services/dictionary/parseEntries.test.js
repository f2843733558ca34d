import fc from 'fast-check';
import { parseEntries } from '../../../src/services/dictionary/parseEntries.js';

const CONTEXT = { word: 'bank', dictionaryUrl: 'https://dictionary.invalid/api' };

test('merges entries by part of speech and pairs the transcription with its recording', () => {
  const entries = [
    {
      word: 'bank',
      phonetic: '/generic/',
      phonetics: [
        { audio: 'https://audio.invalid/bank-au.mp3' },
        { text: '/silent/', audio: '' },
        { text: '/bæŋk/', audio: 'https://audio.invalid/bank-uk.mp3' },
      ],
      meanings: [
        {
          partOfSpeech: 'noun',
          definitions: [{ definition: 'Keeps money.' }],
          synonyms: ['lender'],
        },
        { partOfSpeech: 'verb', definitions: [{ definition: 'To deposit.', example: 'Bank it.' }] },
      ],
      license: { name: 'CC BY-SA 3.0' },
      sourceUrls: ['https://source.invalid/bank'],
    },
    {
      meanings: [
        {
          partOfSpeech: 'noun',
          definitions: [{ definition: 'A riverside.', synonyms: ['shore'] }],
        },
      ],
    },
  ];
  expect(parseEntries(entries, CONTEXT)).toEqual({
    word: 'bank',
    phonetic: '/bæŋk/',
    audioUrl: 'https://audio.invalid/bank-uk.mp3',
    meanings: [
      {
        partOfSpeech: 'noun',
        definitions: [
          { definition: 'Keeps money.', example: null },
          { definition: 'A riverside.', example: null },
        ],
        synonyms: ['lender', 'shore'],
      },
      {
        partOfSpeech: 'verb',
        definitions: [{ definition: 'To deposit.', example: 'Bank it.' }],
        synonyms: [],
      },
    ],
    sourceUrl: 'https://source.invalid/bank',
    licenseName: 'CC BY-SA 3.0',
  });
});

test('keeps the valid parts of an entry with missing and malformed fields', () => {
  const definitions = [null, { definition: 7 }, { definition: ' Valid. ', example: {} }];
  const entries = [
    null,
    { phonetics: [{}], meanings: [{ partOfSpeech: 'verb' }, { definitions }] },
  ];
  expect(parseEntries(entries, CONTEXT)).toMatchObject({
    word: 'bank',
    phonetic: null,
    audioUrl: null,
    meanings: [{ partOfSpeech: null, definitions: [{ definition: 'Valid.', example: null }] }],
  });
});

test.each([[[]], [[{}]], [[{ word: 'bank', meanings: [] }]]])('%j holds no entry', (entries) => {
  expect(parseEntries(entries, CONTEXT)).toBeNull();
});

test.each([
  ['//audio.invalid/a.mp3', CONTEXT.dictionaryUrl, 'https://audio.invalid/a.mp3'],
  ['/media/a.mp3', CONTEXT.dictionaryUrl, 'https://dictionary.invalid/media/a.mp3'],
  ['/media/a.mp3', 'http://localhost:3000/api', 'http://localhost:3000/media/a.mp3'],
  ['http://localhost:3000/a.mp3', CONTEXT.dictionaryUrl, null],
  ['http://audio.invalid/a.mp3', CONTEXT.dictionaryUrl, null],
  ['file:///a.mp3', CONTEXT.dictionaryUrl, null],
  ['https://', CONTEXT.dictionaryUrl, null],
])('resolves the recording %s of %s to %s', (audio, dictionaryUrl, expectedUrl) => {
  const entry = parseEntries([{ phonetics: [{ text: '/a/', audio }] }], {
    word: 'a',
    dictionaryUrl,
  });
  expect(entry.audioUrl).toBe(expectedUrl);
});

test('yields only text or null for any JSON value in any field', () => {
  const listLeaves = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(listLeaves) : [value];
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const definitions = [value, { definition: 'Valid.', example: value, synonyms: value }];
      const meanings = [value, { partOfSpeech: value, definitions, synonyms: [value] }];
      const phonetics = [value, { text: value, audio: value }];
      const entry = parseEntries(
        [value, { word: value, license: value, phonetics, meanings }],
        CONTEXT,
      );
      expect(listLeaves(entry).filter((leaf) => leaf !== null && typeof leaf !== 'string')).toEqual(
        [],
      );
      expect(listLeaves(entry)).toContain('Valid.');
    }),
    { seed: 1, numRuns: 100 },
  );
});
