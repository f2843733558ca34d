import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createNodeTranslator } from '../../scripts/eval/createNodeTranslator.js';
import screenBlocks from '../../scripts/eval/screenBlocks.json' with { type: 'json' };

const { translator, close } = await createNodeTranslator({ languageCodes: ['fr'] });
after(() => close());

for (const [sourceLang, targetLang, text, expectedPattern] of [
  ['en', 'fr', 'The red car is in front of the house.', /voiture rouge.*maison/],
  ['en', 'fr', 'I would like to book a table for two people.', /réserver une table pour deux/],
  ['fr', 'en', 'Mon frère travaille dans un hôpital.', /brother works (in|at) a hospital/],
  ['fr', 'en', 'LA PORTE EST OUVERTE', /DOOR IS OPEN/],
  [
    'auto',
    'en',
    'Les 25 photos sont sur https://example.com/été 😀',
    /25 p.*https:\/\/example\.com\/été.*😀/,
  ],
]) {
  test(`translates "${text}"`, async () => {
    const result = await translator.translateText({
      text,
      sourceLang,
      targetLang,
      feature: 'text',
    });
    assert.equal(result.engine, 'device');
    assert.match(result.translatedText, expectedPattern);
  });
}

test('translates every block of a 30-block screen', async () => {
  const request = { sourceLang: 'auto', targetLang: 'en', feature: 'bubble' };
  const results = await translator.translateBlocks({ texts: screenBlocks, ...request });
  assert.deepEqual(
    results.map(({ status }) => status),
    Array(30).fill('translated'),
  );
  assert.match(results.at(-1).translatedText, /^We use cookies/);
});
