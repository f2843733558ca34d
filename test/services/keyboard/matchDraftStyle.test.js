import { matchDraftStyle } from '../../../src/services/keyboard/matchDraftStyle.js';

test.each([
  ['thank you', 'Grazie.', 'it', 'grazie'],
  ['Thank you!!', 'grazie.', 'it', 'Grazie!!'],
  ['thank you...', 'Grazie', 'it', 'grazie...'],
  ['thank you 😊', 'Grazie. 😊', 'it', 'grazie 😊'],
  ['thank you! 👍🏽', 'Grazie 👍🏽', 'it', 'grazie! 👍🏽'],
  ['thank you! 😊', 'Grazie 😊!', 'it', 'grazie 😊!'],
  ['thank you', '¡Gracias!', 'es', 'gracias'],
  ['thank you', 'Merci !', 'fr', 'merci'],
  ['coming?', 'Tu viens.', 'fr', 'tu viens ?'],
  ['are you coming', 'Vieni?', 'it', 'vieni?'],
  ['coming?', 'Έρχεσαι;', 'el', 'έρχεσαι;'],
  ['coming?', 'قادم.', 'ar', 'قادم؟'],
  ['thank you!', 'ありがとう。', 'ja', 'ありがとう！'],
  ['ありがとう。', 'Thank you', 'en', 'Thank you.'],
  ['Thank you.', 'ขอบคุณ', 'th', 'ขอบคุณ'],
  ["j'arrive à 17 h", 'I arrive at 5 p.m.', 'en', 'I arrive at 5 p.m.'],
  ['house', 'Haus.', 'de', 'Haus'],
  ['he said "yes".', 'Ha detto "sì."', 'it', 'ha detto "sì."'],
])('draft %j with result %j in %s gives %j', (draftText, translation, targetLang, expectedText) => {
  expect(matchDraftStyle(translation, draftText, targetLang)).toBe(expectedText);
});
