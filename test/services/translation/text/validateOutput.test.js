import {
  containsNumbers,
  hasSurplusNumbers,
} from '../../../../src/services/translation/text/numbers.js';
import { findOutputFault } from '../../../../src/services/translation/text/validateOutput.js';

test.each([
  ['empty', 'Open it', '...'],
  ['tooLong', 'Tea', 'La commission a examiné le rapport'],
  ['tooShort', 'The museum opens at nine and closes at six on every weekday.', 'Le musée.'],
  ['repeating', 'Keep the door closed', 'Gardez la porte porte porte'],
  ['repeating', 'Keep the door closed', 'Gardez la porte la porte fermée'],
  ['repeating', 'Keep the door closed', '请关门关门关门关门'],
  [null, 'We get up early', 'Nous nous levons tôt'],
  [null, 'It is very very very good', 'Il est très très très bon'],
  [null, 'The train station is next to the post office.', '火车站在邮局旁边。'],
  [null, '禁止停车', 'Parking is not permitted here'],
])('finds the fault %s for %j translated as %j', (expectedFault, input, output) => {
  expect(findOutputFault(output, input)).toBe(expectedFault);
});

test.each([
  ['3.400.118 Tiere', '3,400,118 animals', true],
  ['at 12:45 on May 3', 'le 3 mai à 12 h 45', true],
  ['٣ أيام', '3 days', true],
  ['२५ लोग', '25 people', true],
  ['3月14日', 'March 14', true],
  ['March 3', '3月3日', true],
  ['120万人', '1.2 million people', true],
  ['切符を1枚', 'A ticket', true],
  ['切符を2枚', 'A ticket', false],
  ['two rooms', '2 chambres', true],
  ['3.400.118 Tiere', '3,400,000 animals', false],
  ['3.400.118 Tiere', '3,400.118 animals', false],
  ['12,50 euros', '12 50 euros', false],
  ['3月14日', 'May 14', false],
  ['7 by 7', '7 sur', false],
  ['room 7', 'chambre 7 7', false],
  ['1 234,56', '1,234,56', false],
  ['12 €', '€12', true],
  ['$5 million', '5 millions de dollars', true],
  ['￥500', '¥500', true],
  ['12 €', '$12', false],
  ['12 €', '12 dollars', false],
  ['₹300', '300', false],
])('the numbers of %j and %j agree: %s', (source, translation, isExpected) => {
  expect(containsNumbers(translation, source) && !hasSurplusNumbers(translation, source)).toBe(
    isExpected,
  );
});
