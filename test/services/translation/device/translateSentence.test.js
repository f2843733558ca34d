import fc from 'fast-check';
import { createTestDeviceEngine } from '../../../support/translation/createTestDeviceEngine.js';

const LOOP = { text: 'la la la', isComplete: false };

/** Translates with a model that knows exactly the inputs of `outputsByInput`, in that order. */
async function translateScripted(text, outputsByInput, unknownPattern) {
  const translateInput = (input) => outputsByInput[input] ?? '';
  const { engine, batches } = createTestDeviceEngine({ translateInput, unknownPattern });
  const [{ translatedText, error }] = await engine.translateBatch([text], 'en', 'fr');
  expect(batches.flatMap(({ inputs }) => inputs)).toEqual(Object.keys(outputsByInput));
  return translatedText ?? error.code;
}

test.each([
  [
    'restores reordered placeholders',
    'Ask @kim about www.a.example/x?y=1.',
    { 'Ask X1 about X2.': 'Pour x 2, demandez à X1.' },
    'Pour www.a.example/x?y=1, demandez à @kim.',
  ],
  [
    'avoids a placeholder that the text contains',
    'Send X1 to @kim',
    { 'Send X1 to Z1': 'Envoyez X1 à Z1' },
    'Envoyez X1 à @kim',
  ],
  [
    'retries a dropped placeholder with another letter',
    'Ask @kim',
    { 'Ask X1': 'Demandez', 'Ask Z1': 'Demandez à Z1' },
    'Demandez à @kim',
  ],
  [
    'translates around spans when placeholders do not survive',
    'A <b>large</b> room',
    {
      'A X1 large X2 room': 'Une grande chambre',
      'A Z1 large Z2 room': 'Une Z2 grande Z1 chambre',
      large: 'Grande.',
      room: 'Chambre',
      A: 'Une',
    },
    'Une <b>grande</b> chambre',
  ],
  [
    'accepts localized separators',
    'Pay $1,299.50',
    { 'Pay $1,299.50': 'Payez 1 299,50 $' },
    'Payez 1 299,50 $',
  ],
  [
    'masks only the number that changed',
    '2 of 9,000,017 votes',
    { '2 of 9,000,017 votes': '2 voix sur 9 017', '2 of 65 votes': '2 voix sur 65' },
    '2 voix sur 9,000,017',
  ],
  [
    'masks a price whose currency changed',
    'Pay £12.50',
    { 'Pay £12.50': 'Payez 12,50 €', 'Pay Z1': 'Payez Z1' },
    'Payez £12.50',
  ],
  [
    'masks a code that changed',
    'Use AB-0042',
    { 'Use AB-0042': 'Utilisez AB 0042', 'Use Z1': 'Utilisez Z1' },
    'Utilisez AB-0042',
  ],
  [
    'rejects invented numbers',
    'Battery',
    { Battery: '5.2.1 Batterie', 'Battery.': 'Batterie.' },
    'Batterie',
  ],
  [
    'uppercases the translation but not its spans',
    'I SAW IT ON a.example/Path',
    { 'I saw it on X1': "Je l'ai vu sur X1" },
    "JE L'AI VU SUR a.example/Path",
  ],
  [
    'keeps acronyms in mixed-case text',
    'The UN and NATO met',
    { 'The UN and NATO met': "L'ONU et l'OTAN ont siégé" },
    "L'ONU et l'OTAN ont siégé",
  ],
  [
    'removes the doubling of a single word',
    'Towel',
    { Towel: 'Serviette, serviette.' },
    'Serviette',
  ],
  [
    'translates a repeated word once',
    'Go, go, go, go!',
    { Go: 'Allez.' },
    'Allez, allez, allez, allez!',
  ],
  [
    'splits a sentence that keeps looping',
    'It rains, so we stay.',
    {
      'It rains, so we stay.': LOOP,
      'It rains, so we stay': 'il pleut il pleut il pleut',
      'so we stay.': 'Donc on reste.',
      'It rains,': 'Il pleut.',
    },
    'Il pleut, donc on reste.',
  ],
  [
    'fails when no attempt is valid',
    'Towel',
    { Towel: '', 'Towel.': LOOP, towel: 'Le comité a décidé de reporter la séance' },
    'deviceFailed',
  ],
  [
    'keeps a failed line when others succeed',
    'Soap\nTowel',
    { Towel: 'Serviette', Soap: '', 'Soap.': '', soap: '' },
    'Soap\nServiette',
  ],
  [
    'keeps emoji, laughter and stretched letters from the model',
    'hahaha sooooo cute 🐈 truly',
    { 'so cute': 'Si mignon', truly: 'Vraiment' },
    'hahaha si mignon 🐈 vraiment',
  ],
])('%s', async (_title, text, outputsByInput, expectedText) => {
  expect(await translateScripted(text, outputsByInput)).toBe(expectedText);
});

test('respells or masks what the vocabulary lacks, and masks other scripts', async () => {
  const outputsByInput = { "It's X1, not X2": "C'est X1, pas X2" };
  expect(await translateScripted('It’s Łódź, not Москва', outputsByInput, /[’Łź]/g)).toBe(
    "C'est Łódź, pas Москва",
  );
});

test('keeps every span, digit and line, however the model damages its input', async () => {
  const spans = [
    'https://a.example/p_q?r=1',
    'jo@b.example',
    '@night_owl',
    '#tag',
    '👩🏽‍🚀',
    'ZK4-7781',
    '8,675,309',
    '{{user}}',
    '東京',
  ];
  const words = ['the', 'parcel', 'arrives', 'today,', 'SOON', 'late.', '\n'];
  const damageFunctions = [
    (input) => input,
    (input) => input.replace(/[XZ]\d/, ''),
    (input) => input.replace(/[XZ]\d/, '$& et $&'),
    (input) => input.replace(/\d(?=\D*$)/, ''),
    (input) => input.replace(/-/g, ' ').toLowerCase(),
    (input) => `${input} `.repeat(5),
    () => LOOP,
  ];
  const countOccurrences = (text, part) => text.split(part).length - 1;
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...spans, ...words, ...words), { maxLength: 25, size: 'max' }),
    fc.infiniteStream(fc.constantFrom(...damageFunctions)),
    async (tokens, damageStream) => {
      const { engine } = createTestDeviceEngine({
        translateInput: (input) => damageStream.next().value(input),
      });
      const text = `Hello\n${tokens.join(' ')}`;
      const { translatedText } = await engine.translate(text, 'en', 'fr');
      for (const part of [...spans, '\n']) {
        expect(countOccurrences(translatedText, part)).toBe(countOccurrences(text, part));
      }
      expect(translatedText).not.toMatch(/\b[XZ]\d|la la/i);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 200 });
});

test('loses no letter or digit of arbitrary text when the model copies its input', async () => {
  const { engine } = createTestDeviceEngine({ translateInput: (input) => input });
  const listCharacters = (text) =>
    new Set(
      text
        .normalize('NFC')
        .toUpperCase()
        .match(/[\p{L}\p{N}]/gu),
    );
  const unit = fc.oneof(
    fc.constantFrom(...' .,:!?"<>@#/-1aXé東\n'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const property = fc.asyncProperty(fc.string({ unit, size: 'medium' }), async (text) => {
    const [{ translatedText = text }] = await engine.translateBatch([text], 'en', 'fr');
    expect(listCharacters(translatedText)).toEqual(listCharacters(text));
  });
  await fc.assert(property, { seed: 12, numRuns: 200 });
});
