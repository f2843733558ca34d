import { groupOcrLines } from '../../../src/services/overlay/groupOcrLines.js';
import { createLine, listTexts, toRect } from './fixtures.js';

const groupTexts = (lines) => listTexts(groupOcrLines(lines));
const stackLines = (...texts) =>
  texts.map((text, index) => createLine(text, [20, 20 + index * 26, text.length * 10, 20]));

test('joins the lines of a paragraph and removes line-end hyphens', () => {
  expect(
    groupTexts(
      stackLines('Le jardin est ouvert jusqu’à la tom-', 'bée du jour pendant le', 'printemps.'),
    ),
  ).toEqual(['Le jardin est ouvert jusqu’à la tombée du jour pendant le printemps.']);
});

test('joins a sign in capitals, and keeps a larger heading and a second column apart', () => {
  const lines = [
    createLine('AVIS', [20, 0, 120, 40]),
    createLine('STATIONNEMENT', [20, 50, 160, 20]),
    createLine('INTERDIT', [50, 78, 100, 20]),
    createLine('SORTIE', [260, 50, 80, 20]),
  ];
  expect(groupOcrLines(lines)).toMatchObject([
    { text: 'AVIS' },
    { text: 'STATIONNEMENT INTERDIT', alignment: 'center' },
    { text: 'SORTIE' },
  ]);
});

test.each(['7 €', '€7', '7,50', '7€50', '$ 12.00', '800円', '12,-'])(
  'keeps menu rows and the price %s apart',
  (price) => {
    const lines = stackLines(`soupe du jour ${price}`, `poulet grillé ${price}`);
    expect(groupTexts(lines)).toEqual(['soupe du jour', price, 'poulet grillé', price]);
  },
);

test('splits a row at a dotted leader, and at a wide gap by its word bounds', () => {
  expect(groupTexts(stackLines('Tiramisu........7'))).toEqual(['Tiramisu', '7']);
  const words = [createLine('Risotto', [20, 20, 80, 20]), createLine('14', [300, 20, 24, 20])];
  expect(groupOcrLines([createLine('Risotto 14', [20, 20, 304, 20], { words })])).toMatchObject(
    words,
  );
});

test('keeps the rows of a list without prices apart', () => {
  const dishes = ['Soupe du jour', 'Poulet grillé', 'Crêpe au sucre'];
  expect(groupTexts(stackLines(...dishes))).toEqual(dishes);
});

test('joins columns right to left without furigana, and orders balloons right to left', () => {
  const lines = [
    createLine('大丈夫だよ', [40, 24, 20, 100]),
    createLine('？', [244, 20, 20, 20]),
    createLine('どこですか', [272, 20, 20, 100]),
    createLine('えき', [322, 20, 9, 20]),
    createLine('駅は', [300, 20, 20, 40]),
  ];
  expect(groupOcrLines(lines)).toMatchObject([
    { text: '駅はどこですか？', isVertical: true },
    { text: '大丈夫だよ', bounds: toRect([40, 24, 20, 100]) },
  ]);
});

test('joins vertical Chinese, and drops furigana above a horizontal line', () => {
  expect(
    groupTexts([
      createLine('疑是地上霜', [70, 0, 20, 100]),
      createLine('床前明月光', [100, 0, 20, 100]),
    ]),
  ).toEqual(['床前明月光疑是地上霜']);
  expect(
    groupTexts([
      createLine('でぐち', [20, 10, 36, 9]),
      createLine('出口はこちら', [20, 21, 120, 20]),
    ]),
  ).toEqual(['出口はこちら']);
});

test('ignores lines without area or without letters', () => {
  expect(
    groupTexts([
      createLine('Menu', [0, 0, 0, 0]),
      createLine('~ |', [0, 0, 30, 10]),
      createLine('', [0, 20, 30, 10]),
    ]),
  ).toEqual([]);
});
