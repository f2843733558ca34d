/**
 * Checks that compiled models translate, without needing text in each language: English sentences
 * go through fromEnglish, and its output goes back through toEnglish.
 */
import { getLanguage } from '../../src/data/languages.js';
import { computeChrf } from '../eval/chrf.js';
import { loadCompiledModel } from './compileModel.js';

// Each sentence with a word that a round trip should preserve.
const KEYWORDS_BY_TEXT = {
  'I drink water every day.': 'water',
  'Where is the hospital?': 'hospital',
  'My mother is reading a book.': 'book',
  'The children are going to school.': 'school',
  'Please open the door.': 'door',
  'We have no money.': 'money',
  'My friend has a big dog.': 'dog',
  'Tomorrow my father will go to the city, because he wants to buy a new car.': 'father',
};

export const SMOKE_TEST_TEXTS = Object.keys(KEYWORDS_BY_TEXT);

const MAX_STEPS = 128;
// Rounding rewords an occasional sentence; saturation or an outlier destroys most of them.
const MIN_AGREEMENT_CHRF = 60;
const UNICODE_SCRIPTS = { Hans: 'Han', Hant: 'Han', Jpan: 'Hiragana', Kore: 'Hangul' };

function assertMajority(values, predicate, description) {
  const passCount = values.filter(predicate).length;
  if (2 * passCount > values.length) return;
  throw new Error(`Smoke test failed: ${passCount} of ${values.length} outputs ${description}`);
}

/** Resolves the output per text, or null where the model did not end the sentence. */
export async function runCompiledModel(compiledModel, texts) {
  const model = await loadCompiledModel(compiledModel);
  try {
    const results = await model.generate(texts.map(model.encode), { maxSteps: MAX_STEPS });
    return results.map(({ tokenIds, isComplete }) => (isComplete ? model.decode(tokenIds) : null));
  } finally {
    await model.release();
  }
}

export function assertTranslated(inputs, outputs, targetLang) {
  if (outputs.includes(null)) {
    throw new Error(`Smoke test failed: an output did not end within maxSteps=${MAX_STEPS}`);
  }
  if (outputs.includes('')) throw new Error('Smoke test failed: an output is empty');
  const { script } = getLanguage(targetLang);
  const scriptPattern = new RegExp(`\\p{Script=${UNICODE_SCRIPTS[script] ?? script}}`, 'u');
  assertMajority(outputs, (text, index) => text !== inputs[index], 'differ from their input');
  assertMajority(outputs, (text) => scriptPattern.test(text), `use script=${script}`);
}

export function assertAgreement(quantizedOutputs, floatOutputs) {
  const chrf = computeChrf(
    quantizedOutputs,
    floatOutputs.map((text) => text ?? ''),
  );
  if (chrf >= MIN_AGREEMENT_CHRF) return;
  throw new Error(
    `Smoke test failed: int8 agrees with float32 at chrF=${chrf.toFixed(1)}, below ${MIN_AGREEMENT_CHRF}`,
  );
}

export function assertRoundTrip(outputs) {
  const keywords = Object.values(KEYWORDS_BY_TEXT);
  const hasKeyword = (text, index) => text.toLowerCase().includes(keywords[index]);
  assertMajority(outputs, hasKeyword, 'keep their keyword after a round trip');
}
